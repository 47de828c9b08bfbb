import { leaveRequest, type LeaveRequest } from '../../api/leave';
import type { Day } from '../calendar';
import { sayLeaveType } from '../leave';
import { stateChanged, type Refusal } from '../refusal';
import { checkPending } from '../statuses';
import { sayCount, sayRange } from '../wording';
import type { Kind } from './kind';

function checkCancel(leave: LeaveRequest, today: Day): Refusal | null {
  if (leave.status !== 'approved') return checkPending(leave);
  return today < leave.startDate ? null : stateChanged('This leave has started, so it cannot be cancelled');
}

export const leaveKind: Kind<LeaveRequest> = {
  schema: leaveRequest,
  name: 'Leave',
  plural: 'Leave',
  summary: ({ leaveTypeName, startDate, endDate, days }) => ({
    title: sayLeaveType(leaveTypeName),
    when: sayRange(startDate, endDate),
    figure: sayCount(days, 'day'),
  }),
  getNote: ({ reason }) => reason,
  facts: ({ startDate, endDate, days, reason }) => [
    { topic: 'date', label: 'Dates', value: sayRange(startDate, endDate) },
    { topic: 'count', label: 'Working days', value: sayCount(days, 'day') },
    { topic: 'note', label: 'Reason', value: reason },
  ],
  decider: 'manager',
  takeBack: { label: 'Cancel leave', to: 'cancelled', check: checkCancel },
};
