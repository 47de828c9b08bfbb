import type { Correction } from '@lanyard/core/api/corrections';
import type { ClockTime, Day, Instant } from '@lanyard/core/rules/calendar';
import { LONGEST_CORRECTION_HOURS, type Span, type TakenSpan } from '@lanyard/core/rules/corrections';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { one, prepare, prepareCommand, type Slots } from '../../platform/database/prepare';
import { DEADLINE } from '../attendance/queries';

const selectInstant = prepare(
  (_, { date, time }: Slots<{ date: Day; time: ClockTime }>) =>
    sql<{ at: Instant }>`select (${date}::date + ${time}::time)::timestamptz as at`,
);

/** When the company's clocks show this. Of a time that they show twice, it is the second. */
export async function instantOf(db: Database, date: Day, time: ClockTime): Promise<Instant> {
  return (await one(selectInstant(db, { date, time }))).at;
}

interface Around extends Span {
  userId: string;
  /** The correction being checked and the record that it would change, which are not in its way. */
  id: string | null;
  attendanceId: string | null;
}

/** The person's records and pending corrections that touch the span. An approved correction is a record. */
export const selectTaken = prepare(
  (_, { userId, startAt, endAt, id, attendanceId }: Slots<Around>) => sql<TakenSpan>`
    select 'record' as taken_by, clock_in_at as start_at, clock_out_at as end_at
    from attendance
    where user_id = ${userId} and id is distinct from ${attendanceId}
      and clock_in_at between ${startAt}::timestamptz - ${sql.lit(LONGEST_CORRECTION_HOURS)} * interval '1 hour'
        and ${endAt}
      and coalesce(clock_out_at, ${DEADLINE}) > ${startAt}
    union all
    select 'pending correction', start_at, end_at
    from corrections
    where user_id = ${userId} and status = 'pending' and id is distinct from ${id}
      and start_at <= ${endAt} and end_at > ${startAt}
    order by start_at`,
);

export type Proposal = Pick<Correction, 'attendanceId' | 'siteId' | 'startAt' | 'endAt' | 'reason'>;

export const insertCorrection = prepareCommand(
  (db, correction: Slots<Proposal & { id: string; userId: string }>) =>
    db.insertInto('corrections').values(correction),
);
