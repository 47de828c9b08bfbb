import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { toDate, type ClockTime, type Day } from './calendar';
import { refuse, type Refusal } from './refusal';
import { sayDay, sayHours } from './wording';

const MOST_HOURS = 12;
const DAY_MINUTES = 24 * 60;

export const UNKNOWN_SITE = refuse('unknown_site', 'Choose a site from the list', 'siteId');

export interface OvertimeHours {
  startTime: ClockTime;
  endTime: ClockTime;
  endsNextDay: boolean;
}

/** A pending or approved request. */
export interface BookedOvertime {
  date: Day;
  startTime: ClockTime;
  minutes: number;
}

function minuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function overtimeMinutes({ startTime, endTime, endsNextDay }: OvertimeHours): number {
  return minuteOfDay(endTime) + (endsNextDay ? DAY_MINUTES : 0) - minuteOfDay(startTime);
}

export function checkOvertimeHours(hours: OvertimeHours): Refusal | null {
  const minutes = overtimeMinutes(hours);
  if (minutes <= 0) {
    return refuse(
      'end_before_start',
      `The end time must be after ${hours.startTime}, unless it ends next day`,
      'endTime',
    );
  }
  if (minutes <= MOST_HOURS * 60) return null;
  return refuse(
    'too_long',
    `Overtime can be at most ${MOST_HOURS} hours, and this is ${sayHours(minutes)}`,
    'endTime',
  );
}

export function checkOvertime(
  asked: OvertimeHours & { date: Day },
  booked: readonly BookedOvertime[],
): Refusal | null {
  return checkOvertimeHours(asked) ?? checkDateIsFree(asked.date, booked) ?? checkOverlap(asked, booked);
}

function checkDateIsFree(date: Day, booked: readonly BookedOvertime[]): Refusal | null {
  if (booked.every((other) => other.date !== date)) return null;
  return refuse('date_taken', `You already have an overtime request for ${sayDay(date)}`, 'date');
}

function checkOverlap(
  asked: OvertimeHours & { date: Day },
  booked: readonly BookedOvertime[],
): Refusal | null {
  const clash = booked.find(({ date, startTime, minutes }) => {
    const daysLater = differenceInCalendarDays(toDate(date), toDate(asked.date));
    const minutesLater = daysLater * DAY_MINUTES + minuteOfDay(startTime) - minuteOfDay(asked.startTime);
    return minutesLater < overtimeMinutes(asked) && minutesLater + minutes > 0;
  });
  if (!clash) return null;
  return refuse(
    'overlap',
    `This overlaps your overtime of ${sayDay(clash.date)}, ${sayHours(clash.minutes)} from ${clash.startTime}`,
  );
}
