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
    Clock: { path: 'clock', title: 'Clock-in' },
    MissedDay: { path: 'clock/missed-day', title: 'Missed day' },
    AttendanceRecord: { path: 'attendance/:id', title: 'Attendance record' },
    RealEnd: { path: 'attendance/:id/correct', title: 'Missed clock-out' },
  },
  tiles: [
    { section: 'My work', label: 'Clock-in', screen: 'Clock', emblem: { icon: 'location', hue: 'blue' } },
  ],
};
