import { z } from 'zod';
import { id, instant } from './fields';
import { requestBase } from './request-base';
import { defineRoutes } from './route';

export const correction = requestBase.extend({
  targetType: z.literal('correction'),
  /** The auto-closed record whose real end this proposes, or null for a missed day. */
  attendanceId: id.nullable(),
  siteId: id,
  siteName: z.string(),
  startAt: instant,
  endAt: instant,
  reason: z.string(),
});
export type Correction = z.output<typeof correction>;

export const correctionRoutes = defineRoutes({});
