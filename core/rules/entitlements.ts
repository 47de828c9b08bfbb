import type { LeaveBalance } from '../api/leave';
import { yearOf, type Day } from './calendar';
import { refuse, type Refusal } from './refusal';
import { sayCount } from './wording';

type Spent = Pick<LeaveBalance, 'year' | 'usedDays' | 'pendingDays' | 'carriedInDays' | 'carriedOutDays'>;

/** An entitlement has to cover all that has already been spent of it. */
export function checkEntitlement(days: number, personName: string, spent: Spent): Refusal | null {
  const { year, usedDays, pendingDays, carriedInDays, carriedOutDays } = spent;
  const gone = usedDays + pendingDays + carriedOutDays;
  const least = gone - carriedInDays;
  if (days >= least) return null;
  const how = carriedOutDays > 0 ? 'used, pending or carried over' : 'used or pending';
  return refuse(
    'below_used',
    `${personName} has ${sayCount(gone, 'day')} ${how} in ${year}, so the entitlement cannot be below ${least}`,
    'entitledDays',
  );
}

/** The year whose end is nearest. */
export function yearToClose(today: Day): number {
  const year = yearOf(today);
  return today < `${year}-07-01` ? year - 1 : year;
}

export interface CarryState {
  leftDays: number;
  carriedOutDays: number;
  leftNextYear: number;
}

/**
 * How many days stand carried over once the cap applies, those of earlier runs included. A lower cap than
 * before takes back only days that the next year has not spent.
 */
export function daysToCarry({ leftDays, carriedOutDays, leftNextYear }: CarryState, capDays: number): number {
  return Math.max(Math.min(capDays, carriedOutDays + leftDays), carriedOutDays - leftNextYear);
}
