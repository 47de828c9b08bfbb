import type { homeRoutes } from '@lanyard/core/api/home';
import { dayOf } from '@lanyard/core/rules/calendar';
import { daysLeft } from '@lanyard/core/rules/leave';
import { found } from '@lanyard/core/rules/refusal';
import type { FakeHandlers } from '../context';
import { listOwnRequests } from '../requests';
import { listOwnAttendance } from './attendance';
import { findUpcomingMeeting } from './leads';
import { listOwnBalances } from './leave';
import { getManagerName, listInboxRequests } from './requests';
import { getWallet } from './wallet';

export const homeHandlers: FakeHandlers<typeof homeRoutes> = {
  getMe: ({ user }) => user,

  getHome(context) {
    const { now, today, company, user, store } = context;
    const recordsToday = listOwnAttendance(context).filter(
      ({ clockOutAt }) => !clockOutAt || dayOf(clockOutAt) === today,
    );
    const [annualBalance] = listOwnBalances(context);
    return {
      now,
      company,
      user,
      policy: store.policy,
      managerName: getManagerName(context, user),
      attendance: recordsToday.at(-1) ?? null,
      walletAvailable: getWallet(context).available,
      annualLeaveLeft: daysLeft(found(annualBalance)),
      nextMeeting: findUpcomingMeeting(context),
      mineWaiting: listOwnRequests(context).filter(({ status }) => status === 'pending').length,
      toDecide: listInboxRequests(context).length,
      // Attendance review is part of My team, which is not implemented.
      toReview: 0,
    };
  },
};
