import type { Attendance } from '@lanyard/core/api/attendance';
import type { fix, optionalFix } from '@lanyard/core/api/fields';
import type { Page, PageQuery } from '@lanyard/core/api/paging';
import { ALREADY_CLOCKED_IN, HISTORY_DAYS, isOverdue, NOT_CLOCKED_IN } from '@lanyard/core/rules/attendance';
import { dayOf, shiftDay } from '@lanyard/core/rules/calendar';
import { checkGeofence, measure, metresBetween } from '@lanyard/core/rules/geofence';
import { enforce, found, refuse, Refused } from '@lanyard/core/rules/refusal';
import { v7 as newId } from 'uuid';
import type { z } from 'zod';
import type { StaffCall } from '../../platform/call';
import { newestFirst, toPage } from '../../platform/database/paging';
import { one } from '../../platform/database/prepare';
import {
  closeOverdue,
  insertOpen,
  selectHistory,
  selectMySites,
  selectOpenSite,
  updateClosed,
} from './queries';

const NOT_MY_SITE = refuse('not_found', 'This site is closed, or you are not assigned to it');

export async function clockIn(
  { db, user, now, fromBrowser }: StaffCall,
  siteId: string,
  at: z.output<typeof fix>,
): Promise<Attendance> {
  const [site] = await selectMySites(db, { userId: user.id, siteId });
  if (!site) throw new Refused(NOT_MY_SITE);
  enforce(checkGeofence(at, site));

  await closeOverdue(db, { now, userId: user.id });
  const [record] = await insertOpen(db, {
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
  });
  if (!record) throw new Refused(ALREADY_CLOCKED_IN);
  return record;
}

export async function clockOut(
  { db, user, now }: StaffCall,
  { lat = null, lng = null, mocked }: z.output<typeof optionalFix>,
): Promise<Attendance> {
  await closeOverdue(db, { now, userId: user.id });
  const [open] = await selectOpenSite(db, { userId: user.id });
  if (!open) throw new Refused(NOT_CLOCKED_IN);

  const offSite = lat === null || lng === null ? null : !measure(open, { lat, lng }).inRange;
  return one(updateClosed(db, { id: open.id, now, offSite, mocked }));
}

export async function myHistory(call: StaffCall, page: PageQuery): Promise<Page<Attendance>> {
  const { db, user, now, today } = call;
  const records = await selectHistory(db, {
    userId: user.id,
    since: shiftDay(today, -HISTORY_DAYS),
    ...newestFirst(page),
  });
  if (!records.some((record) => isOverdue(record, now)))
    return toPage(records, page, ({ clockInAt, id }) => [clockInAt, id]);

  await closeOverdue(db, { now, userId: user.id });
  return myHistory(call, page);
}

export async function myAttendanceToday(call: StaffCall): Promise<Attendance | null> {
  const [last] = (await myHistory(call, { limit: 1 })).items;
  return last && dayOf(last.clockOutAt ?? call.now) === call.today ? last : null;
}
