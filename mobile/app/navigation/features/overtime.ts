import { KIND_LOOKS } from '@/components/requests/kinds';
import type { Feature } from '../screens';

declare module '../screens' {
  interface ScreenParams {
    Overtime: undefined;
    NewOvertime: undefined;
  }
}

export const overtime: Feature = {
  screens: {
    Overtime: { path: 'overtime', title: 'Overtime' },
    NewOvertime: { path: 'overtime/new', title: 'Request overtime' },
  },
  tiles: [{ section: 'My work', label: 'Overtime', screen: 'Overtime', emblem: KIND_LOOKS.overtime.emblem }],
};
