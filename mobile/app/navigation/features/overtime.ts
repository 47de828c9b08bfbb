import type { Feature } from '../screens';

export const overtime: Feature = { screens: {} };
