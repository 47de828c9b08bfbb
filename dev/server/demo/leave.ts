import type { Stage } from './stage';

export async function leave(_: Stage): Promise<void> {}
