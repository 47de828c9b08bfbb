import type { overtimeRoutes } from '@lanyard/core/api/overtime';
import { monthStart } from '@lanyard/core/rules/calendar';
import { one } from '../../platform/database/prepare';
import type { Handlers } from '../../platform/http/handlers';
import { myRequests } from '../requests/mine';
import { requestOvertime } from './actions';
import { sumMonth } from './queries';

export const overtimeHandlers: Handlers<typeof overtimeRoutes> = {
  listOvertime: (call, { query }) => myRequests(call, { ...query, targetType: 'overtime' }),
  getOvertimeTotals: ({ db, user, today }) =>
    one(sumMonth(db, { userId: user.id, first: monthStart(today) })),
  requestOvertime: (call, { body }) => requestOvertime(call, body),
};
