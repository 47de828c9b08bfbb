import type { Withdrawal } from '@lanyard/core/api/wallet';
import type { Money } from '@lanyard/core/rules/money';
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

  return fileRequest(call, { targetType: 'withdrawal', amount }, (id) =>
    insertWithdrawal(call.db, { id, bankLast4: found(wallet.bankLast4) }),
  );
}
