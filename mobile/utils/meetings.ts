import { clockTime, day, flag } from '@lanyard/core/api/fields';
import { meetingFields, type Meeting } from '@lanyard/core/api/leads';
import { toDate, toDay, type ClockTime, type Day, type Instant } from '@lanyard/core/rules/calendar';
import { endOf } from '@lanyard/core/rules/leads';
import { refuse, type Refusal } from '@lanyard/core/rules/refusal';
import { sayDay, sayWeekday } from '@lanyard/core/rules/wording';
import { lightFormat } from 'date-fns/lightFormat';
import type { z } from 'zod';

// Unlike every other time in the app, a meeting's is typed and shown in the phone's own zone, so that it
// reads the same here as in the phone's calendar.

interface PhoneTime {
  day: Day;
  time: ClockTime;
}

export function onPhone(at: Instant | number): PhoneTime {
  const date = new Date(at);
  return { day: toDay(date), time: lightFormat(date, 'HH:mm') };
}

export function toInstant({ day, time }: PhoneTime): Instant {
  return toDate(`${day}T${time}`).toISOString();
}

export function checkTimeExists(typed: PhoneTime): Refusal | null {
  if (toDate(`${typed.day}T${typed.time}`).toTimeString().startsWith(typed.time)) return null;
  return refuse('no_such_time', `The clocks go forward that day, so there is no ${typed.time}`, 'time');
}

/** Tuesday, 10:00 – 11:00. A date block stands beside it, so only a year other than now's is said. */
export function saySpan(meeting: Meeting, now: Instant): string {
  const [start, end] = [onPhone(meeting.startAt), onPhone(endOf(meeting))];
  const when = start.day.startsWith(now.slice(0, 4)) ? sayWeekday(start.day) : sayDay(start.day);
  return `${when}, ${start.time} – ${end.time}${end.day === start.day ? '' : ' next day'}`;
}

/** 2 Feb 2027, 10:00 */
export function sayStart({ startAt }: Meeting): string {
  const start = onPhone(startAt);
  return `${sayDay(start.day)}, ${start.time}`;
}

export function hasEnded(meeting: Meeting, now: Instant): boolean {
  return endOf(meeting) <= Date.parse(now);
}

export const meetingForm = meetingFields
  .pick({ title: true, durationMin: true, location: true })
  .extend({ day, time: clockTime, inCalendar: flag });
export type MeetingValues = z.output<typeof meetingForm>;

const HOUR_MIN = 60;

/** A new meeting starts at the next full hour. */
export function meetingValues(meeting: Meeting | undefined, now: Instant): MeetingValues {
  if (meeting) {
    const { title, durationMin, location, startAt, deviceEventId } = meeting;
    return { title, durationMin, location, ...onPhone(startAt), inCalendar: deviceEventId !== null };
  }
  const nextHour = onPhone(new Date(now).setMinutes(HOUR_MIN));
  return { title: '', durationMin: HOUR_MIN, location: '', ...nextHour, inCalendar: false };
}
