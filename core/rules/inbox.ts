import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isWeekend } from 'date-fns/isWeekend';
import type { RequestRow } from '../api/requests';
import { dayOf, timeOf, toDate, type Day, type Instant } from './calendar';
import { typesWhere, type TargetType } from './kinds';
import { hasRole, type Role } from './people';
import { sayCount } from './wording';

export function typesDecidedBy(person: { roles: readonly Role[] }): TargetType[] {
  return typesWhere(({ decider }) => hasRole(person, decider === 'finance' ? 'finance' : 'approver'));
}

/** Since 09:10 on the day itself, and then Waiting 3 days. */
export function sayWait(submittedAt: Instant, today: Day): string {
  const days = differenceInCalendarDays(toDate(today), toDate(dayOf(submittedAt)));
  return days > 0 ? `Waiting ${sayCount(days, 'day')}` : `Since ${timeOf(submittedAt)}`;
}

/** Names someone else's request in one line. */
export function sayRequest({ title, requesterName, when, figure }: RequestRow): string {
  return `${title} from ${requesterName} (${when}, ${figure})`;
}

/** A server that was down in the morning makes up for it while the working day lasts. */
const DIGEST_HOURS = { from: '08:00', until: '17:00' };

export function isDigestTime(now: Instant): boolean {
  const time = timeOf(now);
  return !isWeekend(toDate(dayOf(now))) && time >= DIGEST_HOURS.from && time < DIGEST_HOURS.until;
}
