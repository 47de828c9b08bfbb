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

function describeDateError(text: string, date?: Day, other?: Day): string {
  if (date && other) return `This could be ${sayDay(date)} or ${sayDay(other)}. Write the month as a word`;
  if (/^\d{5}$/.test(text)) return 'This is a spreadsheet’s number for a day. Format the column as dates';
  if (/^\d\d?([-/.]\d\d?){2}$/.test(text))
    return 'This does not show which number is the year. Write the year with four digits';
  return 'Write a real date, such as 25 Dec 2027';
}

/**
 * An ambiguous date such as 01/02/2027 parses only if another of `fileDates`, such as 25/12/2027, determines
 * the order of day and month.
 */
export function createDateSchema(fileDates: readonly string[]): Cell<Day> {
  const requiresOrder = (order: string[], otherOrder: string[]): boolean =>
    fileDates.some((text) => readAs(order, text) && !readAs(otherOrder, text));
  const isDayFirst = requiresOrder(DAY_FIRST, MONTH_FIRST);
  const isMonthFirst = requiresOrder(MONTH_FIRST, DAY_FIRST);
  const orders =
    isDayFirst === isMonthFirst ? [DAY_FIRST, MONTH_FIRST] : [isDayFirst ? DAY_FIRST : MONTH_FIRST];

  return z
    .string()
    .transform((text, context) => {
      const [date, other] = new Set([CERTAIN, ...orders].flatMap((formats) => readAs(formats, text) ?? []));
      if (date && !other) return date;
      context.addIssue(describeDateError(text, date, other));
      return z.NEVER;
    })
    .pipe(day);
}
