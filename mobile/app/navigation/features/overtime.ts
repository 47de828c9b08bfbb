import { NewOvertimeScreen, OvertimeScreen } from '@/app/staff/OvertimeScreens';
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
    Overtime: { path: 'overtime', title: 'Overtime', component: OvertimeScreen },
    NewOvertime: { path: 'overtime/new', title: 'Request overtime', component: NewOvertimeScreen },
  },
  tiles: [{ section: 'My work', label: 'Overtime', screen: 'Overtime', emblem: KIND_LOOKS.overtime.emblem }],
};
