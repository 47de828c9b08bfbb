import type { Attendance } from '../api/attendance';
import { dayOf, timeOf, type Instant } from './calendar';
import { refuse, stateChanged, type Refusal } from './refusal';

/** A record left open this long is closed by the server and flagged for review. */
export const LONGEST_SHIFT_HOURS = 16;
export const HISTORY_DAYS = 30;

export const ALREADY_CLOCKED_IN = stateChanged('You are already clocked in. Clock out first');
export const NOT_CLOCKED_IN = stateChanged('You are not clocked in');
export const NOT_MY_SITE = refuse('not_found', 'This site is closed, or you are not assigned to it');

export function isOverdue(record: { clockInAt: Instant; clockOutAt: Instant | null }, now: Instant): boolean {
  const openMs = Date.parse(now) - Date.parse(record.clockInAt);
  return record.clockOutAt === null && openMs >= LONGEST_SHIFT_HOURS * 3_600_000;
}

export function isUnreviewed({ autoClosed, mocked, reviewedAt }: Attendance): boolean {
  return (autoClosed || mocked) && reviewedAt === null;
}

/** Whether the manager can accept the record as it stands. */
export function checkAcceptable(record: Attendance): Refusal | null {
  if (record.reviewedAt) return stateChanged('This record is already reviewed');
  if (!isUnreviewed(record)) return refuse('not_applicable', 'This record needs no review');
  if (record.status === 'open') return stateChanged('This record can be accepted once they have clocked out');
  return record.pendingCorrectionId ? stateChanged('They have sent a correction. Decide that instead') : null;
}

/** 22:00 – 06:00 next day */
export function sayShift(startAt: Instant, endAt: Instant): string {
  return `${timeOf(startAt)} – ${timeOf(endAt)}${dayOf(endAt) === dayOf(startAt) ? '' : ' next day'}`;
}
