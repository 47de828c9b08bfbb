import type { Feature } from '../screens';

export const finance: Feature = { screens: {} };
