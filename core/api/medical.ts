import { z } from 'zod';
import { RELATIONS } from '../rules/medical';
import { STATUSES } from '../rules/statuses';
import { money, photoIds, text, typedMoney } from './fields';
import { page, pageQuery } from './paging';
import { requestBase } from './request-base';
import { defineRoutes, STAFF } from './route';

export const medicalRequest = requestBase.extend({
  targetType: z.literal('medical'),
  amount: money,
  /** Null, with no description or photos, for someone who may know of the request but not read it. */
  relation: z.enum(RELATIONS).nullable(),
  description: z.string(),
});
export type MedicalRequest = z.output<typeof medicalRequest>;

const medicalAllowance = z.object({
  year: z.int(),
  cap: money,
  /** Approved and pending together. */
  used: money,
  pending: money,
  remaining: money,
});
export type MedicalAllowance = z.output<typeof medicalAllowance>;

export const medicalForm = z.object({
  amount: typedMoney,
  relation: z.enum(RELATIONS, 'Choose who the patient is'),
  description: text(1000).default(''),
  photoIds: photoIds.default([]),
});
export type MedicalAsked = z.output<typeof medicalForm>;

export const medicalRoutes = defineRoutes({
  listMedical: {
    method: 'GET',
    path: '/medical',
    summary: 'My medical requests, newest first',
    access: STAFF,
    query: pageQuery.extend({ status: z.enum(STATUSES, 'Choose a status').optional() }),
    answer: page(medicalRequest),
  },
  getMedicalAllowance: {
    method: 'GET',
    path: '/medical/allowance',
    summary: 'The annual cap, and how much of it I have used this year',
    access: STAFF,
    answer: medicalAllowance,
  },
  requestMedical: {
    method: 'POST',
    path: '/medical',
    summary: 'Ask for emergency medical funds',
    access: STAFF,
    body: medicalForm,
    answer: medicalRequest,
  },
});
