import { ClockScreen } from '@/app/staff/ClockScreen';
import type { Feature } from '../screens';

declare module '../screens' {
  interface ScreenParams {
    Clock: undefined;
  }
}

export const attendance: Feature = {
  screens: { Clock: { path: 'clock', title: 'Clock-in', component: ClockScreen } },
  tiles: [
    { section: 'My work', label: 'Clock-in', screen: 'Clock', emblem: { icon: 'location', hue: 'blue' } },
  ],
};
