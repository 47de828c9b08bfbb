import { z } from 'zod';
import { fix, id, instant, optionalFix } from './fields';
import { page, pageQuery, shortListQuery } from './paging';
import { defineRoutes, STAFF } from './route';

export const site = z.object({
  id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusM: z.int(),
  active: z.boolean(),
});
export type Site = z.output<typeof site>;

export const attendance = z.object({
  id,
  userId: id,
  siteId: id,
  siteName: z.string(),
  status: z.enum(['open', 'closed']),
  clockInAt: instant,
  /** The position is null on a missed day that a correction added. */
  clockInLat: z.number().nullable(),
  clockInLng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  distanceM: z.number().nullable(),
  clockOutAt: instant.nullable(),
  /** Null when no fix was at hand at clock-out. */
  clockOutOffSite: z.boolean().nullable(),
  minutes: z.int().nullable(),
  autoClosed: z.boolean(),
  mocked: z.boolean(),
  fromBrowser: z.boolean(),
  /** The approved correction that made or changed the record, which is then not GPS-verified. */
  correctionId: id.nullable(),
  pendingCorrectionId: id.nullable(),
  /** Where the server had ended the record before a correction moved that. */
  originalClockOutAt: instant.nullable(),
  /** When the manager accepted the record, or approved its correction. */
  reviewedAt: instant.nullable(),
});
export type Attendance = z.output<typeof attendance>;

export const attendanceRoutes = defineRoutes({
  listMySites: {
    method: 'GET',
    path: '/sites',
    summary: 'The active sites that I am assigned to, by name',
    access: STAFF,
    query: shortListQuery,
    answer: page(site),
  },
  listAttendance: {
    method: 'GET',
    path: '/attendance',
    summary: 'My last 30 days, newest first',
    access: STAFF,
    query: pageQuery,
    answer: page(attendance),
  },
  clockIn: {
    method: 'POST',
    path: '/attendance/clock-in',
    summary: 'Open a record, if the fix is inside the site',
    access: STAFF,
    body: fix.extend({ siteId: id }),
    answer: attendance,
  },
  clockOut: {
    method: 'POST',
    path: '/attendance/clock-out',
    summary: 'Close my open record, from anywhere',
    access: STAFF,
    body: optionalFix,
    answer: attendance,
  },
});
