import type { homeRoutes } from '@lanyard/core/api/home';
import type { Handlers } from '../../platform/http/handlers';
import { myAttendanceToday } from '../attendance/actions';
import { nextMeeting } from '../leads/meetings';
import { annualLeaveLeft } from '../leave/queries';
import { loadPolicy } from '../policy/queries';
import { managerOf } from '../requests/deciders';
import { countToDecide } from '../requests/inbox';
import { countMineWaiting } from '../requests/mine';
import { countToReview } from '../team/review';
import { walletOf } from '../wallet/queries';

export const homeHandlers: Handlers<typeof homeRoutes> = {
  getMe: async ({ user }) => user,

  getHome: async (call) => ({
    now: call.now,
    company: call.company,
    user: call.user,
    policy: await loadPolicy(call.db),
    managerName: (await managerOf(call, call.user.id))[0]?.displayName ?? null,
    attendance: await myAttendanceToday(call),
    walletAvailable: (await walletOf(call.db, call.user.id)).available,
    annualLeaveLeft: await annualLeaveLeft(call),
    nextMeeting: await nextMeeting(call),
    mineWaiting: await countMineWaiting(call),
    toDecide: await countToDecide(call),
    toReview: await countToReview(call),
  }),
};
