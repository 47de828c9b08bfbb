import { toCents, type Money } from './money';
import { refuse, type Refusal } from './refusal';
import { sayAmount } from './wording';

export interface WalletState {
  available: Money;
  bankLast4: string | null;
  minWithdrawal: Money;
}

export const NO_BANK_ACCOUNT = refuse(
  'no_bank_account',
  'No bank account is on file. Ask your administrator to add it',
);

export function checkWithdrawal(amount: Money, wallet: WalletState): Refusal | null {
  if (!wallet.bankLast4) return NO_BANK_ACCOUNT;
  if (toCents(amount) <= 0) return refuse('amount_needed', 'Enter an amount above 0', 'amount');
  if (toCents(amount) > toCents(wallet.available)) {
    return refuse(
      'over_balance',
      `Amount exceeds available balance of ${sayAmount(wallet.available)}`,
      'amount',
    );
  }
  if (toCents(amount) < toCents(wallet.minWithdrawal)) {
    return refuse('under_minimum', `The minimum withdrawal is ${sayAmount(wallet.minWithdrawal)}`, 'amount');
  }
  return null;
}
