import { onePage } from '@lanyard/core/api/paging';
import type { teamRoutes } from '@lanyard/core/api/team';
import type { Handlers } from '../../platform/http/handlers';
import { absencesOn, teamCalendar } from './calendar';
import { memberHistory, teamToday } from './members';
import { acceptRecord, recordsToReview } from './review';

export const teamHandlers: Handlers<typeof teamRoutes> = {
  listTeam: (call, { query }) => teamToday(call, query),
  getTeamCalendar: async (call, { query }) => onePage(await teamCalendar(call, query.date)),
  listTeamLeave: (call, { query }) => absencesOn(call, query),
  listMemberAttendance: (call, { params, query }) => memberHistory(call, params.id, query),
  listRecordsToReview: (call, { query }) => recordsToReview(call, query),
  acceptAttendance: (call, { params }) => acceptRecord(call, params.id),
};
