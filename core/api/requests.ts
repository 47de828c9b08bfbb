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

const requestRow = requestBase
  .pick({ userId: true, version: true, status: true, amount: true, submittedAt: true, paidAt: true })
  .extend({
    targetType,
    targetId: id,
    requesterName: z.string(),
    title: z.string(),
    when: z.string(),
    figure: z.string(),
    note: z.string(),
  });
export type RequestRow = z.output<typeof requestRow>;

const inboxRow = requestRow.extend({
  submittedAt: instant,
  /** A few words for each thing in the evidence that needs a look. */
  warnings: z.array(z.string()),
});
export type InboxRow = z.output<typeof inboxRow>;

const decidedRow = requestRow.extend({ decidedAt: instant });
export type DecidedRow = z.output<typeof decidedRow>;

/** What another record says about a request, as a sentence. The topic chooses its icon. */
const finding = fact.pick({ topic: true }).extend({
  text: z.string(),
  needsLook: z.boolean(),
  /** The other request that it speaks of, if the caller may see that. */
  opens: target.nullable(),
});
export type Finding = z.output<typeof finding>;

const span = z.object({ startAt: instant, endAt: instant });
export type Span = z.output<typeof span>;

const hours = z.object({ asked: span, clocked: z.array(span.extend({ endIsKnown: z.boolean() })) });
export type Hours = z.output<typeof hours>;

const evidence = z.object({ findings: z.array(finding), hours: hours.nullable() });
export type Evidence = z.output<typeof evidence>;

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
    /** Only for someone who may decide it now. It informs and never blocks. */
    evidence: evidence.nullable(),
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

export const MOST_APPROVED_AT_ONCE = 100;
export const TOO_MANY_AT_ONCE = `Approve at most ${MOST_APPROVED_AT_ONCE} at once`;
const NONE_CHOSEN = 'Choose the requests to approve';

const rowKey = requestRow.pick({ targetType: true, targetId: true });
const seenRequest = rowKey.extend({ version: versionSeen });
export type SeenRequest = z.output<typeof seenRequest>;

const severalApproved = z.object({
  approved: z.array(rowKey),
  skipped: z.array(rowKey.extend({ code: z.string(), message: z.string() })),
});
export type SeveralApproved = z.output<typeof severalApproved>;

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
    answer: page(inboxRow),
  },
  listDecided: {
    method: 'GET',
    path: '/approvals/decided',
    summary: 'Requests that I have decided, the latest decision first',
    access: DECIDERS,
    query: pageQuery.extend({ targetType: targetType.optional() }),
    answer: page(decidedRow),
  },
  approveSeveral: {
    method: 'POST',
    path: '/approvals/approve',
    summary:
      'Approve several, each at the version that I saw. One that is refused is skipped, with the reason',
    access: DECIDERS,
    body: z.object({
      requests: z
        .array(seenRequest, NONE_CHOSEN)
        .min(1, NONE_CHOSEN)
        .max(MOST_APPROVED_AT_ONCE, TOO_MANY_AT_ONCE),
    }),
    answer: severalApproved,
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
