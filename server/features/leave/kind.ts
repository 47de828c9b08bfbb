import type { StoredKind } from '../requests/kind';
import { leaveEvidence } from './evidence';

export const storedLeave: StoredKind<'leave'> = {
  ownFields: (db, id) =>
    db
      .selectFrom('leaveRequests')
      .innerJoin('leaveTypes', 'leaveTypes.id', 'leaveTypeId')
      .select(['leaveTypeId', 'name as leaveTypeName', 'startDate', 'endDate', 'halfDay', 'days', 'reason'])
      .where('leaveRequests.id', '=', id),
  evidence: leaveEvidence,
};
