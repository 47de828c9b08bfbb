import type { OvertimeAsked, OvertimeRequest } from '@lanyard/core/api/overtime';
import { checkOvertime, overtimeMinutes, UNKNOWN_SITE } from '@lanyard/core/rules/overtime';
import { enforce } from '@lanyard/core/rules/refusal';
import type { StaffCall } from '../../platform/call';
import { lockPerson } from '../../platform/database/locks';
import { one } from '../../platform/database/prepare';
import { fileRequest } from '../requests/actions';
import { insertOvertime, selectOvertimeState } from './queries';

export async function requestOvertime(call: StaffCall, asked: OvertimeAsked): Promise<OvertimeRequest> {
  const userId = call.user.id;
  const { date, startTime, siteId, reason } = asked;
  await lockPerson(call.db, userId);
  const { siteExists, booked } = await one(selectOvertimeState(call.db, { userId, date, siteId }));
  enforce(siteId && !siteExists ? UNKNOWN_SITE : checkOvertime(asked, booked));

  return fileRequest(call, { targetType: 'overtime' }, (id) =>
    insertOvertime(call.db, { id, userId, siteId, date, startTime, minutes: overtimeMinutes(asked), reason }),
  );
}
