import { z } from 'zod';
import { attendance, site } from './attendance';
import { byId, clockTime, day, flag, id, instant, requiredText } from './fields';
import { requestBase } from './request-base';
import { defineRoutes, STAFF } from './route';

export const correction = requestBase.extend({
  targetType: z.literal('correction'),
  /** The auto-closed record whose real end this proposes, or null for a missed day. */
  attendanceId: id.nullable(),
  siteId: id,
  siteName: z.string(),
  startAt: instant,
  endAt: instant,
  reason: z.string(),
  /** Where the server ended that record. */
  autoClosedAt: instant.nullable(),
});
export type Correction = z.output<typeof correction>;

export const attendanceDetail = attendance.extend({
  displayName: z.string(),
  reviewedByName: z.string().nullable(),
  geofence: site.pick({ lat: true, lng: true, radiusM: true }),
});
export type AttendanceDetail = z.output<typeof attendanceDetail>;

const reason = requiredText(500, 'Say what happened');

/** Dates and times are the company's. This date is the one on which the work ended. */
export const realEndForm = z.object({ date: day, endTime: clockTime, reason });
export type RealEnd = z.output<typeof realEndForm>;

export const missedDayForm = z.object({
  siteId: id,
  date: day,
  startTime: clockTime,
  endTime: clockTime,
  endsNextDay: flag.default(false),
  reason,
});
export type MissedDay = z.output<typeof missedDayForm>;

export const correctionRoutes = defineRoutes({
  getAttendance: {
    method: 'GET',
    path: '/attendance/:id',
    summary: 'One record, for its owner, their manager and whoever reviewed it',
    access: STAFF,
    params: byId,
    answer: attendanceDetail,
  },
  proposeRealEnd: {
    method: 'POST',
    path: '/attendance/:id/corrections',
    summary: 'Ask my manager to put the real end on my auto-closed record',
    access: STAFF,
    params: byId,
    body: realEndForm,
    answer: correction,
  },
  proposeMissedDay: {
    method: 'POST',
    path: '/attendance/corrections',
    summary: 'Ask my manager to add a day on which I did not clock in',
    access: STAFF,
    body: missedDayForm,
    answer: correction,
  },
});
