import { ADMIN } from '@lanyard/core/api/route';
import { HOLIDAY_EMBLEM } from '@/components/leave/emblems';
import { KIND_LOOKS } from '@/components/requests/kinds';
import type { Feature } from '../screens';

declare module '../screens' {
  interface ScreenParams {
    Leave: undefined;
    NewLeave: undefined;
    Holidays: undefined;
    LeaveTypes: undefined;
    NewLeaveType: undefined;
    LeaveType: { id: string };
    Entitlements: undefined;
    SetEntitlement: { year: string; leaveTypeId: string; userId?: string };
    AdminHolidays: { year?: string } | undefined;
    NewHoliday: undefined;
    YearEnd: undefined;
    YearEndCopy: { year: string };
    YearEndCarryOver: { year: string; leaveTypeId: string; capDays: string };
  }
}

const roles = ADMIN;

export const leave: Feature = {
  screens: {
    Leave: { path: 'leave', title: 'Leave' },
    NewLeave: { path: 'leave/new', title: 'Request leave' },
    Holidays: { path: 'leave/holidays', title: 'Company holidays' },
    LeaveTypes: { path: 'admin/leave-types', title: 'Leave types', roles },
    NewLeaveType: { path: 'admin/leave-types/new', title: 'New leave type', roles },
    LeaveType: { path: 'admin/leave-types/:id', title: 'Edit leave type', roles },
    Entitlements: { path: 'admin/entitlements', title: 'Entitlements', roles },
    SetEntitlement: { path: 'admin/entitlements/:year/:leaveTypeId', title: 'Set entitlement', roles },
    AdminHolidays: { path: 'admin/holidays', title: 'Company holidays', roles },
    NewHoliday: { path: 'admin/holidays/new', title: 'New holiday', roles },
    YearEnd: { path: 'admin/year-end', title: 'Year end', roles },
    YearEndCopy: { path: 'admin/year-end/:year/copy', title: 'Copy entitlements', roles },
    YearEndCarryOver: { path: 'admin/year-end/:year/carry-over', title: 'Carry over', roles },
  },
  tiles: [{ section: 'My work', label: 'Leave', screen: 'Leave', emblem: KIND_LOOKS.leave.emblem }],
  settings: [
    {
      group: 'Leave',
      label: 'Entitlements',
      hint: 'Days by type and year, for one person or everyone',
      screen: 'Entitlements',
      emblem: KIND_LOOKS.leave.emblem,
    },
    {
      group: 'Leave',
      label: 'Leave types',
      hint: 'The kinds of leave that staff can ask for',
      screen: 'LeaveTypes',
      emblem: { icon: 'pricetags', hue: 'violet' },
    },
    {
      group: 'Leave',
      label: 'Company holidays',
      hint: 'Days off that cost no leave',
      screen: 'AdminHolidays',
      emblem: HOLIDAY_EMBLEM,
    },
    {
      group: 'Leave',
      label: 'Year end',
      hint: 'Copy entitlements and carry over unused days',
      screen: 'YearEnd',
      emblem: { icon: 'play-forward', hue: 'blue' },
    },
  ],
};
