import type { Feature } from '../screens';

export const imports: Feature = { screens: {} };
