import { z } from 'zod';
import { MOST_IN_A_RUN } from '../rules/payouts';
import { byId, id, instant, money, text } from './fields';
import { page, pageQuery } from './paging';
import { requestBase } from './request-base';
import { versionSeen } from './requests';
import { defineRoutes, FINANCE } from './route';
import { withdrawal } from './wallet';

/** A withdrawal or an approved medical amount, as far as paying it needs. The id is its request's. */
const payout = requestBase
  .pick({ id: true, userId: true, status: true, version: true, paidAt: true, paymentRunId: true })
  .extend({
    targetType: z.enum(['withdrawal', 'medical']),
    payeeName: z.string(),
    amount: money,
    submittedAt: instant,
    bankLast4: z.string().nullable(),
    /** The account on file is no longer the one that this goes to. */
    bankChanged: z.boolean(),
  });
export type Payout = z.output<typeof payout>;

/** `warnings` has the same labels as the request's inbox row. */
const waitingPayout = payout.extend({ warnings: z.array(z.string()) });
export type WaitingPayout = z.output<typeof waitingPayout>;

const payoutList = page(waitingPayout).extend({
  /** What the caller could put in a run, over all pages. */
  payable: z.object({ count: z.int(), total: money }),
});
export type PayoutList = z.output<typeof payoutList>;

const paymentRun = z.object({
  id,
  number: z.int(),
  version: z.int(),
  /** A run whose last item was taken out is cancelled. */
  status: z.enum(['open', 'paid', 'cancelled']),
  count: z.int(),
  total: money,
  createdAt: instant,
  createdByName: z.string(),
  /** Its first export. */
  exportedAt: instant.nullable(),
  exportedByName: z.string().nullable(),
  paidAt: instant.nullable(),
  paidByName: z.string().nullable(),
  reference: z.string().nullable(),
});
export type PaymentRun = z.output<typeof paymentRun>;

const runDetail = paymentRun.extend(page(payout).shape);
export type RunDetail = z.output<typeof runDetail>;

const leaver = z.object({ id, displayName: z.string(), available: money, bankLast4: z.string().nullable() });
export type Leaver = z.output<typeof leaver>;

const NONE_CHOSEN = 'Choose at least one payout';
const requestIds = z
  .array(id, NONE_CHOSEN)
  .min(1, NONE_CHOSEN)
  .max(MOST_IN_A_RUN, `A run holds at most ${MOST_IN_A_RUN} payouts`)
  .overwrite((ids) => [...new Set(ids)]);

export const REFERENCE_LENGTH = 100;
const runPayment = z.object({ version: versionSeen, reference: text(REFERENCE_LENGTH).nullish() });
export type RunPayment = z.output<typeof runPayment>;

export const payoutRoutes = defineRoutes({
  listPayouts: {
    method: 'GET',
    path: '/payouts',
    summary:
      'Waiting withdrawals and approved, unpaid medical amounts that no run holds: medical first, then oldest first',
    access: FINANCE,
    query: pageQuery,
    answer: payoutList,
  },
  listLeaversOwed: {
    method: 'GET',
    path: '/payouts/leavers',
    summary: 'Deactivated people with money in their wallets, by name',
    access: FINANCE,
    query: pageQuery,
    answer: page(leaver),
  },
  raiseFinalWithdrawal: {
    method: 'POST',
    path: '/payouts/leavers/:id/withdrawal',
    summary: 'Withdraw a leaver’s whole balance for them. No minimum applies',
    access: FINANCE,
    params: byId,
    answer: withdrawal,
  },
  listPaymentRuns: {
    method: 'GET',
    path: '/payment-runs',
    summary: 'Payment runs, newest first',
    access: FINANCE,
    query: pageQuery,
    answer: page(paymentRun),
  },
  startPaymentRun: {
    method: 'POST',
    path: '/payment-runs',
    summary: `Hold these payouts in a new run or, with none named, the first ${MOST_IN_A_RUN} that I may pay`,
    access: FINANCE,
    body: z.object({ requestIds: requestIds.optional() }),
    answer: runDetail,
  },
  getPaymentRun: {
    method: 'GET',
    path: '/payment-runs/:id',
    summary: 'One run with all its items',
    access: FINANCE,
    params: byId,
    answer: runDetail,
  },
  exportPaymentRun: {
    method: 'GET',
    path: '/payment-runs/:id/export',
    summary: 'The items of an open run as CSV, for the bank',
    access: FINANCE,
    params: byId,
    answer: 'file',
  },
  takeOutOfPaymentRun: {
    method: 'POST',
    path: '/payment-runs/:id/take-out',
    summary: 'Send items of an open run back to wait',
    access: FINANCE,
    params: byId,
    body: z.object({ requestIds }),
    answer: runDetail,
  },
  payPaymentRun: {
    method: 'POST',
    path: '/payment-runs/:id/pay',
    summary: 'Mark every item paid under one reference, which is the run’s name if left out',
    access: FINANCE,
    params: byId,
    body: runPayment,
    answer: runDetail,
  },
});
