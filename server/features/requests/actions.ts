import type { Target, Verdict } from '@lanyard/core/api/requests';
import { asSeenBy, checkDecision, checkTakeBack, statusAfter } from '@lanyard/core/rules/approval';
import { kindOf, type AnyRequest, type RequestOf, type TargetType } from '@lanyard/core/rules/kinds';
import type { Money } from '@lanyard/core/rules/money';
import { enforce, found } from '@lanyard/core/rules/refusal';
import type { Decision, Status } from '@lanyard/core/rules/statuses';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { StaffCall } from '../../platform/call';
import type { Database } from '../../platform/database/connection';
import { lockRequesters } from '../../platform/database/locks';
import { one, prepare, prepareCommand, type Slots } from '../../platform/database/prepare';
import { attachPhotos, showPhotosWith } from '../photos/attachments';
import { storedKind } from './kinds';
import { loadRequest, REQUEST_COLUMNS } from './records';
import { addToTimeline } from './timeline';

interface Filing<Type> {
  targetType: Type;
  /** Whose it is, when that is not the caller. */
  userId?: string;
  amount?: Money;
  photoIds?: string[];
}

const insertPending = prepareCommand(
  (db, { now, ...request }: Slots<Filing<TargetType> & { id: string; userId: string; now: string }>) =>
    db.insertInto('requests').values({ ...request, status: 'pending', createdAt: now, submittedAt: now }),
);

/** Files a request that has no draft. The caller holds the lock on the requester and has asked the rules. */
export async function fileRequest<Type extends TargetType>(
  call: StaffCall,
  { targetType, userId = call.user.id, amount, photoIds = [] }: Filing<Type>,
  saveOwnFields: (id: string) => Promise<unknown>,
): Promise<RequestOf<Type>> {
  const id = newId();
  await attachPhotos(call, photoIds);
  await insertPending(call.db, { id, targetType, userId, amount, photoIds, now: call.now });
  await saveOwnFields(id);
  const { request } = await loadRequest(call, { targetType, id });
  await recordSubmission(call, request as AnyRequest);
  return request;
}

export async function submitDraft<Request extends AnyRequest>(
  call: StaffCall,
  draft: Request,
): Promise<Request> {
  const request = await advance(call.db, draft, { status: 'pending', submittedAt: call.now });
  await recordSubmission(call, request);
  return request;
}

async function recordSubmission(call: StaffCall, request: AnyRequest): Promise<void> {
  await showPhotosWith(call.db, request);
  await addToTimeline(call, request, 'submit');
}

export async function decide(
  call: StaffCall,
  target: Target,
  decision: Decision,
  verdict: Verdict,
): Promise<AnyRequest> {
  await lockRequesters(call.db, [target.id]);
  return decideLocked(call, target, decision, verdict);
}

/** For a caller that already holds the lock on the requester. */
export async function decideLocked(
  call: StaffCall,
  target: Target,
  decision: Decision,
  { version, comment }: Verdict,
): Promise<AnyRequest> {
  const { request, standing, actingForId } = await loadRequest(call, target);
  enforce(checkDecision(decision, request, standing, version));

  const decided = await advance(call.db, request, {
    status: statusAfter(decision, request),
    ...(request.status === 'pending' && { decidedAt: call.now, decidedBy: call.user.id }),
    ...(decision === 'pay' && { paidAt: call.now }),
  });
  if (decision === 'approve') await storedKind(decided.targetType).onApproved?.(call, decided);

  const asManager = decision !== 'pay' && kindOf(request).decider === 'manager';
  await addToTimeline(call, decided, decision, { comment, actingForId: asManager ? actingForId : null });
  return found(asSeenBy(decided, { ...standing, isDecider: standing.isDecider || asManager }));
}

export async function takeBack<Type extends TargetType>(
  call: StaffCall,
  target: { targetType: Type; id: string },
): Promise<RequestOf<Type>> {
  await lockRequesters(call.db, [target.id]);
  const { request, standing } = await loadRequest<TargetType>(call, target);
  enforce(checkTakeBack(request, standing, call.today));

  const taken = await advance(call.db, request, { status: found(kindOf(request).takeBack).to });
  await addToTimeline(call, taken, 'withdraw');
  return taken as RequestOf<Type>;
}

interface Step {
  status: Status;
  submittedAt?: string;
  decidedAt?: string;
  decidedBy?: string;
  paidAt?: string;
}

const updateStatus = prepare((db, { id, ...step }: Slots<Step & { id: string }>) =>
  db
    .updateTable('requests')
    .set({ ...step, version: sql`version + 1` })
    .where('id', '=', id)
    .returning(REQUEST_COLUMNS),
);

/** The only place where a request's status changes. */
async function advance<Request extends AnyRequest>(
  db: Database,
  request: Request,
  step: Step,
): Promise<Request> {
  return { ...request, ...(await one(updateStatus(db, { id: request.id, ...step }))) };
}
