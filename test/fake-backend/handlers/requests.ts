import type { User } from '@lanyard/core/api/home';
import type {
  InboxRow,
  RequestRow,
  requestRoutes,
  SeveralApproved,
  Target,
  Verdict,
} from '@lanyard/core/api/requests';
import {
  actionsOpenTo,
  asSeenBy,
  checkDecision,
  redactTimeline,
  rowOf,
  sightOf,
  statusAfter,
} from '@lanyard/core/rules/approval';
import { kindOf, type AnyRequest, type TargetType } from '@lanyard/core/rules/kinds';
import { hasRole } from '@lanyard/core/rules/people';
import { enforce, found, Refused } from '@lanyard/core/rules/refusal';
import type { Decision } from '@lanyard/core/rules/statuses';
import type { FakeHandlers, UserContext } from '../context';
import { getPage, toSortKey } from '../paging';
import {
  addTimelineEntry,
  getOwnRequestPage,
  getStanding,
  listAllRequests,
  loadRequest,
  saveRequest,
  withdrawRequest,
} from '../requests';

function getRequester({ store }: UserContext, { userId }: AnyRequest): User {
  return found(store.users.find(({ id }) => id === userId));
}

export function getManagerName({ store }: UserContext, { managerId }: User): string | null {
  return store.users.find(({ id }) => id === managerId)?.displayName ?? null;
}

/** Returns null when `request` is not pending or no user can decide it. */
function getApproverName(context: UserContext, request: AnyRequest): string | null {
  if (request.status !== 'pending') return null;
  if (kindOf(request).decider === 'manager') return getManagerName(context, getRequester(context, request));
  const otherUsers = context.store.users.filter(({ id }) => id !== request.userId);
  return otherUsers.some((user) => hasRole(user, 'finance')) ? 'Finance' : null;
}

function toRequestRow(context: UserContext, request: AnyRequest): RequestRow {
  return rowOf(request, getRequester(context, request).displayName, context.company.currency);
}

export function listInboxRequests(context: UserContext, targetType?: TargetType): AnyRequest[] {
  return listAllRequests(context, targetType).filter((request) =>
    actionsOpenTo(request, getStanding(context, request), context.today).includes('reject'),
  );
}

/** Ascending order puts urgent kinds first, then the oldest submission. */
function getInboxSortKey(row: InboxRow): string {
  const priority = kindOf(row).urgent ? 0 : 1;
  return `${priority} ${toSortKey(row.submittedAt, row.targetId)}`;
}

function decideRequest(
  context: UserContext,
  target: Target,
  decision: Decision,
  { version, comment }: Verdict,
): AnyRequest {
  const { store, user, now } = context;
  const request = loadRequest(context, target.targetType, target.id);
  enforce(checkDecision(decision, request, getStanding(context, request), version));

  // Paying an approved medical request keeps the manager as its decider.
  if (request.status === 'pending') store.deciderIdByRequestId.set(request.id, user.id);
  const decidedRequest = saveRequest(context, {
    ...request,
    status: statusAfter(decision, request),
    decidedAt: request.decidedAt ?? now,
    paidAt: decision === 'pay' ? now : null,
  });
  addTimelineEntry(context, decidedRequest, decision, comment);
  return found(asSeenBy(decidedRequest, getStanding(context, decidedRequest)));
}

export const requestHandlers: FakeHandlers<typeof requestRoutes> = {
  listRequests(context, { query }) {
    const page = getOwnRequestPage(context, query.targetType, query);
    return { ...page, items: page.items.map((request) => toRequestRow(context, request)) };
  },

  getRequest(context, { params }) {
    const request = loadRequest(context, params.targetType, params.id);
    const standing = getStanding(context, request);
    const timeline = context.store.timeline.filter(({ targetId }) => targetId === request.id);
    return {
      ...found(asSeenBy(request, standing)),
      requesterName: getRequester(context, request).displayName,
      waitingFor: getApproverName(context, request),
      actions: actionsOpenTo(request, standing, context.today),
      timeline: redactTimeline(timeline, sightOf(request, standing)),
      evidence: null,
    };
  },

  listApprovals(context, { query }) {
    const rows = listInboxRequests(context, query.targetType).map((request) => ({
      ...toRequestRow(context, request),
      submittedAt: found(request.submittedAt),
      warnings: [],
    }));
    return getPage(rows, query, getInboxSortKey, 'ascending');
  },

  listDecided(context, { query }) {
    const rows = listAllRequests(context, query.targetType)
      .filter((request) => getStanding(context, request).isDecider)
      .map((request) => ({ ...toRequestRow(context, request), decidedAt: found(request.decidedAt) }));
    return getPage(rows, query, ({ decidedAt, targetId }) => toSortKey(decidedAt, targetId));
  },

  approveSeveral(context, { body }) {
    const result: SeveralApproved = { approved: [], skipped: [] };
    for (const { targetType, targetId, version } of body.requests) {
      try {
        decideRequest(context, { targetType, id: targetId }, 'approve', { version });
        result.approved.push({ targetType, targetId });
      } catch (error) {
        if (!(error instanceof Refused)) throw error;
        result.skipped.push({ targetType, targetId, code: error.refusal.code, message: error.message });
      }
    }
    return result;
  },

  takeBackRequest: (context, { params }) =>
    withdrawRequest(context, loadRequest(context, params.targetType, params.id)),
  approveRequest: (context, { params, body }) => decideRequest(context, params, 'approve', body),
  rejectRequest: (context, { params, body }) => decideRequest(context, params, 'reject', body),
  payRequest: (context, { params, body }) => decideRequest(context, params, 'pay', body),
};
