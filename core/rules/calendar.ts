import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date, `YYYY-MM-DD`. Two of them compare as text. */
export type Day = string;
/** A time of day, `HH:mm`. */
export type ClockTime = string;
/**
 * ISO 8601. The server writes every instant with the company's offset, so the text holds the company's
 * date and time and a phone needs no time-zone data to show them.
 */
export type Instant = string;

export function dayOf(instant: Instant): Day {
  return instant.slice(0, 10);
}

export function timeOf(instant: Instant): ClockTime {
  return instant.slice(11, 16);
}

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

export function monthStart(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

/** Midnight on this device, for date-fns and date pickers. `toDay` is its inverse in every zone. */
export function toDate(day: Day): Date {
  return parseISO(day);
}

export function toDay(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function shiftDay(day: Day, days: number): Day {
  return toDay(addDays(toDate(day), days));
}
