import type { Feature } from '../screens';

export const team: Feature = { screens: {} };
