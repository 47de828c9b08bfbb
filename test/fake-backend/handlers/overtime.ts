import type { OvertimeRequest, overtimeRoutes } from '@lanyard/core/api/overtime';
import { monthStart } from '@lanyard/core/rules/calendar';
import { checkOvertime, overtimeMinutes, UNKNOWN_SITE } from '@lanyard/core/rules/overtime';
import { enforce, Refused } from '@lanyard/core/rules/refusal';
import type { Status } from '@lanyard/core/rules/statuses';
import type { FakeHandlers, UserContext } from '../context';
import {
  COUNTED_STATUSES,
  createRequestBase,
  getOwnRequestPage,
  listOwnRequests,
  submitRequest,
} from '../requests';

function sumMinutesThisMonth(context: UserContext, status: Status): number {
  return listOwnRequests(context, 'overtime', [status])
    .filter(({ date }) => monthStart(date) === monthStart(context.today))
    .reduce((total, { minutes }) => total + minutes, 0);
}

export const overtimeHandlers: FakeHandlers<typeof overtimeRoutes> = {
  listOvertime: (context, { query }) => getOwnRequestPage(context, 'overtime', query),

  getOvertimeTotals: (context) => ({
    approvedMinutes: sumMinutesThisMonth(context, 'approved'),
    pendingMinutes: sumMinutesThisMonth(context, 'pending'),
  }),

  requestOvertime(context, { body }) {
    const site = context.store.sites.find(({ id }) => id === body.siteId);
    if (body.siteId && !site) throw new Refused(UNKNOWN_SITE);
    enforce(checkOvertime(body, listOwnRequests(context, 'overtime', COUNTED_STATUSES)));
    const minutes = overtimeMinutes(body);
    return submitRequest<OvertimeRequest>(context, {
      ...createRequestBase(context),
      ...body,
      targetType: 'overtime',
      siteName: site?.name ?? null,
      minutes,
      hours: Number((minutes / 60).toFixed(2)),
    });
  },
};
