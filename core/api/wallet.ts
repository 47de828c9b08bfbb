import { z } from 'zod';
import { CLAIM_CATEGORIES } from '../rules/claims';
import { id, instant, money, typedMoney } from './fields';
import { page, pageQuery } from './paging';
import { requestBase } from './request-base';
import { defineRoutes, STAFF } from './route';

export const withdrawal = requestBase.extend({
  targetType: z.literal('withdrawal'),
  amount: money,
  bankLast4: z.string(),
});
export type Withdrawal = z.output<typeof withdrawal>;

const wallet = z.object({
  available: money,
  /** Withdrawals that finance has yet to decide. */
  pending: money,
  bankLast4: z.string().nullable(),
  minWithdrawal: money,
});
export type Wallet = z.output<typeof wallet>;

const walletEntry = z.object({
  id,
  userId: id,
  type: z.enum(['credit', 'withdrawal']),
  amount: money,
  status: z.enum(['posted', 'pending', 'paid', 'rejected']),
  sourceClaimId: id.nullable(),
  category: z.enum(CLAIM_CATEGORIES).nullable(),
  bankLast4: z.string().nullable(),
  createdAt: instant,
});
export type WalletEntry = z.output<typeof walletEntry>;

export const withdrawalForm = z.object({ amount: typedMoney });

export const walletRoutes = defineRoutes({
  getWallet: {
    method: 'GET',
    path: '/wallet',
    summary: 'My balance and bank account',
    access: STAFF,
    answer: wallet,
  },
  listWalletEntries: {
    method: 'GET',
    path: '/wallet/entries',
    summary: 'My credits and withdrawals, newest first',
    access: STAFF,
    query: pageQuery,
    answer: page(walletEntry),
  },
  requestWithdrawal: {
    method: 'POST',
    path: '/wallet/withdrawals',
    summary: 'Ask finance to pay out from my wallet',
    access: STAFF,
    body: withdrawalForm,
    // `type` makes the response readable as a wallet entry too.
    answer: withdrawal.extend({ type: z.literal('withdrawal') }),
  },
});
