import type { attendanceRoutes } from '@lanyard/core/api/attendance';
import { sliceToPage } from '../../platform/database/paging';
import type { Handlers } from '../../platform/http/handlers';
import { clockIn, clockOut, historyOf } from './actions';
import { selectMySites } from './queries';

export const attendanceHandlers: Handlers<typeof attendanceRoutes> = {
  listMySites: async ({ db, user }, { query }) =>
    sliceToPage(await selectMySites(db, { userId: user.id }), query),
  listAttendance: (call, { query }) => historyOf(call, call.user.id, query),
  clockIn: (call, { body: { siteId, ...fix } }) => clockIn(call, siteId, fix),
  clockOut: (call, { body }) => clockOut(call, body),
};
