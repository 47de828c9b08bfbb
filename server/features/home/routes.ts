import type { homeRoutes } from '@lanyard/core/api/home';
import type { Handlers } from '../../platform/http/handlers';
import { myAttendanceToday } from '../attendance/actions';
import { loadPolicy } from '../policy/queries';
import { managerOf } from '../requests/deciders';
import { countToDecide } from '../requests/inbox';
import { countMineWaiting } from '../requests/mine';
import { walletOf } from '../wallet/queries';

export const homeHandlers: Handlers<typeof homeRoutes> = {
  getMe: async ({ user }) => user,

  async getHome(call) {
    const { db, now, company, user } = call;
    const [policy, [manager], attendance, wallet, mineWaiting, toDecide] = await Promise.all([
      loadPolicy(db),
      managerOf(call, user.id),
      myAttendanceToday(call),
      walletOf(db, user.id),
      countMineWaiting(call),
      countToDecide(call),
    ]);
    const managerName = manager?.displayName ?? null;
    return {
      now,
      company,
      user,
      policy,
      managerName,
      attendance,
      walletAvailable: wallet.available,
      mineWaiting,
      toDecide,
    };
  },
};
