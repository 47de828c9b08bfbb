import { realEnd } from '../../server/attendance-steps';
import { ON_SITE } from '../../server/steps';
import {
  ALL_STAFF,
  buildIdInput,
  CHANGED,
  defineCase,
  defineRecordCases,
  FORBIDDEN,
  NOT_FOUND,
  OK,
  OWNER_ONLY,
} from '../access-case';
import { TODAY } from '../scenario';

const APPROVERS = { managers: OK, formerManager: OK, others: FORBIDDEN };
const CURRENT_MANAGER = { managers: OK, formerManager: NOT_FOUND, others: FORBIDDEN };

export const attendanceCases = {
  listMySites: defineCase(ALL_STAFF),
  listAttendance: defineCase(ALL_STAFF),
  // Only `owner` has an open record.
  clockIn: defineCase({ owner: CHANGED, others: OK }, ({ siteId }) => ({ body: { ...ON_SITE, siteId } })),
  clockOut: defineCase({ owner: OK, others: CHANGED }, () => ({ body: ON_SITE })),
  getAttendance: defineRecordCases(buildIdInput, [
    [['openAttendance', 'autoClosedAttendance'], { owner: OK, managers: OK, others: NOT_FOUND }],
    [['reviewedAttendance'], { owner: OK, managers: OK, formerManager: OK, others: NOT_FOUND }],
  ]),
  proposeRealEnd: defineCase(OWNER_ONLY, ({ records }) =>
    realEnd(records.autoClosedAttendance, '2027-01-28', '17:00'),
  ),
  proposeMissedDay: defineCase(ALL_STAFF, ({ siteId }) => ({
    body: { siteId, date: '2027-01-20', startTime: '08:00', endTime: '17:00', reason: 'No signal' },
  })),

  listTeam: defineCase(APPROVERS),
  getTeamCalendar: defineCase(APPROVERS, () => ({ query: { date: TODAY } })),
  listTeamLeave: defineCase(APPROVERS, ({ records }) => ({
    query: { date: records.approvedLeave.startDate },
  })),
  listRecordsToReview: defineCase(APPROVERS),
  listMemberAttendance: defineCase(CURRENT_MANAGER, ({ users }) => buildIdInput(users.owner)),
  acceptAttendance: defineCase(CURRENT_MANAGER, ({ records }) => buildIdInput(records.autoClosedAttendance)),
};
