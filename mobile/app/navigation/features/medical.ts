import type { Feature } from '../screens';

export const medical: Feature = { screens: {} };
