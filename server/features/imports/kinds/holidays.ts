import type { Holiday } from '@lanyard/core/api/leave';
import { holidayForm } from '@lanyard/core/api/leave-admin';
import { shiftDay, type Day } from '@lanyard/core/rules/calendar';
import { IMPORT_COLUMNS, IMPORT_MAX_HOLIDAYS } from '@lanyard/core/rules/imports';
import { refuse, type Refusal } from '@lanyard/core/rules/refusal';
import { sayDay } from '@lanyard/core/rules/wording';
import { holidayNames, saveHolidays } from '../../leave-admin/holidays';
import type { Cell } from '../cells';
import { createDateSchema } from '../dates';
import { tooManyHolidays } from '../files/grid';
import { leftOut, outcomeOf, refusedFor, type Importer, type Line, type Verdict } from '../importer';

type Fields = Record<'date' | 'lastDate' | 'name', string>;

interface Offer extends Holiday {
  line: Line<Fields>;
  /** Why it may be an ordinary working day. Only a calendar gives one. */
  doubt?: string;
}

const COLUMNS = IMPORT_COLUMNS.holidays;
const LONGEST_DAYS = 31;

export const holidays: Importer<Fields> = {
  columns: {
    date: {
      ...COLUMNS.date,
      also: ['Holiday date', 'First day', 'Start date', 'From'],
      cell: createHolidayDateSchema,
    },
    name: {
      ...COLUMNS.name,
      also: ['Holiday name', 'Holiday', 'Title', 'Summary', 'Description'],
      cell: holidayForm.shape.name,
    },
    lastDate: { ...COLUMNS.lastDate, also: ['End date', 'To', 'Until'], cell: createHolidayDateSchema },
  },
  needs: [['date'], ['name']],

  async plan(call, lines) {
    const verdicts: Verdict[] = [];
    const offers = new Map<Day, Offer>();
    // A day has one name, and a real holiday's goes before an observance's.
    for (const line of lines.toSorted(
      (one, other) => Number(!!one.cells.doubt) - Number(!!other.cells.doubt),
    )) {
      const days = daysOf(line.fields);
      if (!Array.isArray(days)) {
        verdicts.push(refusedFor(line, days));
        continue;
      }
      for (const day of days) {
        const first = offers.get(day.date);
        if (first) verdicts.push(leftOut(line, `${sayDay(day.date)} is already listed as ${first.name}`));
        else offers.set(day.date, { ...day, line, doubt: line.cells.doubt });
      }
    }
    if (offers.size > IMPORT_MAX_HOLIDAYS) throw tooManyHolidays();

    const byDate = [...offers.values()].sort((one, other) => (one.date < other.date ? -1 : 1));
    const known = await holidayNames(call.db, [...offers.keys()]);
    return {
      verdicts: [...byDate.map((offer) => verdictOn(offer, known.get(offer.date))), ...verdicts],
      save: () =>
        saveHolidays(
          call,
          byDate.filter(({ doubt }) => !doubt).map(({ date, name }) => ({ date, name })),
        ),
    };
  },
};

/** Both date columns of a file use the same order of day and month. */
function createHolidayDateSchema(rows: Line['cells'][]): Cell<Day> {
  const fileDates = rows.flatMap(({ date, lastDate }) => [date, lastDate]);
  return createDateSchema(fileDates.filter((text) => text !== undefined));
}

function daysOf({ date, name, lastDate = date }: Partial<Fields>): Holiday[] | Refusal {
  if (!date || !lastDate) return refuse('incomplete', 'Enter the holiday’s date', 'date');
  if (!name) return refuse('incomplete', 'Enter the holiday’s name', 'name');
  if (lastDate < date) return refuse('bad_range', 'The last day is before the first', 'lastDate');
  if (lastDate >= shiftDay(date, LONGEST_DAYS))
    return refuse('bad_range', `A holiday lasts at most ${LONGEST_DAYS} days`, 'lastDate');

  const days: Holiday[] = [];
  for (let day = date; day <= lastDate; day = shiftDay(day, 1)) days.push({ date: day, name });
  return days;
}

function verdictOn({ line, date, name, doubt }: Offer, knownAs?: string): Verdict {
  if (knownAs && (doubt || knownAs === name)) return { line, date, subject: knownAs, outcome: 'unchanged' };
  if (doubt) return { ...leftOut(line, doubt), date, subject: name };
  return {
    line,
    date,
    subject: name,
    outcome: outcomeOf(!!knownAs, true),
    remarks: knownAs ? [{ message: `Renames ${knownAs}` }] : [],
  };
}
