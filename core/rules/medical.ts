import { toCents, type Money } from './money';
import { limitUnset } from './policy';
import { refuse, type Refusal } from './refusal';
import { sayAmount } from './wording';

export const RELATIONS = ['self', 'spouse', 'child', 'parent'] as const;
export type Relation = (typeof RELATIONS)[number];

export const RELATION_NAMES: Record<Relation, string> = {
  self: 'Self',
  spouse: 'Spouse',
  child: 'Child',
  parent: 'Parent',
};

interface Allowance {
  cap: Money;
  remaining: Money;
}

interface FundsAsked {
  amount: Money;
  photoCount: number;
}

export const DOCUMENT_NEEDED = refuse('photo_needed', 'Add at least one supporting document', 'photoIds');

export function checkCapIsSet({ cap }: Allowance): Refusal | null {
  return toCents(cap) === 0 ? limitUnset('the medical cap') : null;
}

export function checkMedical({ amount, photoCount }: FundsAsked, allowance: Allowance): Refusal | null {
  return (
    checkCapIsSet(allowance) ?? checkAmount(amount, allowance) ?? (photoCount > 0 ? null : DOCUMENT_NEEDED)
  );
}

function checkAmount(amount: Money, { remaining }: Allowance): Refusal | null {
  if (toCents(amount) <= 0) return refuse('amount_needed', 'Enter an amount above 0', 'amount');
  if (toCents(amount) <= toCents(remaining)) return null;
  return refuse(
    'over_cap',
    `Amount exceeds the medical cap: ${sayAmount(remaining)} remaining this year`,
    'amount',
  );
}
