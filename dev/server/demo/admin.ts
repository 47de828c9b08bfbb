import type { Stage } from './stage';

export async function admin(_: Stage): Promise<void> {}
