import { AttendanceRecordScreen, MissedDayScreen, RealEndScreen } from '@/app/staff/AttendanceScreens';
import { ClockScreen } from '@/app/staff/ClockScreen';
import type { Feature } from '../screens';

declare module '../screens' {
  interface ScreenParams {
    Clock: undefined;
    MissedDay: undefined;
    AttendanceRecord: { id: string };
    RealEnd: { id: string };
  }
}

export const attendance: Feature = {
  screens: {
    Clock: { path: 'clock', title: 'Clock-in', component: ClockScreen },
    MissedDay: { path: 'clock/missed-day', title: 'Missed day', component: MissedDayScreen },
    AttendanceRecord: {
      path: 'attendance/:id',
      title: 'Attendance record',
      component: AttendanceRecordScreen,
    },
    RealEnd: { path: 'attendance/:id/correct', title: 'Missed clock-out', component: RealEndScreen },
  },
  tiles: [
    { section: 'My work', label: 'Clock-in', screen: 'Clock', emblem: { icon: 'location', hue: 'blue' } },
  ],
};
