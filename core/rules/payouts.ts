import type { Leaver, PaymentRun, Payout } from '../api/payouts';
import { toCents, toMoney, type Money } from './money';
import { refuse, stateChanged, type Refusal } from './refusal';
import { sayAmount } from './wording';

/** Paying a run locks everyone in it, so it has to stay short work. */
export const MOST_IN_A_RUN = 500;

export const NOTHING_TO_PAY = stateChanged('Nothing is waiting that you can pay');

export function runName({ number }: Pick<PaymentRun, 'number'>): string {
  return `Payment run ${number}`;
}

export function runFileName({ number }: Pick<PaymentRun, 'number'>): string {
  return `payment-run-${number}.csv`;
}

export function totalOf(payouts: readonly { amount: Money }[]): Money {
  return toMoney(payouts.reduce((cents, { amount }) => cents + toCents(amount), 0));
}

function noBankAccount(name: string): Refusal {
  return refuse('no_bank_account', `No bank account is on file for ${name}. Ask an administrator to add it`);
}

export function checkJoinsRun(payout: Payout, payerId: string): Refusal | null {
  const it = `The ${sayAmount(payout.amount)} for ${payout.payeeName}`;
  if (payout.userId === payerId) return refuse('forbidden', 'You cannot pay your own request');
  if (payout.paidAt) return stateChanged(`${it} is already paid`);
  if (payout.status === 'rejected') return stateChanged(`${it} has been rejected`);
  if (payout.paymentRunId) return stateChanged(`${it} is already in a payment run`);
  return payout.bankLast4 ? null : noBankAccount(payout.payeeName);
}

export function checkRunOpen(run: PaymentRun): Refusal | null {
  return run.status === 'open' ? null : stateChanged(`${runName(run)} is already ${run.status}`);
}

export function checkPayRun(
  run: PaymentRun & { items: Payout[] },
  payerId: string,
  versionSeen: number,
): Refusal | null {
  if (run.status !== 'open') return checkRunOpen(run);
  if (run.items.some(({ userId }) => userId === payerId)) {
    return refuse('forbidden', 'This run pays you, so someone else in finance must mark it paid');
  }
  if (run.version === versionSeen) return null;
  return stateChanged(`This run has changed since you opened it. It now comes to ${sayAmount(run.total)}`);
}

/** Someone who could free their own item after the bank had sent it could have it sent again. */
export function checkTakeOut(payout: Payout | undefined, payerId: string): Refusal | null {
  if (!payout) return stateChanged('This is no longer in the run');
  if (payout.userId !== payerId) return null;
  return refuse('forbidden', 'Someone else in finance must take your own request out');
}

/** It is for the whole balance, however small: a leaver can never reach the minimum. */
export function checkFinalWithdrawal(person: Leaver & { active?: boolean }): Refusal | null {
  const { displayName } = person;
  if (person.active) return refuse('not_a_leaver', `${displayName} is active, and withdraws for themselves`);
  if (toCents(person.available) <= 0) return stateChanged(`Nothing is left in the wallet of ${displayName}`);
  return person.bankLast4 ? null : noBankAccount(displayName);
}
