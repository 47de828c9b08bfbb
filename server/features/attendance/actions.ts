import type { Attendance } from '@lanyard/core/api/attendance';
import type { AttendanceDetail } from '@lanyard/core/api/corrections';
import type { fix, optionalFix } from '@lanyard/core/api/fields';
import type { Page, PageQuery } from '@lanyard/core/api/paging';
import {
  ALREADY_CLOCKED_IN,
  HISTORY_DAYS,
  isOverdue,
  NOT_CLOCKED_IN,
  NOT_MY_SITE,
} from '@lanyard/core/rules/attendance';
import { shiftDay } from '@lanyard/core/rules/calendar';
import { checkGeofence, measure, metresBetween } from '@lanyard/core/rules/geofence';
import { enforce, found, NOT_FOUND, Refused } from '@lanyard/core/rules/refusal';
import { v7 as newId } from 'uuid';
import type { z } from 'zod';
import type { Call, StaffCall } from '../../platform/call';
import { newestFirst, toPage } from '../../platform/database/paging';
import { closeOverdue } from './jobs';
import { insertOpen, markOffSite, selectHistory, selectMySites, selectRecord, updateClosed } from './queries';

export async function clockIn(
  { db, user, now, fromBrowser }: StaffCall,
  siteId: string,
  at: z.output<typeof fix>,
): Promise<Attendance> {
  const [site] = await selectMySites(db, { userId: user.id, siteId });
  if (!site) throw new Refused(NOT_MY_SITE);
  enforce(checkGeofence(at, site));

  const opening = {
    id: newId(),
    userId: user.id,
    siteId,
    clockInAt: now,
    clockInLat: at.lat,
    clockInLng: at.lng,
    accuracyM: found(at.accuracyM),
    distanceM: metresBetween(at, site),
    mocked: at.mocked,
    fromBrowser,
  };
  const [record] = await insertOpen(db, opening);
  if (record) return record;

  // The record in the way may be a forgotten one that the job has yet to reach.
  await closeOverdue(db, { now, userId: user.id });
  const [afterClosing] = await insertOpen(db, opening);
  if (!afterClosing) throw new Refused(ALREADY_CLOCKED_IN);
  return afterClosing;
}

/** Most people clock out on site, so that is written first and takes one statement. */
export async function clockOut(
  { db, user, now, fromBrowser }: StaffCall,
  { lat = null, lng = null, mocked }: z.output<typeof optionalFix>,
): Promise<Attendance> {
  const at = lat === null || lng === null ? null : { lat, lng };
  const [closed] = await updateClosed(db, {
    userId: user.id,
    now,
    clockOutOffSite: at ? false : null,
    mocked,
    fromBrowser: fromBrowser && at !== null,
  });
  if (!closed) throw new Refused(NOT_CLOCKED_IN);

  const { geofence, ...record } = closed;
  if (!at || measure(geofence, at).inRange) return record;
  await markOffSite(db, { id: record.id });
  return { ...record, clockOutOffSite: true };
}

export async function historyOf(call: Call, userId: string, page: PageQuery): Promise<Page<Attendance>> {
  const { db, now, today } = call;
  const records = await selectHistory(db, {
    userId,
    since: shiftDay(today, -HISTORY_DAYS),
    ...newestFirst(page),
  });
  if (!records.some((record) => isOverdue(record, now)))
    return toPage(records, page, ({ clockInAt, id }) => [clockInAt, id]);

  await closeOverdue(db, { now, userId });
  return historyOf(call, userId, page);
}

/** A record that the caller may see, and what they are to it. */
export async function loadRecord(
  call: StaffCall,
  id: string,
): Promise<{ record: AttendanceDetail; isOwner: boolean; isManager: boolean }> {
  const { db, user, now, today } = call;
  const [row] = await selectRecord(db, { id, today });
  const { managerId, reviewedBy, ...record } = found(row);
  if (![record.userId, managerId, reviewedBy].includes(user.id)) throw new Refused(NOT_FOUND);
  if (!isOverdue(record, now))
    return { record, isOwner: record.userId === user.id, isManager: managerId === user.id };

  await closeOverdue(db, { now, userId: record.userId });
  return loadRecord(call, id);
}
