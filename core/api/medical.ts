import { z } from 'zod';
import { RELATIONS } from '../rules/medical';
import { money } from './fields';
import { requestBase } from './request-base';
import { defineRoutes } from './route';

export const medicalRequest = requestBase.extend({
  targetType: z.literal('medical'),
  amount: money,
  /** Null, with no description or photos, for someone who may know of the request but not read it. */
  relation: z.enum(RELATIONS).nullable(),
  description: z.string(),
});
export type MedicalRequest = z.output<typeof medicalRequest>;

export const medicalRoutes = defineRoutes({});
