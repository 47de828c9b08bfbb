import type { Stage } from './stage';

export async function leads(_: Stage): Promise<void> {}
