import type { Fact } from '../api/request-base';
import type { ApprovalAction, RequestRow } from '../api/requests';
import type { Day } from './calendar';
import { kindOf, type AnyRequest } from './kinds';
import { NOT_FOUND, refuse, stateChanged, type Refusal } from './refusal';
import { checkPending, DECISIONS, type Action, type Decision, type Status } from './statuses';

/** What someone is to one request, at this moment. */
export interface Standing {
  isOwner: boolean;
  isManager: boolean;
  isFinance: boolean;
  isDecider: boolean;
}

export type Sight = 'none' | 'concealed' | 'full';

export function sightOf(request: Pick<AnyRequest, 'targetType' | 'status'>, standing: Standing): Sight {
  if (standing.isOwner) return 'full';
  if (request.status === 'draft') return 'none';
  if (standing.isDecider || (standing.isManager && request.status === 'pending')) return 'full';

  const kind = kindOf(request);
  const concernsFinance =
    kind.decider === 'finance' || (!!kind.onceApproved && request.status === 'approved');
  if (!standing.isManager && !(standing.isFinance && concernsFinance)) return 'none';
  return kind.conceal ? 'concealed' : 'full';
}

/** The request as this person may read it, or null when they may not know of it. */
export function asSeenBy(request: AnyRequest, standing: Standing): AnyRequest | null {
  const sight = sightOf(request, standing);
  if (sight === 'concealed') return kindOf(request).conceal?.(request) ?? null;
  return sight === 'full' ? request : null;
}

/** A decision's comment may quote confidential text, so `concealed` sight keeps only payment references. */
export function redactTimeline(timeline: ApprovalAction[], sight: Sight): ApprovalAction[] {
  if (sight === 'full') return timeline;
  return timeline.map((entry) => (entry.action === 'pay' ? entry : { ...entry, comment: null }));
}

const CHANGED_SINCE_SEEN = stateChanged('This request has changed since you opened it. Look at it again');

export function checkDecision(
  decision: Decision,
  request: AnyRequest,
  standing: Standing,
  versionSeen: number,
): Refusal | null {
  // A manager who had it open when it went back to draft is told so, and not that it never existed.
  const wasWithdrawn = standing.isManager && request.status === 'draft' && request.submittedAt !== null;
  if (wasWithdrawn) return stateChanged('This request has changed: its owner has withdrawn it');
  if (sightOf(request, standing) === 'none') return NOT_FOUND;

  return (
    checkAuthority(decision, request, standing) ??
    checkState(decision, request) ??
    (request.version === versionSeen ? null : CHANGED_SINCE_SEEN)
  );
}

function checkAuthority(decision: Decision, request: AnyRequest, standing: Standing): Refusal | null {
  if (standing.isOwner) return refuse('forbidden', `You cannot ${decision} your own request`);
  if (decision === 'pay' || kindOf(request).decider === 'finance') {
    return standing.isFinance ? null : refuse('forbidden', 'Only finance can do this');
  }
  return standing.isManager ? null : refuse('forbidden', 'Only their manager can decide this');
}

function checkState(decision: Decision, request: AnyRequest): Refusal | null {
  const { decider, onceApproved } = kindOf(request);
  if (request.paidAt) return stateChanged('This request is already paid');
  if (request.paymentRunId) return stateChanged('This is in a payment run. Take it out of the run first');

  if (decider === 'finance') {
    return decision === 'approve'
      ? refuse('not_applicable', 'Mark this as paid, or reject it')
      : checkPending(request);
  }
  if (decision !== 'pay') return checkPending(request);
  if (onceApproved !== 'finance-pays')
    return refuse('not_applicable', 'This kind of request is not paid out');
  return request.status === 'approved' ? null : stateChanged('Only an approved request can be paid');
}

export function statusAfter(decision: Decision, request: AnyRequest): Status {
  if (decision === 'reject') return 'rejected';
  return kindOf(request).decider === 'finance' ? 'paid' : 'approved';
}

export function checkTakeBack(request: AnyRequest, standing: Standing, today: Day): Refusal | null {
  if (!standing.isOwner) return NOT_FOUND;
  const { takeBack } = kindOf(request);
  return takeBack
    ? takeBack.check(request, today)
    : refuse('not_applicable', 'This request cannot be taken back');
}

export function actionsOpenTo(request: AnyRequest, standing: Standing, today: Day): Action[] {
  const decisions = DECISIONS.filter(
    (decision) => !checkDecision(decision, request, standing, request.version),
  );
  return checkTakeBack(request, standing, today) ? decisions : [...decisions, 'withdraw'];
}

export function factsOf(request: AnyRequest, currency: string): Fact[] {
  return kindOf(request)
    .facts(request, currency)
    .filter(({ value }) => value !== '');
}

export function rowOf(request: AnyRequest, requesterName: string, currency: string): RequestRow {
  const { targetType, id, userId, version, status, amount, submittedAt, paidAt } = request;
  const { title, when, figure } = kindOf(request).summary(request, currency);
  return {
    targetType,
    targetId: id,
    userId,
    requesterName,
    version,
    status,
    amount,
    submittedAt,
    paidAt,
    title,
    when,
    figure,
    note: kindOf(request).getNote?.(request) ?? '',
  };
}
