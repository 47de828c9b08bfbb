import type { LeaveAsked, LeaveRequest } from '@lanyard/core/api/leave';
import { checkLeave, countDays, leaveDaysOf } from '@lanyard/core/rules/leave';
import { enforce } from '@lanyard/core/rules/refusal';
import type { StaffCall } from '../../platform/call';
import { lockPerson } from '../../platform/database/locks';
import { one } from '../../platform/database/prepare';
import { fileRequest } from '../requests/actions';
import { insertLeave, selectLeaveState } from './queries';

export async function requestLeave(call: StaffCall, asked: LeaveAsked): Promise<LeaveRequest> {
  const { db, user } = call;
  await lockPerson(db, user.id);
  const state = await one(selectLeaveState(db, { ...asked, userId: user.id }));
  enforce(checkLeave(asked, state));

  const leaveDays = leaveDaysOf(asked, state.holidays);
  return fileRequest(call, { targetType: 'leave' }, (id) =>
    insertLeave(db, {
      ...asked,
      id,
      userId: user.id,
      days: countDays(leaveDays),
      dates: leaveDays.map(({ date }) => date),
      parts: leaveDays.map(({ days }) => days),
    }),
  );
}
