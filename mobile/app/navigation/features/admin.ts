import type { Feature } from '../screens';

export const admin: Feature = { screens: {} };
