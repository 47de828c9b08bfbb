import { z } from 'zod';
import { STATUSES } from '../rules/statuses';
import { clockTime, day, flag, id, orBlank, text } from './fields';
import { page, pageQuery } from './paging';
import { requestBase } from './request-base';
import { defineRoutes, STAFF } from './route';

export const overtimeRequest = requestBase.extend({
  targetType: z.literal('overtime'),
  siteId: id.nullable(),
  siteName: z.string().nullable(),
  date: day,
  startTime: clockTime,
  endTime: clockTime,
  endsNextDay: z.boolean(),
  minutes: z.int(),
  hours: z.number(),
  reason: z.string(),
});
export type OvertimeRequest = z.output<typeof overtimeRequest>;

export const overtimeForm = z.object({
  date: day,
  startTime: clockTime,
  endTime: clockTime,
  endsNextDay: flag.default(false),
  siteId: orBlank(id).default(null),
  reason: text(1000).default(''),
});
export type OvertimeAsked = z.output<typeof overtimeForm>;

const overtimeTotals = z.object({ approvedMinutes: z.int(), pendingMinutes: z.int() });
export type OvertimeTotals = z.output<typeof overtimeTotals>;

export const overtimeRoutes = defineRoutes({
  listOvertime: {
    method: 'GET',
    path: '/overtime',
    summary: 'My overtime requests, newest first',
    access: STAFF,
    query: pageQuery.extend({ status: z.enum(STATUSES, 'Choose a status').optional() }),
    answer: page(overtimeRequest),
  },
  getOvertimeTotals: {
    method: 'GET',
    path: '/overtime/totals',
    summary: 'My approved and pending overtime that is dated this month',
    access: STAFF,
    answer: overtimeTotals,
  },
  requestOvertime: {
    method: 'POST',
    path: '/overtime',
    summary: 'Ask for overtime. The date is the day on which it starts',
    access: STAFF,
    body: overtimeForm,
    answer: overtimeRequest,
  },
});
