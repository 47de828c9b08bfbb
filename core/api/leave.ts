import { z } from 'zod';
import { day, id } from './fields';
import { requestBase } from './request-base';
import { defineRoutes } from './route';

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

export const leaveRoutes = defineRoutes({});
