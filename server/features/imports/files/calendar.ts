import { runInNewContext } from 'node:vm';
import { day } from '@lanyard/core/api/fields';
import { holidayForm } from '@lanyard/core/api/leave-admin';
import { dayOf, shiftDay, yearOf, type Day } from '@lanyard/core/rules/calendar';
import { IMPORT_MAX_HOLIDAYS } from '@lanyard/core/rules/imports';
import { Refused } from '@lanyard/core/rules/refusal';
import ICAL from 'ical.js';
import { instantAt, type Call } from '../../../platform/call';
import { clipped, tidy } from '../cells';
import { tooManyHolidays, unreadable } from './grid';
import { readText } from './text';

const GIVE_UP_AFTER_MS = 3000;
const CURE = 'Export the calendar again as .ics';

/** One day of one event. */
export interface CalendarDay {
  date: Day;
  name: string;
  /** Why it may be an ordinary working day. */
  doubt?: string;
}

interface Occurrence {
  item: ICAL.Event;
  startDate: ICAL.Time;
  endDate: ICAL.Time;
}

export function readCalendar(call: Call, bytes: Buffer): CalendarDay[] {
  const text = readText(bytes, CURE);
  try {
    // ical.js searches for ever for the next date of a rule that has none, such as every 30 February.
    return runInNewContext('read()', { read: () => daysIn(call, text) }, { timeout: GIVE_UP_AFTER_MS });
  } catch (error) {
    if (error instanceof Refused) throw error;
    throw unreadable(`This calendar is cut short, or has an event whose dates cannot be worked out. ${CURE}`);
  }
}

function daysIn(call: Call, text: string): CalendarDay[] {
  const days: CalendarDay[] = [];
  for (const event of eventsIn(text)) {
    for (const occurrence of occurrencesOf(event, yearOf(call.today))) {
      const { summary, component } = occurrence.item;
      if (component.getFirstPropertyValue('status') === 'CANCELLED') continue;
      for (const date of datesOf(call, occurrence)) {
        if (day.safeParse(date).success)
          days.push({ date, name: nameOf(summary), doubt: doubtAbout(occurrence) });
        if (days.length > IMPORT_MAX_HOLIDAYS) throw tooManyHolidays();
      }
    }
  }
  if (days.length === 0) throw unreadable(`This calendar has no events. ${CURE}`);
  return days;
}

/** Nobody edits a calendar file by hand, so an odd title must not refuse it. */
function nameOf(summary: string | null): string {
  const title = tidy(summary?.replace(/\p{Cc}/gu, ' ') ?? '');
  return clipped(title, holidayForm.shape.name.maxLength ?? Infinity) || 'Holiday';
}

/** An occurrence that was moved or renamed is an event of its own in the file, and is joined to its series. */
function eventsIn(text: string): ICAL.Event[] {
  const lines = text.replace(/\n[ \t]/g, '').split('\n');
  const parsed = ICAL.parse(lines.map((line) => line.trim()).join('\n'));
  const calendars: unknown[][] = typeof parsed[0] === 'string' ? [parsed] : parsed;
  const events = calendars
    .flatMap((calendar) => new ICAL.Component(calendar).getAllSubcomponents('vevent'))
    .map((component) => new ICAL.Event(component, { exceptions: [] }));

  const series = new Map(events.filter((event) => event.isRecurring()).map((event) => [event.uid, event]));
  return events.filter((event) => {
    const parent = event.isRecurrenceException() ? series.get(event.uid) : undefined;
    parent?.relateException(event);
    return !parent;
  });
}

/** A series that never ends gives its dates in this year and the next. */
function* occurrencesOf(event: ICAL.Event, thisYear: number): Generator<Occurrence> {
  const isEndless = event.component
    .getAllProperties('rrule')
    .some((rule) => !(rule.getFirstValue() as ICAL.Recur).isFinite());
  // The start is the first occurrence, but ical.js leaves it out of a series that only lists its dates.
  if (!event.component.hasProperty('rrule')) yield event.getOccurrenceDetails(event.startDate);
  if (!event.isRecurring()) return;

  const starts = event.iterator();
  for (let start = starts.next(); start; start = starts.next()) {
    if (isEndless && start.year > Math.max(thisYear + 1, event.startDate.year)) return;
    if (!isEndless || start.year >= thisYear) yield event.getOccurrenceDetails(start);
  }
}

/** The end of an event is the first day that is not part of it. */
function* datesOf({ company }: Call, occurrence: Occurrence): Generator<Day> {
  const dateAt = (time: ICAL.Time): Day =>
    time.zone === ICAL.Timezone.utcTimezone && !isWholeDays(occurrence)
      ? dayOf(instantAt(time.toUnixTime() * 1000, company))
      : dayOf(time.toString());
  const end = dateAt(occurrence.endDate);
  let date = dateAt(occurrence.startDate);
  do {
    yield date;
    date = shiftDay(date, 1);
  } while (date < end);
}

function isWholeDays({ startDate, endDate }: Occurrence): boolean {
  return [startDate, endDate].every(({ hour, minute }) => hour === 0 && minute === 0);
}

/** Google describes each event. In every language, only that of an observance says how to hide it in Google Calendar. */
function doubtAbout(occurrence: Occurrence): string | undefined {
  const { description, component } = occurrence.item;
  const words = `${description ?? ''}\n${component.getFirstPropertyValue('categories') ?? ''}`;
  if (/observance|not a public holiday|google(?!\.)/i.test(words))
    return 'An observance, usually a working day';
  if (/half[- ]day/i.test(words) || !isWholeDays(occurrence)) return 'Not a whole day in the calendar';
  return /^(public|regional) holiday in .{1,120}/i.exec(words)?.[0];
}
