import { id, text } from '@lanyard/core/api/fields';
import type { payoutRoutes } from '@lanyard/core/api/payouts';
import { NIL as FIRST_ID } from 'uuid';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/paging';
import type { Handlers } from '../../platform/http/handlers';
import { raiseFinalWithdrawal } from '../wallet/actions';
import { selectLeaversOwed } from '../wallet/queries';
import { exportRun, payRun, startRun, takeOut } from './actions';
import { loadRun, paymentRuns, waitingPayouts } from './queries';

const nameAndId = z.tuple([text(1000), id]);

export const payoutHandlers: Handlers<typeof payoutRoutes> = {
  listPayouts: (call, { query }) => waitingPayouts(call, query),
  async listLeaversOwed({ db }, { query }) {
    const [afterName, afterId] = query.cursor ? readCursor(query.cursor, nameAndId) : ['', FIRST_ID];
    const leavers = await selectLeaversOwed(db, { afterName, afterId, rows: query.limit + 1 });
    return toPage(leavers, query, (last) => [last.displayName, last.id]);
  },
  raiseFinalWithdrawal: (call, { params }) => raiseFinalWithdrawal(call, params.id),
  listPaymentRuns: ({ db }, { query }) => paymentRuns(db, query),
  startPaymentRun: (call, { body }) => startRun(call, body.requestIds),
  getPaymentRun: ({ db }, { params }) => loadRun(db, params.id),
  exportPaymentRun: (call, { params }) => exportRun(call, params.id),
  takeOutOfPaymentRun: (call, { params, body }) => takeOut(call, params.id, body.requestIds),
  payPaymentRun: (call, { params, body }) => payRun(call, params.id, body),
};
