import type { Holiday, LeaveAsked, LeaveBalance } from '@lanyard/core/api/leave';
import type { Day } from '@lanyard/core/rules/calendar';
import type { LeaveState } from '@lanyard/core/rules/leave';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { prepare, prepareCommand, type Slots } from '../../platform/database/prepare';

/** A person's balance of each type in a year. A condition on `leave_types` may follow it. */
export function balancesOf(userId: Expression<unknown>, year: Expression<unknown>): RawBuilder<LeaveBalance> {
  return sql`
    select ${userId}::uuid as user_id, leave_types.id as leave_type_id, name, paid, year,
      granted_days, carried_in_days, carried_out_days, entitled_days, used_days, pending_days
    from cast(${year} as integer) as year, leave_types, leave_balance(${userId}, leave_types.id, year)`;
}

interface PersonYear {
  userId: string;
  year: number;
}

export const selectBalances = prepare(
  (_, { userId, year }: Slots<PersonYear>) =>
    sql<LeaveBalance>`${balancesOf(userId, year)} order by shown_on_home desc, lower(name)`,
);

/** The days that the user can still request in `year`, of the leave type that Home shows. */
export function buildAnnualLeaveLeftQuery(
  userId: Expression<string>,
  year: Expression<number>,
): RawBuilder<number> {
  return sql`(
    select coalesce(sum(left_days), 0) from leave_types, leave_balance(${userId}, leave_types.id, ${year})
    where shown_on_home
  )`;
}

export const selectHolidays = prepare(
  (_, { year }: Slots<{ year: number }>) => sql<Holiday>`
    select date, name from holidays
    where date between make_date(${year}, 1, 1) and make_date(${year}, 12, 31)
    order by date`,
);

type Span = Pick<LeaveAsked, 'leaveTypeId' | 'startDate' | 'endDate'> & { userId: string };

export const selectLeaveState = prepare(
  (_, { userId, leaveTypeId, startDate, endDate }: Slots<Span>) => sql<LeaveState>`
    select (
      select coalesce(json_agg(balance order by balance.year), '[]')
      from (select extract(year from ${startDate}::date) as touched union select extract(year from ${endDate}::date)) years,
        lateral (${balancesOf(userId, sql`touched`)} where leave_types.id = ${leaveTypeId}) balance
    ) as balances, (
      select coalesce(json_agg(holidays), '[]') from holidays where date between ${startDate} and ${endDate}
    ) as holidays, (
      select coalesce(json_agg(other order by start_date), '[]')
      from (
        select start_date, end_date, status from leave_requests
        where user_id = ${userId} and end_date >= ${startDate} and start_date <= ${endDate}
          and status in ('pending', 'approved')
      ) other
    ) as booked`,
);

interface LeaveRow extends LeaveAsked {
  id: string;
  userId: string;
  days: number;
  dates: Day[];
  parts: number[];
}

export const insertLeave = prepareCommand(
  (_, leave: Slots<LeaveRow>) => sql`
    with request as (
      insert into leave_requests (id, user_id, leave_type_id, start_date, end_date, half_day, days, reason)
      values (${leave.id}, ${leave.userId}, ${leave.leaveTypeId}, ${leave.startDate}, ${leave.endDate},
        ${leave.halfDay}, ${leave.days}, ${leave.reason})
      returning id
    )
    insert into leave_days (request_id, date, days)
    select id, date, days from request, unnest(${leave.dates}::date[], ${leave.parts}::float8[]) as taken (date, days)`,
);
