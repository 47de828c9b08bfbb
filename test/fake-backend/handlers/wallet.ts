import type { Claim } from '@lanyard/core/api/claims';
import type { Wallet, WalletEntry, walletRoutes, Withdrawal } from '@lanyard/core/api/wallet';
import { enforce, found } from '@lanyard/core/rules/refusal';
import { checkWithdrawal } from '@lanyard/core/rules/wallet';
import type { FakeHandlers, UserContext } from '../context';
import { subtractAmount, sumAmounts } from '../money';
import { getPage, toSortKey } from '../paging';
import { COUNTED_STATUSES, createRequestBase, listOwnRequests, submitRequest } from '../requests';

export function getWallet(context: UserContext): Wallet {
  const creditTotal = sumAmounts(listOwnRequests(context, 'claim', ['approved']));
  const withdrawalTotal = sumAmounts(listOwnRequests(context, 'withdrawal', COUNTED_STATUSES));
  return {
    available: subtractAmount(creditTotal, withdrawalTotal),
    pending: sumAmounts(listOwnRequests(context, 'withdrawal', ['pending'])),
    bankLast4: context.user.bankLast4,
    minWithdrawal: context.store.policy.minWithdrawal,
  };
}

function toCreditEntry({ id, userId, amount, category, decidedAt }: Claim): WalletEntry {
  return {
    id,
    userId,
    type: 'credit',
    status: 'posted',
    amount: found(amount),
    sourceClaimId: id,
    category,
    bankLast4: null,
    createdAt: found(decidedAt),
  };
}

function toWithdrawalEntry({ id, userId, amount, status, bankLast4, createdAt }: Withdrawal): WalletEntry {
  return {
    id,
    userId,
    type: 'withdrawal',
    // A withdrawal is only ever pending, paid or rejected.
    status: status as WalletEntry['status'],
    amount,
    sourceClaimId: null,
    category: null,
    bankLast4,
    createdAt,
  };
}

export const walletHandlers: FakeHandlers<typeof walletRoutes> = {
  getWallet,

  listWalletEntries(context, { query }) {
    const credits = listOwnRequests(context, 'claim', ['approved']).map(toCreditEntry);
    const withdrawals = listOwnRequests(context, 'withdrawal').map(toWithdrawalEntry);
    return getPage([...credits, ...withdrawals], query, ({ createdAt, id }) => toSortKey(createdAt, id));
  },

  requestWithdrawal(context, { body: { amount } }) {
    enforce(checkWithdrawal(amount, getWallet(context)));
    const withdrawal = submitRequest<Withdrawal>(context, {
      ...createRequestBase(context),
      targetType: 'withdrawal',
      amount,
      bankLast4: found(context.user.bankLast4),
    });
    return { ...withdrawal, type: 'withdrawal' };
  },
};
