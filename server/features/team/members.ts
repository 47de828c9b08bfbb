import { id, text } from '@lanyard/core/api/fields';
import type { PageQuery } from '@lanyard/core/api/paging';
import {
  presence,
  PRESENCES,
  type Member,
  type MemberHistory,
  type Presence,
  type TeamToday,
} from '@lanyard/core/api/team';
import { found } from '@lanyard/core/rules/refusal';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { NIL as FIRST_ID } from 'uuid';
import { z } from 'zod';
import type { StaffCall } from '../../platform/call';
import { readCursor, toPage } from '../../platform/database/paging';
import { one, prepare, type Slots } from '../../platform/database/prepare';
import { historyOf } from '../attendance/actions';
import { DEADLINE } from '../attendance/queries';
import { reportingLines } from '../requests/reporting';

export interface Team {
  managerId: string;
  today: string;
}

export function teamOf({ user, today }: StaffCall): Team {
  return { managerId: user.id, today };
}

/** A table named `person`, of the team's members who still work here. */
export function activeMembers({ managerId, today }: Slots<Team>): RawBuilder<unknown> {
  return sql`(
    select user_id as id, user_name as display_name from ${reportingLines(today)}
    where manager_id = ${managerId} and is_user_active
  ) person`;
}

/** A name as a cursor holds it. */
export const nameKey = text(1000);

interface MembersPage extends Team {
  now: string;
  afterPresence: Presence;
  afterSite: string;
  afterName: string;
  afterId: string;
  rows: number;
}

function rankOf(value: Expression<unknown>): RawBuilder<number> {
  return sql`array_position(${sql.lit(`{${PRESENCES.join()}}`)}::text[], ${value}::text)`;
}

// Each lateral join is one probe of an index a member, so the cost follows the team and not the company.
const selectMembers = prepare(
  (_, { now, afterPresence, afterSite, afterName, afterId, rows, ...team }: Slots<MembersPage>) => {
    const order = sql`${rankOf(sql`presence`)}, coalesce(site_name, ''), display_name, id`;
    const counts = PRESENCES.map(
      (name) => sql`${sql.lit(name)}, count(*) filter (where presence = ${sql.lit(name)})`,
    );
    return sql<{ members: Member[]; counts: TeamToday['counts'] }>`
      with member as (
        select person.id, display_name, site_name, clock_in_at, end_date as leave_end_date,
          mocked is true as mocked, from_browser is true as from_browser, half_day is true as half_day,
          case when site_name is not null then 'onSite' when end_date is not null then 'onLeave' else 'notIn' end
            as presence
        from ${activeMembers(team)}
        left join lateral (
          select (select name from sites where sites.id = site_id) as site_name, clock_in_at, mocked, from_browser
          from attendance
          where user_id = person.id and clock_out_at is null and ${DEADLINE} > ${now}
          limit 1
        ) open_record on true
        left join lateral (
          select end_date, half_day from leave_requests
          where user_id = person.id and status = 'approved' and ${team.today}::date between start_date and end_date
            and (select true from leave_days where request_id = leave_requests.id and date = ${team.today})
          limit 1
        ) leave on true
      ),
      page as (
        select * from member
        where (${order}) > (${rankOf(afterPresence)}, ${afterSite}, ${afterName}, ${afterId})
        order by ${order} limit ${rows}
      )
      select
        (select coalesce(json_agg(page order by ${order}), '[]') from page) as members,
        (select json_build_object(${sql.join(counts)}) from member) as counts`;
  },
);

const memberKey = z.tuple([presence, nameKey, nameKey, id]);

export async function teamToday(call: StaffCall, page: PageQuery): Promise<TeamToday> {
  const [afterPresence, afterSite, afterName, afterId] = page.cursor
    ? readCursor(page.cursor, memberKey)
    : [PRESENCES[0], '', '', FIRST_ID];
  const bounds = { afterPresence, afterSite, afterName, afterId, rows: page.limit + 1 };
  const { members, counts } = await one(
    selectMembers(call.db, { ...teamOf(call), now: call.now, ...bounds }),
  );
  return {
    ...toPage(members, page, (last) => [last.presence, last.siteName ?? '', last.displayName, last.id]),
    counts,
  };
}

const selectMember = prepare((db, { managerId, today, userId }: Slots<Team & { userId: string }>) =>
  db
    .selectFrom(reportingLines(today))
    .innerJoin('users', 'users.id', 'line.userId')
    .select('displayName')
    .where('line.managerId', '=', managerId)
    .where('line.userId', '=', userId),
);

export async function memberHistory(
  call: StaffCall,
  userId: string,
  page: PageQuery,
): Promise<MemberHistory> {
  const [member] = await selectMember(call.db, { ...teamOf(call), userId });
  return { ...found(member), ...(await historyOf(call, userId, page)) };
}
