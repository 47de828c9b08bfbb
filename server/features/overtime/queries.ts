import type { OvertimeAsked, OvertimeTotals } from '@lanyard/core/api/overtime';
import type { Day } from '@lanyard/core/rules/calendar';
import type { BookedOvertime } from '@lanyard/core/rules/overtime';
import { sql, type Selectable } from 'kysely';
import { prepare, prepareCommand, type Slots } from '../../platform/database/prepare';
import type { OvertimeRequests } from '../../platform/database/tables';

type Occasion = Pick<OvertimeAsked, 'date' | 'siteId'> & { userId: string };

/** Overtime lasts under a day, so only that of the neighbouring dates can overlap. */
export const selectOvertimeState = prepare(
  (_, { userId, date, siteId }: Slots<Occasion>) => sql<{ siteExists: boolean; booked: BookedOvertime[] }>`
    select exists (select from sites where id = ${siteId}) as site_exists, coalesce(json_agg(other), '[]') as booked
    from (
      select date, to_char(start_time, 'HH24:MI') as start_time, minutes from overtime_requests
      where user_id = ${userId} and date between ${date}::date - 1 and ${date}::date + 1
        and status in ('pending', 'approved')
    ) other`,
);

export const insertOvertime = prepareCommand(
  (db, overtime: Slots<Omit<Selectable<OvertimeRequests>, 'status'>>) =>
    db.insertInto('overtimeRequests').values(overtime),
);

export const sumMonth = prepare(
  (_, { userId, first }: Slots<{ userId: string; first: Day }>) => sql<OvertimeTotals>`
    select coalesce(sum(minutes) filter (where status = 'approved'), 0) as approved_minutes,
      coalesce(sum(minutes) filter (where status = 'pending'), 0) as pending_minutes
    from overtime_requests
    where user_id = ${userId} and date >= ${first} and date < (${first}::date + interval '1 month')::date
      and status in ('pending', 'approved')`,
);
