import type { Correction } from '@lanyard/core/api/corrections';
import { dayOf, type Day } from '@lanyard/core/rules/calendar';
import { sayDay } from '@lanyard/core/rules/wording';
import { sql } from 'kysely';
import type { KindEvidence } from '../requests/kind';
import { shiftNotes, shiftsOn } from '../requests/shifts';
import { defineWarning } from '../requests/warning';

const wasMocked = defineWarning<{ mocked: true }>({
  label: 'Simulated location',
  topic: 'place',
  find: () => sql`
    select mocked from corrections join attendance on attendance.id = attendance_id
    where corrections.id = requests.id and mocked`,
  say: () => ({ text: 'This record’s location was simulated. Approving the correction accepts that too.' }),
});

const wasOnLeave = defineWarning<{ date: Day }>({
  label: 'On leave that day',
  topic: 'date',
  find: () => sql`
    select leave_days.date from corrections
    join leave_requests leave on leave.user_id = corrections.user_id and leave.end_date >= start_at::date
    join leave_days on request_id = leave.id and leave_days.date = start_at::date
    where corrections.id = requests.id and leave.status = 'approved' and not half_day`,
  say: ({ date }) => ({ text: `They have approved leave on ${sayDay(date)}.` }),
});

export const correctionEvidence: KindEvidence<Correction> = {
  warnings: [wasMocked, wasOnLeave],

  async background(call, { userId, startAt }) {
    const day = dayOf(startAt);
    return { notes: shiftNotes(await shiftsOn(call, userId, day), day) };
  },
};
