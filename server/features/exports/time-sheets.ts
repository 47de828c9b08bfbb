import type { Period } from '@lanyard/core/rules/exports';
import { sql } from 'kysely';
import {
  DECISION_COLUMNS,
  edgesOf,
  hoursCell,
  timeCell,
  totalHoursCell,
  type Sheet,
  type Sql,
} from './sheet';

interface Span {
  start: Sql;
  end: Sql;
}

function minutesInside(period: Span, { start, end }: Span): Sql {
  return sql`(date_part('epoch', least(${end}, ${period.end}) - greatest(${start}, ${period.start})) / 60)::integer`;
}

export function attendanceSheet(period: Period): Sheet {
  const edges = edgesOf(period);
  // Whole minutes, as the times are shown, so that the two parts of a split record add up exactly.
  const shift = {
    start: sql`date_trunc('minute', clock_in_at)`,
    end: sql`date_trunc('minute', clock_out_at)`,
  };
  const settled = sql`case when is_unreviewed then 0 else minutes end`;
  const unreviewed = sql`case when is_unreviewed then minutes else 0 end`;
  return {
    // No record is longer than 24 hours, which lets the index on the clock-in find those that reach in.
    // "offset 0" has the minutes worked out once a row, and not again for each column that uses them.
    source: sql`users person
      join (
        select *, (auto_closed or mocked) and reviewed_at is null as is_unreviewed,
          case when clock_out_at is null then 0 else ${minutesInside(edges, shift)} end as minutes
        from attendance
        where clock_in_at >= ${edges.start} - interval '24 hours' and clock_in_at < ${edges.end}
          and (clock_in_at >= ${edges.start} or ${shift.end} > ${edges.start})
        offset 0
      ) record on record.user_id = person.id
      join sites on sites.id = record.site_id`,
    recordId: sql`record.id`,
    order: sql`clock_in_at`,
    columns: {
      Site: sql`sites.name`,
      'Clock in': timeCell(sql`clock_in_at`),
      'Clock out': timeCell(sql`clock_out_at`),
      Minutes: settled,
      Hours: hoursCell(settled),
      'Unreviewed minutes': unreviewed,
      'Unreviewed hours': hoursCell(unreviewed),
      Verification: sql`case
        when correction_id is not null then 'not GPS-verified'
        when mocked then 'simulated location'
        when from_browser then 'browser location'
        else 'GPS'
      end`,
      Notes: sql`concat_ws(', ',
        case when clock_out_at is null then 'still open' end,
        case when auto_closed then 'auto-closed' end,
        case when correction_id is not null then 'corrected' end,
        case when clock_out_off_site then 'clocked out off site' end
      )`,
      'Decision date': sql`reviewed_at::date`,
      'Total hours': totalHoursCell(settled),
      'Total unreviewed hours': totalHoursCell(unreviewed),
    },
  };
}

export function overtimeSheet({ from, to }: Period): Sheet {
  // Overtime is asked for by the wall clock, so it is split by the wall clock too.
  const edges = { start: sql`${from}::date::timestamp`, end: sql`(${to}::date + 1)::timestamp` };
  const start = sql`(overtime.date + overtime.start_time)`;
  const end = sql`(${start} + overtime.minutes * interval '1 minute')`;
  const minutes = minutesInside(edges, { start, end });
  return {
    source: sql`overtime_requests overtime
      join requests on requests.id = overtime.id
      join users person on person.id = overtime.user_id
      left join sites on sites.id = overtime.site_id
      where overtime.status = 'approved'
        and overtime.date between ${from}::date - 1 and ${to}::date and ${end} > ${edges.start}`,
    recordId: sql`requests.id`,
    order: sql`overtime.date`,
    columns: {
      Site: sql`sites.name`,
      Start: timeCell(start),
      End: timeCell(end),
      Minutes: minutes,
      Hours: hoursCell(minutes),
      ...DECISION_COLUMNS,
      'Total hours': totalHoursCell(minutes),
    },
  };
}

export function leaveSheet({ from, to }: Period): Sheet {
  return {
    source: sql`(
        select request_id, min(date) as first_day, max(date) as last_day, sum(days) as days
        from leave_days
        where date between ${from}::date and ${to}::date
        group by request_id
      ) part
      join requests on requests.id = part.request_id
      join leave_requests on leave_requests.id = part.request_id
      join leave_types on leave_types.id = leave_requests.leave_type_id
      join users person on person.id = requests.user_id
      where requests.status = 'approved'`,
    recordId: sql`requests.id`,
    order: sql`part.first_day`,
    columns: {
      'Leave type': sql`leave_types.name`,
      Paid: sql`case when leave_types.paid then 'yes' else 'no' end`,
      From: sql`part.first_day`,
      To: sql`part.last_day`,
      Days: sql`part.days`,
      ...DECISION_COLUMNS,
    },
  };
}
