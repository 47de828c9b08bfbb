import { z } from 'zod';
import { STATUSES } from '../rules/statuses';
import { byId, day, flag, id, text, year } from './fields';
import { page, pageQuery, shortListQuery } from './paging';
import { requestBase } from './request-base';
import { defineRoutes, STAFF } from './route';

export const leaveRequest = requestBase.extend({
  targetType: z.literal('leave'),
  leaveTypeId: id,
  leaveTypeName: z.string(),
  startDate: day,
  endDate: day,
  halfDay: z.boolean(),
  days: z.number(),
  reason: z.string(),
});
export type LeaveRequest = z.output<typeof leaveRequest>;

export const leaveBalance = z.object({
  userId: id,
  leaveTypeId: id,
  name: z.string(),
  paid: z.boolean(),
  year: z.int(),
  /** What an administrator set for the year; null until then. */
  grantedDays: z.number().nullable(),
  carriedInDays: z.number(),
  carriedOutDays: z.number(),
  /** The days granted and carried in, less those carried out. */
  entitledDays: z.number(),
  usedDays: z.number(),
  pendingDays: z.number(),
});
export type LeaveBalance = z.output<typeof leaveBalance>;

export const holiday = z.object({ date: day, name: z.string() });
export type Holiday = z.output<typeof holiday>;

export const yearInQuery = z.coerce.number<number | string>('Choose a year').pipe(year);

export const leaveForm = z.object({
  leaveTypeId: id,
  startDate: day,
  endDate: day,
  halfDay: flag.default(false),
  reason: text(1000).default(''),
});
export type LeaveAsked = z.output<typeof leaveForm>;

export const leaveRoutes = defineRoutes({
  listLeaveBalances: {
    method: 'GET',
    path: '/leave/balances',
    summary: 'My balance of each leave type, this year unless another is named',
    access: STAFF,
    query: shortListQuery.extend({ year: yearInQuery.optional() }),
    answer: page(leaveBalance),
  },
  listLeaveRequests: {
    method: 'GET',
    path: '/leave/requests',
    summary: 'My leave requests, newest first',
    access: STAFF,
    query: pageQuery.extend({ status: z.enum(STATUSES, 'Choose a status').optional() }),
    answer: page(leaveRequest),
  },
  requestLeave: {
    method: 'POST',
    path: '/leave/requests',
    summary: 'Ask for leave. Each working day is charged to its own year',
    access: STAFF,
    body: leaveForm,
    answer: leaveRequest,
  },
  callOffLeave: {
    method: 'POST',
    path: '/leave/requests/:id/cancel',
    summary: 'Cancel my pending leave, or my approved leave before its first day',
    access: STAFF,
    params: byId,
    answer: leaveRequest,
  },
  listHolidays: {
    method: 'GET',
    path: '/holidays',
    summary: 'The company holidays of this year, unless another is named',
    access: STAFF,
    query: z.object({ year: yearInQuery.optional() }),
    answer: page(holiday),
  },
});
