import type { Instant } from './calendar';
import { stateChanged } from './refusal';

/** A record left open this long is closed by the server and flagged for review. */
export const LONGEST_SHIFT_HOURS = 16;
export const HISTORY_DAYS = 30;

export const ALREADY_CLOCKED_IN = stateChanged('You are already clocked in. Clock out first');
export const NOT_CLOCKED_IN = stateChanged('You are not clocked in');

export function isOverdue(record: { clockInAt: Instant; clockOutAt: Instant | null }, now: Instant): boolean {
  const openMs = Date.parse(now) - Date.parse(record.clockInAt);
  return record.clockOutAt === null && openMs >= LONGEST_SHIFT_HOURS * 3_600_000;
}
