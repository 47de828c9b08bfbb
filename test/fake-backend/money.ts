import { toCents, toMoney, type Money } from '@lanyard/core/rules/money';

/** A null `amount` counts as zero. */
export function sumAmounts(records: { amount: Money | null }[]): Money {
  return toMoney(records.reduce((totalCents, { amount }) => totalCents + toCents(amount ?? '0.00'), 0));
}

export function subtractAmount(amount: Money, deduction: Money): Money {
  return toMoney(toCents(amount) - toCents(deduction));
}
