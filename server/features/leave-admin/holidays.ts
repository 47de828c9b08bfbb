import { day } from '@lanyard/core/api/fields';
import type { Holiday } from '@lanyard/core/api/leave';
import type { Page, PageQuery } from '@lanyard/core/api/paging';
import type { Day } from '@lanyard/core/rules/calendar';
import { found, refuse, Refused } from '@lanyard/core/rules/refusal';
import { sayDay } from '@lanyard/core/rules/wording';
import { sql } from 'kysely';
import type { StaffCall } from '../../platform/call';
import type { Database } from '../../platform/database/connection';
import { readCursor, toPage } from '../../platform/database/paging';
import { audit, type Change } from '../audit/log';

export async function listAllHolidays(
  db: Database,
  query: PageQuery & { year?: number },
): Promise<Page<Holiday>> {
  const { year, cursor, limit } = query;
  let holidays = db.selectFrom('holidays').select(['date', 'name']);
  if (year) holidays = holidays.where((eb) => eb.between('date', `${year}-01-01`, `${year}-12-31`));
  if (cursor) holidays = holidays.where('date', '>', readCursor(cursor, day));
  const rows = await holidays
    .orderBy('date')
    .limit(limit + 1)
    .execute();
  return toPage(rows, query, ({ date }) => date);
}

/** The name of each of these dates that is a holiday. */
export async function holidayNames(db: Database, dates: readonly Day[]): Promise<Map<Day, string>> {
  const holidays = await db
    .selectFrom('holidays')
    .select(['date', 'name'])
    .where(sql<boolean>`date = any (${dates})`)
    .execute();
  return new Map(holidays.map(({ date, name }) => [date, name]));
}

async function lockHolidays(db: Database): Promise<void> {
  await sql`lock table holidays in share row exclusive mode`.execute(db);
}

function changeOn(date: Day, was: string | null, became: string | null): Change {
  return { subject: sayDay(date), field: 'holiday', was, became };
}

/** Adds or renames any number of holidays, and says how many that changed. Of two on one date, the last holds. */
export async function saveHolidays(call: StaffCall, holidays: readonly Holiday[]): Promise<number> {
  await lockHolidays(call.db);
  const wanted = new Map(holidays.map((holiday) => [holiday.date, holiday]));
  const known = await holidayNames(call.db, [...wanted.keys()]);
  const changed = [...wanted.values()].filter(({ date, name }) => known.get(date) !== name);

  await sql`
    insert into holidays select * from json_populate_recordset(null::holidays, ${JSON.stringify(changed)})
    on conflict (date) do update set name = excluded.name`.execute(call.db);
  await audit(
    call,
    changed.map(({ date, name }) => changeOn(date, known.get(date) ?? null, name)),
  );
  return changed.length;
}

export async function addHoliday(call: StaffCall, holiday: Holiday): Promise<Holiday> {
  const { date } = holiday;
  await lockHolidays(call.db);
  const known = (await holidayNames(call.db, [date])).get(date);
  if (known)
    throw new Refused(refuse('date_taken', `${sayDay(date)} is already a holiday: ${known}`, 'date'));
  await saveHolidays(call, [holiday]);
  return holiday;
}

export async function removeHoliday(call: StaffCall, date: Day): Promise<void> {
  const removed = await call.db
    .deleteFrom('holidays')
    .where('date', '=', date)
    .returning('name')
    .executeTakeFirst();
  await audit(call, [changeOn(date, found(removed).name, null)]);
}
