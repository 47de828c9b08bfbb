import type { OvertimeRequest } from '@lanyard/core/api/overtime';
import type { Span } from '@lanyard/core/api/requests';
import { sayHours } from '@lanyard/core/rules/wording';
import { sql } from 'kysely';
import { one, prepare, type Slots } from '../../platform/database/prepare';
import type { KindEvidence } from '../requests/kind';
import { shiftNotes, shiftsOn, shiftsWithin } from '../requests/shifts';
import { defineWarning, note } from '../requests/warning';

/** People ask in round figures, so a gap of up to this long needs no look. */
const SLACK_MINUTES = 15;

const START = sql<string>`(date + start_time)::timestamptz`;
const END = sql<string>`(date + start_time + minutes * interval '1 minute')::timestamptz`;

const notClocked = defineWarning<{ minutes: number }>({
  label: 'Hours not clocked',
  topic: 'count',
  // Hours that are still to come cannot have been clocked, so only those that have passed are compared.
  // `offset 0` has the two bounds worked out once, and not again at each use.
  find: (now) => sql`
    select gap.minutes
    from overtime_requests,
      lateral (select ${START} as since, least(${END}, ${now}) as until offset 0) asked,
      lateral (
        select round(extract(epoch from
          until - since - coalesce(sum(least(end_at, until) - greatest(start_at, since)), '0')
        ) / 60)::int as minutes
        from (${shiftsWithin({ userId: sql`requests.user_id`, since: sql`since`, until: sql`until`, now })}) shift
        where end_is_known
      ) gap
    where overtime_requests.id = requests.id and since < until and gap.minutes > ${sql.lit(SLACK_MINUTES)}`,
  say: ({ minutes }) => ({
    text: `${sayHours(minutes)} of the time asked for are outside the hours clocked.`,
  }),
});

const selectAsked = prepare(
  (_, { id }: Slots<{ id: string }>) =>
    sql<Span>`select ${START} as start_at, ${END} as end_at from overtime_requests where id = ${id}`,
);

export const overtimeEvidence: KindEvidence<OvertimeRequest> = {
  warnings: [notClocked],

  async background(call, { id, userId, date }) {
    const asked = await one(selectAsked(call.db, { id }));
    const shifts = await shiftsOn(call, userId, date, asked.endAt);
    const notes = date > call.today ? [] : shiftNotes(shifts, date);
    if (Date.parse(asked.endAt) > Date.parse(call.now)) {
      notes.push(note('count', 'The hours asked for are not over yet.'));
    }
    const clocked = shifts.map(({ startAt, endAt, endIsKnown }) => ({ startAt, endAt, endIsKnown }));
    return { notes, hours: { asked, clocked } };
  },
};
