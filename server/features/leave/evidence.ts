import type { LeaveRequest } from '@lanyard/core/api/leave';
import { sayCount, sayRange } from '@lanyard/core/rules/wording';
import { sql } from 'kysely';
import { prepare, type Slots } from '../../platform/database/prepare';
import type { KindEvidence } from '../requests/kind';
import { defineWarning, maySee, note, otherRequest, type OtherRequest } from '../requests/warning';

const othersOff = defineWarning<OtherRequest & Pick<LeaveRequest, 'startDate' | 'endDate' | 'halfDay'>>({
  label: 'Others off',
  topic: 'person',
  // The ranges find the candidates by index. Two that share only a weekend or a holiday do not clash.
  find: (now) => sql`
    select theirs.start_date, theirs.end_date, theirs.half_day, ${otherRequest(now)}
    from leave_requests this
    join users colleague on colleague.id <> this.user_id
      and colleague.manager_id = (select manager_id from users where users.id = requests.user_id)
    join leave_requests theirs on theirs.user_id = colleague.id
      and theirs.end_date >= this.start_date and theirs.start_date <= this.end_date
    join requests other on other.id = theirs.id
    where this.id = requests.id and theirs.status in ('pending', 'approved')
      and array(select date from leave_days where request_id = this.id)
        && array(select date from leave_days where request_id = theirs.id)`,
  say(other, call) {
    if (!maySee(call, other)) return { text: 'Someone else in the team has asked for some of these days.' };
    const { id, ownerName, status, startDate, endDate, halfDay } = other;
    const isOff = status === 'approved' ? 'is off' : 'has also asked to be off';
    return {
      text: `${ownerName} ${isOff} ${halfDay ? 'for half of' : 'on'} ${sayRange(startDate, endDate)}.`,
      opens: { targetType: 'leave', id },
    };
  },
  otherwise: 'Nobody else in the team is off then.',
});

interface Afterwards {
  year: number;
  entitledDays: number;
  leftDays: number;
  otherPendingDays: number;
}

/** One row for each year that the request is charged to. */
const selectAfterwards = prepare(
  (
    _,
    { id, userId, leaveTypeId }: Slots<Pick<LeaveRequest, 'id' | 'userId' | 'leaveTypeId'>>,
  ) => sql<Afterwards>`
    select asked.year, entitled_days,
      entitled_days - used_days - asked.days as left_days, pending_days - asked.days as other_pending_days
    from (
      select extract(year from date)::int as year, sum(days) as days
      from leave_days where request_id = ${id} group by 1
    ) asked, leave_balance(${userId}, ${leaveTypeId}, asked.year)
    order by asked.year`,
);

function sayAfterwards({ year, entitledDays, leftDays, otherPendingDays }: Afterwards): string {
  const others = otherPendingDays > 0 ? `, with another ${sayCount(otherPendingDays, 'day')} pending` : '';
  return `Approving this leaves ${leftDays} of their ${sayCount(entitledDays, 'day')} for ${year}${others}.`;
}

export const leaveEvidence: KindEvidence<LeaveRequest> = {
  warnings: [othersOff],

  async background({ db }, { id, userId, leaveTypeId }) {
    const years = await selectAfterwards(db, { id, userId, leaveTypeId });
    return { notes: years.map((year) => note('count', sayAfterwards(year))) };
  },
};
