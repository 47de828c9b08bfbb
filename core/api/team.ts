import { z } from 'zod';
import { attendance } from './attendance';
import { attendanceDetail } from './corrections';
import { byId, day, id, instant } from './fields';
import { page, pageQuery } from './paging';
import { defineRoutes } from './route';

export const MANAGERS = ['approver'] as const;

/** In the order in which the team is listed. Someone who clocks in on a day of leave is on site. */
export const PRESENCES = ['onSite', 'onLeave', 'notIn'] as const;
export const presence = z.enum(PRESENCES);
export type Presence = z.output<typeof presence>;

const member = z.object({
  id,
  displayName: z.string(),
  presence,
  /** From their open record. */
  siteName: z.string().nullable(),
  clockInAt: instant.nullable(),
  mocked: z.boolean(),
  fromBrowser: z.boolean(),
  /** From their approved leave, if today is one of its days. */
  leaveEndDate: day.nullable(),
  halfDay: z.boolean(),
});
export type Member = z.output<typeof member>;

const teamToday = page(member).extend({
  /** Of the whole team, whichever page this is. */
  counts: z.record(presence, z.int()),
});
export type TeamToday = z.output<typeof teamToday>;

const calendarDay = z.object({
  date: day,
  approved: z.int(),
  pending: z.int(),
  holiday: z.string().nullable(),
});
export type CalendarDay = z.output<typeof calendarDay>;

const absence = z.object({
  requestId: id,
  userId: id,
  displayName: z.string(),
  startDate: day,
  endDate: day,
  halfDay: z.boolean(),
  status: z.enum(['pending', 'approved']),
});
export type Absence = z.output<typeof absence>;

const recordToReview = attendance.extend({ displayName: z.string() });
export type RecordToReview = z.output<typeof recordToReview>;

const memberHistory = page(attendance).extend({ displayName: z.string() });
export type MemberHistory = z.output<typeof memberHistory>;

export const teamRoutes = defineRoutes({
  listTeam: {
    method: 'GET',
    path: '/team',
    summary: 'Those I manage today: on site by site, then on leave, then the rest',
    access: MANAGERS,
    query: pageQuery,
    answer: teamToday,
  },
  getTeamCalendar: {
    method: 'GET',
    path: '/team/calendar',
    summary: 'How many of my team are off on each day of the month that holds the date',
    access: MANAGERS,
    query: z.object({ date: day }),
    answer: page(calendarDay),
  },
  listTeamLeave: {
    method: 'GET',
    path: '/team/leave',
    summary: 'Who in my team is off on the date, or has asked to be, by name',
    access: MANAGERS,
    query: pageQuery.extend({ date: day }),
    answer: page(absence),
  },
  listMemberAttendance: {
    method: 'GET',
    path: '/team/members/:id/attendance',
    summary: 'The last 30 days of someone I manage, newest first',
    access: MANAGERS,
    params: byId,
    query: pageQuery,
    answer: memberHistory,
  },
  listRecordsToReview: {
    method: 'GET',
    path: '/team/reviews',
    summary: 'My team’s unreviewed auto-closed and mocked records, newest first',
    access: MANAGERS,
    query: pageQuery,
    answer: page(recordToReview),
  },
  acceptAttendance: {
    method: 'POST',
    path: '/attendance/:id/accept',
    summary: 'Accept an auto-closed or mocked record as it stands',
    access: MANAGERS,
    params: byId,
    answer: attendanceDetail,
  },
});
