import type { Money } from './money';
import { refuse, type Refusal } from './refusal';

export interface Policy {
  medicalAnnualCap: Money;
  claimMaxPerItem: Money;
  minWithdrawal: Money;
}

/** A new company's limits are zero, which would otherwise read as "at most 0.00". */
export function limitUnset(limit: string): Refusal {
  return refuse('limit_unset', `Your administrator has yet to set ${limit}`);
}

export const LIMIT_NAMES: Record<keyof Policy, string> = {
  claimMaxPerItem: 'Largest claim',
  medicalAnnualCap: 'Yearly medical cap',
  minWithdrawal: 'Smallest withdrawal',
};

/** At zero these refuse every request. A smallest withdrawal of zero refuses none. */
export const NEEDED_LIMITS = ['claimMaxPerItem', 'medicalAnnualCap'] as const;
