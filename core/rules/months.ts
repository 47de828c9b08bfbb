import { addMonths } from 'date-fns/addMonths';
import { getISODay } from 'date-fns/getISODay';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { monthStart, shiftDay, toDate, toDay, yearOf, type Day } from './calendar';

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');

/** February 2027 */
export function sayMonth(day: Day): string {
  return `${MONTH_NAMES[toDate(day).getMonth()]} ${yearOf(day)}`;
}

export function monthEnd(day: Day): Day {
  return toDay(lastDayOfMonth(toDate(day)));
}

/** The first day of the month so many months on. */
export function shiftMonth(day: Day, months: number): Day {
  return toDay(addMonths(toDate(monthStart(day)), months));
}

/** The month as a calendar lays it out: weeks from Monday to Sunday, with null for days of other months. */
export function weeksOf(day: Day): (Day | null)[][] {
  const first = monthStart(day);
  const before = getISODay(toDate(first)) - 1;
  const length = Number(monthEnd(day).slice(8));
  return Array.from({ length: Math.ceil((before + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const offset = week * 7 + weekday - before;
      return offset >= 0 && offset < length ? shiftDay(first, offset) : null;
    }),
  );
}
