import type { Feature } from '../screens';

export const leads: Feature = { screens: {} };
