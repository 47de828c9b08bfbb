import { z } from 'zod';
import { KINDS, TARGET_TYPES } from '../rules/kinds';
import { ACTIONS, STATUSES } from '../rules/statuses';
import { id, instant, requiredText, text } from './fields';
import { page, pageQuery } from './paging';
import { fact, requestBase } from './request-base';
import { defineRoutes, FINANCE, STAFF } from './route';

export const targetType = z.enum(TARGET_TYPES, 'Choose a kind of request');
const target = z.object({ targetType, id });
export type Target = z.output<typeof target>;

const anyRequest = z.union(Object.values(KINDS).map(({ schema }) => schema));

export const requestRow = requestBase
  .pick({ userId: true, version: true, status: true, amount: true, submittedAt: true, paidAt: true })
  .extend({
    targetType,
    targetId: id,
    requesterName: z.string(),
    title: z.string(),
    when: z.string(),
    figure: z.string(),
  });
export type RequestRow = z.output<typeof requestRow>;

const approvalAction = z.object({
  id,
  targetType,
  targetId: id,
  actorId: id,
  actorName: z.string(),
  /** The manager for whom the actor was standing in. */
  actingForName: z.string().nullable(),
  action: z.enum(ACTIONS),
  comment: z.string().nullable(),
  /** What a submission said. */
  facts: z.array(fact).nullable(),
  at: instant,
});
export type ApprovalAction = z.output<typeof approvalAction>;

const requestDetail = anyRequest.and(
  z.object({
    requesterName: z.string(),
    /** Who can decide it while it is pending; null when nobody can. */
    waitingFor: z.string().nullable(),
    /** What the caller may do with it now. */
    actions: z.array(z.enum(ACTIONS)),
    timeline: z.array(approvalAction),
  }),
);
export type RequestDetail = z.output<typeof requestDetail>;

const COMMENT_LENGTH = 500;
export const versionSeen = z.int32('Send the version that you saw');
export const verdict = z.object({ version: versionSeen, comment: text(COMMENT_LENGTH).nullish() });
export type Verdict = z.output<typeof verdict>;
export const rejection = verdict.extend({
  comment: requiredText(COMMENT_LENGTH, 'Add a comment to say why you are rejecting this'),
});

export const DECIDERS = ['approver', 'finance'] as const;

export const requestRoutes = defineRoutes({
  listRequests: {
    method: 'GET',
    path: '/requests',
    summary: 'My requests of every kind, newest first. `approved` includes paid withdrawals',
    access: STAFF,
    query: pageQuery.extend({
      targetType: targetType.optional(),
      status: z.enum(STATUSES, 'Choose a status').optional(),
    }),
    answer: page(requestRow),
  },
  getRequest: {
    method: 'GET',
    path: '/requests/:targetType/:id',
    summary: 'One request with its timeline',
    access: STAFF,
    params: target,
    answer: requestDetail,
  },
  takeBackRequest: {
    method: 'POST',
    path: '/requests/:targetType/:id/withdraw',
    summary: 'Take my request back, where its kind allows that',
    access: STAFF,
    params: target,
    answer: anyRequest,
  },
  listApprovals: {
    method: 'GET',
    path: '/approvals',
    summary: 'Requests for me to decide: urgent kinds first, then oldest first',
    access: DECIDERS,
    query: pageQuery.extend({ targetType: targetType.optional() }),
    answer: page(requestRow),
  },
  approveRequest: {
    method: 'POST',
    path: '/requests/:targetType/:id/approve',
    summary: 'Approve the version that I saw',
    access: DECIDERS,
    params: target,
    body: verdict,
    answer: anyRequest,
  },
  rejectRequest: {
    method: 'POST',
    path: '/requests/:targetType/:id/reject',
    summary: 'Reject the version that I saw, with a comment',
    access: DECIDERS,
    params: target,
    body: rejection,
    answer: anyRequest,
  },
  payRequest: {
    method: 'POST',
    path: '/requests/:targetType/:id/pay',
    summary: 'Mark as paid. The comment is the bank reference',
    access: FINANCE,
    params: target,
    body: verdict,
    answer: anyRequest,
  },
});
