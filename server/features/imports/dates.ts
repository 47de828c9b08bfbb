import { day } from '@lanyard/core/api/fields';
import { toDay, type Day } from '@lanyard/core/rules/calendar';
import { sayDay } from '@lanyard/core/rules/wording';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { z } from 'zod';
import type { Cell } from './cells';

const CERTAIN = ['yyyy M d', 'd MMMM yyyy', 'MMMM d yyyy', 'd MMMM yy'];
const DAY_FIRST = ['d M yyyy'];
const MONTH_FIRST = ['M d yyyy'];

function readAs(formats: string[], text: string): Day | undefined {
  const bare = text
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|[ T]0?0:00(:00)?$|(?<=\d)(st|nd|rd|th)|(?<=sep)t\b/gi, '')
    .replace(/[-/., ]+/g, ' ')
    .trim();
  const dates = formats.map((format) => parse(bare, format, new Date(2050, 0)));
  const date = dates.find((one) => isValid(one) && one.getFullYear() >= 1000);
  return date && toDay(date);
}

function problemWith(text: string, date?: Day, other?: Day): string {
  if (date && other) return `This could be ${sayDay(date)} or ${sayDay(other)}. Write the month as a word`;
  if (/^\d{5}$/.test(text)) return 'This is a spreadsheet’s number for a day. Format the column as dates';
  return 'Write a real date, such as 25 Dec 2027';
}

/**
 * Reads the dates of one column. 01/02/2027 is read only where the column's other dates, such as
 * 25/12/2027, show whether the day or the month comes first.
 */
export function datesLike(column: readonly string[]): Cell<Day> {
  const proves = (order: string[], other: string[]): boolean =>
    column.some((text) => readAs(order, text) && !readAs(other, text));
  const isDayFirst = proves(DAY_FIRST, MONTH_FIRST);
  const isMonthFirst = proves(MONTH_FIRST, DAY_FIRST);
  const orders =
    isDayFirst === isMonthFirst ? [DAY_FIRST, MONTH_FIRST] : [isDayFirst ? DAY_FIRST : MONTH_FIRST];

  return z
    .string()
    .transform((text, context) => {
      const [date, other] = new Set([CERTAIN, ...orders].flatMap((formats) => readAs(formats, text) ?? []));
      if (date && !other) return date;
      context.addIssue(problemWith(text, date, other));
      return z.NEVER;
    })
    .pipe(day);
}
