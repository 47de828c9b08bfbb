import type { Wallet, Withdrawal } from '@lanyard/core/api/wallet';
import type { Money } from '@lanyard/core/rules/money';
import { checkFinalWithdrawal } from '@lanyard/core/rules/payouts';
import { enforce, found } from '@lanyard/core/rules/refusal';
import { checkWithdrawal } from '@lanyard/core/rules/wallet';
import type { StaffCall } from '../../platform/call';
import { lockPerson } from '../../platform/database/locks';
import { fileRequest } from '../requests/actions';
import { insertWithdrawal, walletOf } from './queries';

export async function requestWithdrawal(call: StaffCall, amount: Money): Promise<Withdrawal> {
  await lockPerson(call.db, call.user.id);
  const wallet = await walletOf(call.db, call.user.id);
  enforce(checkWithdrawal(amount, wallet));
  return fileWithdrawal(call, call.user.id, amount, wallet);
}

/** Finance withdraws for someone who can no longer sign in. */
export async function raiseFinalWithdrawal(call: StaffCall, userId: string): Promise<Withdrawal> {
  await lockPerson(call.db, userId);
  const person = found(
    await call.db
      .selectFrom('users')
      .select(['id', 'displayName', 'active'])
      .where('id', '=', userId)
      .executeTakeFirst(),
  );
  const wallet = await walletOf(call.db, userId);
  enforce(checkFinalWithdrawal({ ...person, ...wallet }));
  return fileWithdrawal(call, userId, wallet.available, wallet);
}

function fileWithdrawal(call: StaffCall, userId: string, amount: Money, wallet: Wallet): Promise<Withdrawal> {
  return fileRequest(call, { targetType: 'withdrawal', userId, amount }, (id) =>
    insertWithdrawal(call.db, { id, bankLast4: found(wallet.bankLast4) }),
  );
}
