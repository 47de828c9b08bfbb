import type { Finding } from '@lanyard/core/api/requests';
import { LONGEST_SHIFT_HOURS } from '@lanyard/core/rules/attendance';
import { dayOf, timeOf, type Day, type Instant } from '@lanyard/core/rules/calendar';
import { sayDay } from '@lanyard/core/rules/wording';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Call } from '../../platform/call';
import { prepare, type Slots } from '../../platform/database/prepare';
import { note } from './warning';

// Attendance, as the evidence on a claim or on overtime reads it.

export interface Shift {
  siteName: string;
  startAt: Instant;
  endAt: Instant;
  isOpen: boolean;
  /** False when nobody clocked out, and nobody has vouched for the end since. */
  endIsKnown: boolean;
  isCorrected: boolean;
  mocked: boolean;
  fromBrowser: boolean;
}

type Window = Record<'userId' | 'since' | 'until' | 'now', Expression<string>>;

const CUT_OFF = sql`clock_in_at + interval ${sql.lit(`${LONGEST_SHIFT_HOURS} hours`)}`;

/** The person's records that reach into the window. An open one runs until now. */
export function shiftsWithin({ userId, since, until, now }: Window): RawBuilder<Shift> {
  const end = sql`coalesce(clock_out_at, least(${now}, ${CUT_OFF}))`;
  return sql`
    select (select name from sites where sites.id = attendance.site_id) as site_name,
      clock_in_at as start_at, ${end} as end_at, clock_out_at is null as is_open,
      case when clock_out_at is null then ${now} < ${CUT_OFF}
        else not auto_closed or correction_id is not null or reviewed_at is not null end as end_is_known,
      correction_id is not null as is_corrected, mocked, from_browser
    from attendance
    where attendance.user_id = ${userId}
      and clock_in_at > ${since} - interval '1 day' and clock_in_at < ${until} and ${end} > ${since}`;
}

const selectShifts = prepare(
  (
    _,
    { userId, day, now, until }: Slots<{ userId: string; day: Day; now: Instant; until: Instant | null }>,
  ) =>
    sql<Shift>`${shiftsWithin({
      userId,
      since: sql`${day}::date::timestamptz`,
      until: sql`greatest((${day}::date + 1)::timestamptz, ${until})`,
      now: sql`${now}::timestamptz`,
    })} order by clock_in_at`,
);

/** Every record that touches the day, and with `until` those of the night that follows it. */
export function shiftsOn(
  { db, now }: Call,
  userId: string,
  day: Day,
  until: Instant | null = null,
): Promise<Shift[]> {
  return selectShifts(db, { userId, day, now, until });
}

function sayEnd({ startAt, endAt, isOpen, endIsKnown }: Shift): string {
  if (!endIsKnown) return ', and never clocked out';
  if (isOpen) return ', and has not clocked out yet';
  return ` to ${timeOf(endAt)}${dayOf(endAt) === dayOf(startAt) ? '' : ' next day'}`;
}

function sayDoubt({ mocked, isCorrected, fromBrowser }: Shift): string {
  if (mocked) return ' The location was simulated.';
  if (isCorrected) return ' This was corrected, and is not GPS-verified.';
  return fromBrowser ? ' The position came from a browser.' : '';
}

export function shiftNotes(shifts: Shift[], day: Day): Finding[] {
  if (shifts.length === 0) return [note('time', `Not clocked in anywhere on ${sayDay(day)}.`)];
  return shifts.map((shift) => {
    const start = `${sayDay(dayOf(shift.startAt))} from ${timeOf(shift.startAt)}`;
    return note('time', `Clocked in at ${shift.siteName} on ${start}${sayEnd(shift)}.${sayDoubt(shift)}`);
  });
}
