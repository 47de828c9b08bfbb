import type { Stage } from './stage';

export async function payouts(_: Stage): Promise<void> {}
