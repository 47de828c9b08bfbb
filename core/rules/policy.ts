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
