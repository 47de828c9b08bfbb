import type { RequestDetail, Target } from '@lanyard/core/api/requests';
import { actionsOpenTo, asSeenBy, redactTimeline, sightOf } from '@lanyard/core/rules/approval';
import { kindOf, type AnyRequest } from '@lanyard/core/rules/kinds';
import { found } from '@lanyard/core/rules/refusal';
import type { StaffCall } from '../../platform/call';
import { one, prepare, type Slots } from '../../platform/database/prepare';
import { decidersOf } from './deciders';
import { evidenceOn } from './evidence';
import { loadRequest } from './records';
import { timelineOf } from './timeline';

const selectRequester = prepare((db, { userId }: Slots<{ userId: string }>) =>
  db.selectFrom('users').select('displayName as requesterName').where('id', '=', userId),
);

async function waitingFor(call: StaffCall, request: AnyRequest): Promise<string | null> {
  if (request.status !== 'pending') return null;
  const [decider] = await decidersOf(call, request);
  if (!decider) return null;
  return kindOf(request).decider === 'finance' ? 'Finance' : decider.displayName;
}

export async function requestDetail(call: StaffCall, target: Target): Promise<RequestDetail> {
  const { request, standing } = await loadRequest(call, target);
  const actions = actionsOpenTo(request, standing, call.today);
  return {
    ...found(asSeenBy(request, standing)),
    ...(await one(selectRequester(call.db, { userId: request.userId }))),
    waitingFor: await waitingFor(call, request),
    actions,
    timeline: redactTimeline(await timelineOf(call.db, request), sightOf(request, standing)),
    evidence: actions.includes('reject') ? await evidenceOn(call, request) : null,
  };
}
