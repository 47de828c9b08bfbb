import type { LeaveBalance, LeaveRequest, leaveRoutes } from '@lanyard/core/api/leave';
import { onePage } from '@lanyard/core/api/paging';
import { yearOf } from '@lanyard/core/rules/calendar';
import { checkLeave, countDays, leaveDaysOf } from '@lanyard/core/rules/leave';
import { enforce, found } from '@lanyard/core/rules/refusal';
import type { Status } from '@lanyard/core/rules/statuses';
import { sliceToPage } from '@lanyard/server/platform/database/paging';
import type { FakeHandlers, UserContext } from '../context';
import {
  COUNTED_STATUSES,
  createRequestBase,
  getOwnRequestPage,
  listOwnRequests,
  loadRequest,
  submitRequest,
  withdrawRequest,
} from '../requests';

const NO_HOLIDAYS = [] as const;

function countOwnLeaveDays(context: UserContext, leaveTypeId: string, year: number, status: Status): number {
  const leaveDays = listOwnRequests(context, 'leave', [status])
    .filter((request) => request.leaveTypeId === leaveTypeId)
    .flatMap((request) => leaveDaysOf(request, NO_HOLIDAYS));
  return countDays(leaveDays, year);
}

/** Annual leave is first. */
export function listOwnBalances(context: UserContext, year = yearOf(context.today)): LeaveBalance[] {
  return context.store.leaveTypes.map((leaveType) => ({
    ...leaveType,
    userId: context.user.id,
    year,
    carriedInDays: 0,
    carriedOutDays: 0,
    entitledDays: leaveType.grantedDays ?? 0,
    usedDays: countOwnLeaveDays(context, leaveType.leaveTypeId, year, 'approved'),
    pendingDays: countOwnLeaveDays(context, leaveType.leaveTypeId, year, 'pending'),
  }));
}

export const leaveHandlers: FakeHandlers<typeof leaveRoutes> = {
  listLeaveBalances: (context, { query }) => sliceToPage(listOwnBalances(context, query.year), query),
  listLeaveRequests: (context, { query }) => getOwnRequestPage(context, 'leave', query),
  listHolidays: () => onePage([]),
  callOffLeave: (context, { params }) => withdrawRequest(context, loadRequest(context, 'leave', params.id)),

  requestLeave(context, { body }) {
    const years = new Set([yearOf(body.startDate), yearOf(body.endDate)]);
    const balances = [...years]
      .flatMap((year) => listOwnBalances(context, year))
      .filter(({ leaveTypeId }) => leaveTypeId === body.leaveTypeId);
    const booked = listOwnRequests(context, 'leave', COUNTED_STATUSES);
    enforce(checkLeave(body, { balances, booked, holidays: NO_HOLIDAYS }));
    return submitRequest<LeaveRequest>(context, {
      ...createRequestBase(context),
      ...body,
      targetType: 'leave',
      leaveTypeName: found(balances[0]).name,
      days: countDays(leaveDaysOf(body, NO_HOLIDAYS)),
    });
  },
};
