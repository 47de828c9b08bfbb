import { id } from '@lanyard/core/api/fields';
import type { Page, PageQuery } from '@lanyard/core/api/paging';
import type { Absence, CalendarDay } from '@lanyard/core/api/team';
import { monthStart, type Day } from '@lanyard/core/rules/calendar';
import { monthEnd } from '@lanyard/core/rules/months';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { NIL as FIRST_ID } from 'uuid';
import { z } from 'zod';
import type { StaffCall } from '../../platform/call';
import { readCursor, toPage } from '../../platform/database/paging';
import { prepare, type Slots } from '../../platform/database/prepare';
import { activeMembers, nameKey, teamOf, type Team } from './members';

/**
 * A row for each day of the team's pending and approved leave between two dates. `offset 0` has the
 * planner go from each member to their leave, and not through the leave of the whole company.
 */
function daysOff(team: Slots<Team>, first: Expression<Day>, last: Expression<Day>): RawBuilder<unknown> {
  return sql`${activeMembers(team)},
    lateral (
      select id as request_id, status, start_date, end_date, half_day from leave_requests
      where user_id = person.id and end_date >= ${first} and start_date <= ${last}
        and status in ('pending', 'approved')
      offset 0
    ) request,
    lateral (
      select date from leave_days where request_id = request.request_id and date between ${first} and ${last}
      offset 0
    ) day_off`;
}

const selectMonth = prepare(
  (_, { first, last, ...team }: Slots<Team & { first: Day; last: Day }>) => sql<CalendarDay>`
    select date, holidays.name as holiday, coalesce(approved, 0) as approved, coalesce(pending, 0) as pending
    from (select ${first}::date + generate_series(0, ${last}::date - ${first}::date) as date) month
    left join holidays using (date)
    left join (
      select date,
        count(*) filter (where status = 'approved') as approved,
        count(*) filter (where status = 'pending') as pending
      from ${daysOff(team, first, last)}
      group by date
    ) tally using (date)
    order by date`,
);

export function teamCalendar(call: StaffCall, date: Day): Promise<CalendarDay[]> {
  return selectMonth(call.db, { ...teamOf(call), first: monthStart(date), last: monthEnd(date) });
}

interface AbsencesPage extends Team {
  date: Day;
  afterName: string;
  afterId: string;
  rows: number;
}

const selectAbsences = prepare(
  (_, { date, afterName, afterId, rows, ...team }: Slots<AbsencesPage>) => sql<Absence>`
    select person.id as user_id, display_name, request.*
    from ${daysOff(team, date, date)}
    where (display_name, person.id) > (${afterName}, ${afterId})
    order by display_name, person.id limit ${rows}`,
);

const absenceKey = z.tuple([nameKey, id]);

export async function absencesOn(
  call: StaffCall,
  { date, ...page }: PageQuery & { date: Day },
): Promise<Page<Absence>> {
  const [afterName, afterId] = page.cursor ? readCursor(page.cursor, absenceKey) : ['', FIRST_ID];
  const absences = await selectAbsences(call.db, {
    ...teamOf(call),
    date,
    afterName,
    afterId,
    rows: page.limit + 1,
  });
  return toPage(absences, page, ({ displayName, userId }) => [displayName, userId]);
}
