import type { Page, PageQuery } from '@lanyard/core/api/paging';
import type { RequestBase } from '@lanyard/core/api/request-base';
import { checkTakeBack, factsOf, type Standing } from '@lanyard/core/rules/approval';
import { kindOf, type AnyRequest, type RequestOf, type TargetType } from '@lanyard/core/rules/kinds';
import { hasRole } from '@lanyard/core/rules/people';
import { enforce, found } from '@lanyard/core/rules/refusal';
import { matchesStatusFilter, type Action, type Status } from '@lanyard/core/rules/statuses';
import { v7 as createId } from 'uuid';
import type { UserContext } from './context';
import { getPage, toSortKey } from './paging';

// Queries and state transitions that every kind of request shares.

/** The statuses that count against a balance or a limit. */
export const COUNTED_STATUSES: Status[] = ['pending', 'approved', 'paid'];

/** Returns the requests of every user. An undefined `targetType` matches every kind. */
export function listAllRequests<Type extends TargetType>(
  { store }: UserContext,
  targetType?: Type,
): RequestOf<Type>[] {
  const requests = [...store.requests.values()];
  return requests.filter((request) => !targetType || request.targetType === targetType) as RequestOf<Type>[];
}

export function listOwnRequests<Type extends TargetType>(
  context: UserContext,
  targetType?: Type,
  statuses?: Status[],
): RequestOf<Type>[] {
  return listAllRequests(context, targetType)
    .filter(({ userId }) => userId === context.user.id)
    .filter(({ status }) => !statuses || statuses.includes(status));
}

export function getOwnRequestPage<Type extends TargetType>(
  context: UserContext,
  targetType: Type | undefined,
  query: PageQuery & { status?: Status },
): Page<RequestOf<Type>> {
  const requests = listOwnRequests(context, targetType).filter(({ status }) =>
    matchesStatusFilter(status, query.status),
  );
  return getPage(requests, query, ({ createdAt, id }) => toSortKey(createdAt, id));
}

export function loadRequest<Type extends TargetType>(
  context: UserContext,
  targetType: Type,
  id: string,
): RequestOf<Type> {
  return found(listAllRequests(context, targetType).find((request) => request.id === id));
}

export function getStanding({ store, user }: UserContext, request: AnyRequest): Standing {
  return {
    isOwner: request.userId === user.id,
    isManager: store.users.some(({ id, managerId }) => id === request.userId && managerId === user.id),
    isFinance: hasRole(user, 'finance'),
    isDecider: store.deciderIdByRequestId.get(request.id) === user.id,
  };
}

/** `version` is 0 until the first save or submission increments it. */
export function createRequestBase({ user, now }: UserContext): RequestBase {
  return {
    id: createId(),
    userId: user.id,
    status: 'draft',
    version: 0,
    amount: null,
    photoIds: [],
    createdAt: now,
    submittedAt: null,
    decidedAt: null,
    paidAt: null,
    paymentRunId: null,
  };
}

/** Stores and returns `request` with its `version` incremented. */
export function saveRequest<Request extends AnyRequest>({ store }: UserContext, request: Request): Request {
  const savedRequest = { ...request, version: request.version + 1 };
  store.requests.set(request.id, savedRequest);
  return savedRequest;
}

export function addTimelineEntry(
  { store, user, now, company }: UserContext,
  request: AnyRequest,
  action: Action,
  comment?: string | null,
): void {
  const concealedRequest = kindOf(request).conceal?.(request) ?? request;
  store.timeline.push({
    id: createId(),
    targetType: request.targetType,
    targetId: request.id,
    actorId: user.id,
    actorName: user.displayName,
    actingForName: null,
    action,
    comment: comment || null,
    facts: action === 'submit' ? factsOf(concealedRequest, company.currency) : null,
    at: now,
  });
}

export function submitRequest<Request extends AnyRequest>(context: UserContext, request: Request): Request {
  const pendingRequest = saveRequest(context, { ...request, status: 'pending', submittedAt: context.now });
  addTimelineEntry(context, pendingRequest, 'submit');
  return pendingRequest;
}

export function withdrawRequest<Request extends AnyRequest>(context: UserContext, request: Request): Request {
  enforce(checkTakeBack(request, getStanding(context, request), context.today));
  const withdrawnRequest = saveRequest(context, { ...request, status: found(kindOf(request).takeBack).to });
  addTimelineEntry(context, withdrawnRequest, 'withdraw');
  return withdrawnRequest;
}
