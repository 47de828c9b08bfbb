import type { leaveRoutes } from '@lanyard/core/api/leave';
import { onePage } from '@lanyard/core/api/paging';
import { yearOf } from '@lanyard/core/rules/calendar';
import { sliceToPage } from '../../platform/database/paging';
import type { Handlers } from '../../platform/http/handlers';
import { takeBack } from '../requests/actions';
import { myRequests } from '../requests/mine';
import { requestLeave } from './actions';
import { selectBalances, selectHolidays } from './queries';

export const leaveHandlers: Handlers<typeof leaveRoutes> = {
  listLeaveBalances: async ({ db, user, today }, { query }) =>
    sliceToPage(await selectBalances(db, { userId: user.id, year: query.year ?? yearOf(today) }), query),
  listLeaveRequests: (call, { query }) => myRequests(call, { ...query, targetType: 'leave' }),
  requestLeave: (call, { body }) => requestLeave(call, body),
  callOffLeave: (call, { params }) => takeBack(call, { targetType: 'leave', ...params }),
  listHolidays: ({ db, today }, { query: { year = yearOf(today) } }) =>
    selectHolidays(db, { year }).then(onePage),
};
