import type { Correction, MissedDay, RealEnd } from '@lanyard/core/api/corrections';
import { NOT_MY_SITE } from '@lanyard/core/rules/attendance';
import {
  checkCorrectable,
  checkMissedDate,
  checkOverlap,
  checkSpan,
  endDateOf,
  startAfter,
} from '@lanyard/core/rules/corrections';
import { enforce, NOT_FOUND, Refused } from '@lanyard/core/rules/refusal';
import type { StaffCall } from '../../platform/call';
import { lockPerson } from '../../platform/database/locks';
import { loadRecord } from '../attendance/actions';
import { selectMySites } from '../attendance/queries';
import { fileRequest } from '../requests/actions';
import { insertCorrection, instantOf, selectTaken, type Proposal } from './queries';

export async function proposeRealEnd(
  call: StaffCall,
  attendanceId: string,
  { date, endTime, reason }: RealEnd,
): Promise<Correction> {
  await lockPerson(call.db, call.user.id);
  const { record, isOwner } = await loadRecord(call, attendanceId);
  enforce(isOwner ? checkCorrectable(record) : NOT_FOUND);

  const endAt = await instantOf(call.db, date, endTime);
  return propose(call, { attendanceId, siteId: record.siteId, startAt: record.clockInAt, endAt, reason });
}

export async function proposeMissedDay(call: StaffCall, missed: MissedDay): Promise<Correction> {
  const { db, user, today } = call;
  const { siteId, date, startTime, endTime, reason } = missed;
  enforce(checkMissedDate(date, today));
  const [site] = await selectMySites(db, { userId: user.id, siteId });
  if (!site) throw new Refused(NOT_MY_SITE);

  await lockPerson(db, user.id);
  const startAt = await instantOf(db, date, startTime);
  const endAt = await instantOf(db, endDateOf(missed), endTime);
  return propose(call, { attendanceId: null, siteId, startAt, endAt, reason });
}

async function propose(call: StaffCall, { siteId, reason, ...asked }: Proposal): Promise<Correction> {
  const userId = call.user.id;
  const taken = await selectTaken(call.db, { ...asked, userId, id: null });
  const span = asked.attendanceId ? asked : { ...asked, startAt: startAfter(taken, asked.startAt) };
  enforce(checkSpan(span, call.now) ?? checkOverlap(span, taken));

  return fileRequest(call, { targetType: 'correction' }, (id) =>
    insertCorrection(call.db, { ...span, id, userId, siteId, reason }),
  );
}
