import { ADMIN } from '@lanyard/core/api/route';
import { EntitlementsScreen } from '@/app/admin/EntitlementsScreen';
import { AdminHolidaysScreen, NewHolidayScreen } from '@/app/admin/HolidayScreens';
import { LeaveTypeScreen, LeaveTypesScreen, NewLeaveTypeScreen } from '@/app/admin/LeaveTypeScreens';
import { SetEntitlementScreen } from '@/app/admin/SetEntitlementScreen';
import { YearEndCarryOverScreen, YearEndCopyScreen } from '@/app/admin/YearEndPreviewScreens';
import { YearEndScreen } from '@/app/admin/YearEndScreen';
import { HOLIDAY_EMBLEM, HolidaysScreen, LeaveScreen, NewLeaveScreen } from '@/app/staff/LeaveScreens';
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
    Leave: { path: 'leave', title: 'Leave', component: LeaveScreen },
    NewLeave: { path: 'leave/new', title: 'Request leave', component: NewLeaveScreen },
    Holidays: { path: 'leave/holidays', title: 'Company holidays', component: HolidaysScreen },
    LeaveTypes: { path: 'admin/leave-types', title: 'Leave types', roles, component: LeaveTypesScreen },
    NewLeaveType: {
      path: 'admin/leave-types/new',
      title: 'New leave type',
      roles,
      component: NewLeaveTypeScreen,
    },
    LeaveType: { path: 'admin/leave-types/:id', title: 'Edit leave type', roles, component: LeaveTypeScreen },
    Entitlements: { path: 'admin/entitlements', title: 'Entitlements', roles, component: EntitlementsScreen },
    SetEntitlement: {
      path: 'admin/entitlements/:year/:leaveTypeId',
      title: 'Set entitlement',
      roles,
      component: SetEntitlementScreen,
    },
    AdminHolidays: {
      path: 'admin/holidays',
      title: 'Company holidays',
      roles,
      component: AdminHolidaysScreen,
    },
    NewHoliday: { path: 'admin/holidays/new', title: 'New holiday', roles, component: NewHolidayScreen },
    YearEnd: { path: 'admin/year-end', title: 'Year end', roles, component: YearEndScreen },
    YearEndCopy: {
      path: 'admin/year-end/:year/copy',
      title: 'Copy entitlements',
      roles,
      component: YearEndCopyScreen,
    },
    YearEndCarryOver: {
      path: 'admin/year-end/:year/carry-over',
      title: 'Carry over',
      roles,
      component: YearEndCarryOverScreen,
    },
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
