import type { Stage } from './stage';

export async function evidence(_: Stage): Promise<void> {}
