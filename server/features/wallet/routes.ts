import type { walletRoutes } from '@lanyard/core/api/wallet';
import { newestFirst, toPage } from '../../platform/database/paging';
import type { Handlers } from '../../platform/http/handlers';
import { requestWithdrawal } from './actions';
import { selectEntries, walletOf } from './queries';

export const walletHandlers: Handlers<typeof walletRoutes> = {
  getWallet: ({ db, user }) => walletOf(db, user.id),
  async listWalletEntries({ db, user }, { query }) {
    const entries = await selectEntries(db, { userId: user.id, ...newestFirst(query) });
    return toPage(entries, query, ({ createdAt, id }) => [createdAt, id]);
  },
  requestWithdrawal: async (call, { body }) => ({
    ...(await requestWithdrawal(call, body.amount)),
    type: 'withdrawal',
  }),
};
