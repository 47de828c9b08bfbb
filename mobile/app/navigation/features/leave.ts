import type { Feature } from '../screens';

export const leave: Feature = { screens: {} };
