import { z } from 'zod';
import { clockTime, day, id } from './fields';
import { requestBase } from './request-base';
import { defineRoutes } from './route';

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

export const overtimeRoutes = defineRoutes({});
