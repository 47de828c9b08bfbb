import type { Attendance } from '../api/attendance';
import type { MissedDay } from '../api/corrections';
import { sayShift } from './attendance';
import { dayOf, shiftDay, type Day, type Instant } from './calendar';
import { refuse, stateChanged, type Refusal } from './refusal';
import { sayDay, sayDuration, sayInstant } from './wording';

/** Longer than a record may stay open, since the work can have gone on after the server closed it. */
export const LONGEST_CORRECTION_HOURS = 24;
const OLDEST_MISSED_DAYS = 90;

const MINUTE_MS = 60_000;

export interface Span {
  startAt: Instant;
  endAt: Instant;
}

/** Time that is already accounted for. An open record has no end. */
export interface TakenSpan {
  takenBy: 'record' | 'pending correction';
  startAt: Instant;
  endAt: Instant | null;
}

function msBetween(earlier: Instant, later: Instant): number {
  return Date.parse(later) - Date.parse(earlier);
}

export function minutesOf({ startAt, endAt }: Span): number {
  return Math.round(msBetween(startAt, endAt) / MINUTE_MS);
}

export function endDateOf({ date, endsNextDay }: Pick<MissedDay, 'date' | 'endsNextDay'>): Day {
  return endsNextDay ? shiftDay(date, 1) : date;
}

export function earliestMissedDay(today: Day): Day {
  return shiftDay(today, -OLDEST_MISSED_DAYS);
}

export function checkCorrectable(record: Attendance): Refusal | null {
  if (record.correctionId) return stateChanged('This record is already corrected');
  if (record.pendingCorrectionId) return stateChanged('You have already sent a correction of this record');
  return record.autoClosed ? null : refuse('not_applicable', 'Only an auto-closed record can be corrected');
}

export function checkMissedDate(date: Day, today: Day): Refusal | null {
  if (date > today) return refuse('in_future', `${sayDay(date)} is in the future`, 'date');
  if (date >= earliestMissedDay(today)) return null;
  return refuse('too_old', `${sayDay(date)} is more than ${OLDEST_MISSED_DAYS} days ago`, 'date');
}

export function checkSpan({ startAt, endAt }: Span, now: Instant): Refusal | null {
  const minutes = Math.ceil(msBetween(startAt, endAt) / MINUTE_MS);
  if (minutes <= 0) {
    return refuse('end_before_start', `The end must be after the start (${sayInstant(startAt)})`, 'endTime');
  }
  if (minutes > LONGEST_CORRECTION_HOURS * 60) {
    return refuse(
      'too_long',
      `That is ${sayDuration(minutes)} (limit ${LONGEST_CORRECTION_HOURS} h)`,
      'endTime',
    );
  }
  return msBetween(now, endAt) > 0
    ? refuse('in_future', `${sayInstant(endAt)} is in the future`, 'endTime')
    : null;
}

/** A record that ended at 12:00:30 is shown to end at 12:00, so a start of 12:00 means from that moment. */
export function startAfter(taken: readonly TakenSpan[], startAt: Instant): Instant {
  const isInThatMinute = (end: Instant): boolean => Math.floor(msBetween(startAt, end) / MINUTE_MS) === 0;
  return taken.reduce(
    (start, { endAt }) => (endAt && isInThatMinute(endAt) && msBetween(start, endAt) > 0 ? endAt : start),
    startAt,
  );
}

export function checkOverlap(span: Span, taken: readonly TakenSpan[]): Refusal | null {
  const clash = taken.find(
    ({ startAt, endAt }) =>
      msBetween(startAt, span.endAt) > 0 && (!endAt || msBetween(span.startAt, endAt) > 0),
  );
  if (!clash) return null;
  const { takenBy, startAt, endAt } = clash;
  const which = endAt
    ? `of ${sayDay(dayOf(startAt))}, ${sayShift(startAt, endAt)}`
    : `open since ${sayInstant(startAt)}`;
  return refuse('overlap', `This overlaps the ${takenBy} ${which}`);
}
