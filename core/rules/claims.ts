import { shiftDay, type Day } from './calendar';
import type { Fix } from './geofence';
import { toCents, type Money } from './money';
import { limitUnset, type Policy } from './policy';
import { refuse, type Refusal } from './refusal';
import { sayAmount, sayDay } from './wording';

export const CLAIM_CATEGORIES = ['travel', 'meals', 'lodging', 'materials', 'other'] as const;
export type ClaimCategory = (typeof CLAIM_CATEGORIES)[number];

export const CATEGORY_NAMES: Record<ClaimCategory, string> = {
  travel: 'Travel',
  meals: 'Meals',
  lodging: 'Lodging',
  materials: 'Materials',
  other: 'Other',
};

const OLDEST_EXPENSE_DAYS = 90;

const LOCATION_NEEDED = refuse('location_needed', 'Location needed to verify this claim');

export interface ClaimToSubmit {
  category: ClaimCategory | null;
  amount: Money | null;
  expenseDate: Day | null;
  photoCount: number;
}

export function oldestExpenseDate(today: Day): Day {
  return shiftDay(today, -OLDEST_EXPENSE_DAYS);
}

/** Every fault at once, so that a form can mark each field. The server refuses with the first. */
export function claimFaults(claim: ClaimToSubmit, policy: Policy, today: Day): Refusal[] {
  return [
    checkAmount(claim.amount, policy),
    claim.photoCount > 0 ? null : refuse('photo_needed', 'Add at least one receipt photo', 'photoIds'),
    checkExpenseDate(claim.expenseDate, today),
    claim.category ? null : refuse('category_needed', 'Choose a category', 'category'),
  ].filter((fault) => fault !== null);
}

export function checkClaim(claim: ClaimToSubmit, policy: Policy, today: Day): Refusal | null {
  return claimFaults(claim, policy, today)[0] ?? null;
}

export function checkClaimFix(fix: { [Part in keyof Fix]?: Fix[Part] | null }): Refusal | null {
  return [fix.lat, fix.lng, fix.accuracyM].every((part) => typeof part === 'number') ? null : LOCATION_NEEDED;
}

function checkAmount(amount: Money | null, { claimMaxPerItem }: Policy): Refusal | null {
  if (amount === null || toCents(amount) <= 0)
    return refuse('amount_needed', 'Enter an amount above 0', 'amount');
  if (toCents(claimMaxPerItem) === 0) return limitUnset('the claim limit');
  if (toCents(amount) <= toCents(claimMaxPerItem)) return null;
  return refuse('over_limit', `One claim can be at most ${sayAmount(claimMaxPerItem)}`, 'amount');
}

function checkExpenseDate(expenseDate: Day | null, today: Day): Refusal | null {
  if (expenseDate === null) return refuse('date_needed', 'Choose the date of the expense', 'expenseDate');
  if (expenseDate > today)
    return refuse('future_date', 'The expense date cannot be in the future', 'expenseDate');
  const oldest = oldestExpenseDate(today);
  if (expenseDate >= oldest) return null;
  return refuse(
    'too_old',
    `This expense is more than ${OLDEST_EXPENSE_DAYS} days old. The earliest date is ${sayDay(oldest)}`,
    'expenseDate',
  );
}
