import { z } from 'zod';
import { CLAIM_CATEGORIES } from '../rules/claims';
import { byId, day, id, money, nothing, optionalFix, orBlank, photoIds, text, typedMoney } from './fields';
import { page, pageQuery } from './paging';
import { requestBase } from './request-base';
import { defineRoutes, STAFF } from './route';

const category = z.enum(CLAIM_CATEGORIES, 'Choose a category');

export const claim = requestBase.extend({
  targetType: z.literal('claim'),
  category: category.nullable(),
  currency: z.string(),
  expenseDate: day.nullable(),
  description: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  mocked: z.boolean(),
  fromBrowser: z.boolean(),
});
export type Claim = z.output<typeof claim>;

/** A draft may be incomplete: the rules apply when it is submitted. */
export const claimDraft = z.object({
  category: category.nullable().default(null),
  amount: orBlank(typedMoney).default(null),
  expenseDate: orBlank(day).default(null),
  description: text(1000).default(''),
  photoIds: photoIds.default([]),
});
export type ClaimDraft = z.output<typeof claimDraft>;

export const CLAIM_STATUSES = ['draft', 'pending', 'approved', 'rejected'] as const;

export const claimRoutes = defineRoutes({
  listClaims: {
    method: 'GET',
    path: '/claims',
    summary: 'My claims, newest first, and the total claimed this month',
    access: STAFF,
    query: pageQuery.extend({ status: z.enum(CLAIM_STATUSES, 'Choose a status').optional() }),
    answer: page(claim).extend({ claimedThisMonth: money }),
  },
  listClaimedOn: {
    method: 'GET',
    path: '/claims/by-date/:expenseDate',
    summary: 'My pending and approved claims for one date, which a new claim may duplicate',
    access: STAFF,
    params: z.object({ expenseDate: day }),
    answer: page(claim.pick({ id: true, status: true, amount: true })),
  },
  createClaim: {
    method: 'POST',
    path: '/claims',
    summary: 'Save a new draft. Sent again with the same `id`, it updates that draft',
    access: STAFF,
    body: claimDraft.extend({ id: id.optional() }),
    answer: claim,
  },
  getClaim: {
    method: 'GET',
    path: '/claims/:id',
    summary: 'One claim',
    access: STAFF,
    params: byId,
    answer: claim,
  },
  editClaim: {
    method: 'PUT',
    path: '/claims/:id',
    summary: 'Replace the fields of my draft',
    access: STAFF,
    params: byId,
    body: claimDraft,
    answer: claim,
  },
  deleteClaim: {
    method: 'DELETE',
    path: '/claims/:id',
    summary: 'Delete my draft',
    access: STAFF,
    params: byId,
    answer: nothing,
  },
  submitClaim: {
    method: 'POST',
    path: '/claims/:id/submit',
    summary: 'Submit my draft from where I am',
    access: STAFF,
    params: byId,
    body: optionalFix,
    answer: claim,
  },
  withdrawClaim: {
    method: 'POST',
    path: '/claims/:id/withdraw',
    summary: 'Take my pending claim back to draft',
    access: STAFF,
    params: byId,
    answer: claim,
  },
});
