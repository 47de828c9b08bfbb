import type { Routes } from '@lanyard/core/api';
import type { Attendance, attendanceRoutes, Site } from '@lanyard/core/api/attendance';
import {
  ALREADY_CLOCKED_IN,
  HISTORY_DAYS,
  isOverdue,
  LONGEST_SHIFT_HOURS,
  NOT_CLOCKED_IN,
  NOT_MY_SITE,
} from '@lanyard/core/rules/attendance';
import { dayOf, shiftDay } from '@lanyard/core/rules/calendar';
import { checkGeofence, measure, metresBetween } from '@lanyard/core/rules/geofence';
import { enforce, found, Refused } from '@lanyard/core/rules/refusal';
import { instantAt } from '@lanyard/server/platform/call';
import { sliceToPage } from '@lanyard/server/platform/database/paging';
import { v7 as createId } from 'uuid';
import type { FakeHandlers, UserContext } from '../context';
import { getPage, toSortKey } from '../paging';

const MINUTE_MS = 60_000;
const MAX_SHIFT_MS = LONGEST_SHIFT_HOURS * 60 * MINUTE_MS;

function closeRecord({ company }: UserContext, record: Attendance, clockOutAtMs: number): void {
  record.status = 'closed';
  record.clockOutAt = instantAt(clockOutAtMs, company);
  record.minutes = Math.round((clockOutAtMs - Date.parse(record.clockInAt)) / MINUTE_MS);
}

/** Oldest first. Also auto-closes an overdue record, because the fake backend runs no background jobs. */
export function listOwnAttendance(context: UserContext): Attendance[] {
  const records = context.store.attendance.filter(({ userId }) => userId === context.user.id);
  const overdueRecord = records.find((record) => isOverdue(record, context.now));
  if (overdueRecord) {
    closeRecord(context, overdueRecord, Date.parse(overdueRecord.clockInAt) + MAX_SHIFT_MS);
    overdueRecord.autoClosed = true;
  }
  return records;
}

function findOpenRecord(context: UserContext): Attendance | undefined {
  return listOwnAttendance(context).find(({ status }) => status === 'open');
}

function loadSite({ store }: UserContext, siteId: string): Site {
  const site = store.sites.find(({ id }) => id === siteId);
  if (!site) throw new Refused(NOT_MY_SITE);
  return site;
}

export const attendanceHandlers: FakeHandlers<typeof attendanceRoutes & Pick<Routes, 'getAttendance'>> = {
  listMySites: ({ store }, { query }) => sliceToPage(store.sites, query),

  listAttendance(context, { query }) {
    const firstDay = shiftDay(context.today, -HISTORY_DAYS);
    const records = listOwnAttendance(context).filter(({ clockInAt }) => dayOf(clockInAt) >= firstDay);
    return getPage(records, query, ({ clockInAt, id }) => toSortKey(clockInAt, id));
  },

  getAttendance(context, { params }) {
    const record = found(listOwnAttendance(context).find(({ id }) => id === params.id));
    const geofence = loadSite(context, record.siteId);
    return { ...record, displayName: context.user.displayName, reviewedByName: null, geofence };
  },

  clockIn(context, { body: fix }) {
    const site = loadSite(context, fix.siteId);
    enforce(checkGeofence(fix, site));
    if (findOpenRecord(context)) throw new Refused(ALREADY_CLOCKED_IN);
    const record: Attendance = {
      id: createId(),
      userId: context.user.id,
      siteId: site.id,
      siteName: site.name,
      status: 'open',
      clockInAt: context.now,
      clockInLat: fix.lat,
      clockInLng: fix.lng,
      accuracyM: found(fix.accuracyM),
      distanceM: metresBetween(fix, site),
      clockOutAt: null,
      clockOutOffSite: null,
      minutes: null,
      autoClosed: false,
      mocked: fix.mocked,
      fromBrowser: context.fromBrowser,
      correctionId: null,
      pendingCorrectionId: null,
      originalClockOutAt: null,
      reviewedAt: null,
    };
    context.store.attendance.push(record);
    return record;
  },

  clockOut(context, { body: { lat = null, lng = null, mocked } }) {
    const record = findOpenRecord(context);
    if (!record) throw new Refused(NOT_CLOCKED_IN);
    closeRecord(context, record, context.nowMs);
    record.mocked ||= mocked;
    if (lat !== null && lng !== null) {
      record.clockOutOffSite = !measure(loadSite(context, record.siteId), { lat, lng }).inRange;
      record.fromBrowser ||= context.fromBrowser;
    }
    return record;
  },
};
