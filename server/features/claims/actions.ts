import type { Claim, ClaimDraft } from '@lanyard/core/api/claims';
import type { optionalFix } from '@lanyard/core/api/fields';
import { checkClaim, checkClaimFix } from '@lanyard/core/rules/claims';
import { enforce, NOT_FOUND } from '@lanyard/core/rules/refusal';
import { checkDraft } from '@lanyard/core/rules/statuses';
import type { z } from 'zod';
import type { StaffCall } from '../../platform/call';
import { lockPerson } from '../../platform/database/locks';
import { attachPhotos } from '../photos/attachments';
import { loadPolicy } from '../policy/queries';
import { submitDraft } from '../requests/actions';
import { loadRequest } from '../requests/records';
import { updatePlace, upsertDraft, type ClaimPlace } from './queries';

async function myDraft(call: StaffCall, id: string): Promise<Claim> {
  const { request, standing } = await loadRequest(call, { targetType: 'claim', id });
  enforce(standing.isOwner ? checkDraft(request) : NOT_FOUND);
  return request;
}

async function lockMyDraft(call: StaffCall, id: string): Promise<Claim> {
  await lockPerson(call.db, call.user.id);
  return myDraft(call, id);
}

/** The phone chooses the id, so a draft that it sends twice is still one draft. */
export async function saveDraft(call: StaffCall, id: string, draft: ClaimDraft): Promise<Claim> {
  await lockPerson(call.db, call.user.id);
  await attachPhotos(call, draft.photoIds);
  await upsertDraft(call.db, {
    ...draft,
    id,
    userId: call.user.id,
    currency: call.company.currency,
    now: call.now,
  });
  return myDraft(call, id);
}

export async function editDraft(call: StaffCall, id: string, draft: ClaimDraft): Promise<Claim> {
  await lockMyDraft(call, id);
  return saveDraft(call, id, draft);
}

/** One that was once submitted is only hidden, which keeps its timeline. */
export async function deleteDraft(call: StaffCall, id: string): Promise<void> {
  const { submittedAt } = await lockMyDraft(call, id);
  if (submittedAt) await call.db.updateTable('requests').set({ hidden: true }).where('id', '=', id).execute();
  else await call.db.deleteFrom('requests').where('id', '=', id).execute();
}

export async function submitClaim(
  call: StaffCall,
  id: string,
  fix: z.output<typeof optionalFix>,
): Promise<Claim> {
  const draft = await lockMyDraft(call, id);
  enforce(checkClaim({ ...draft, photoCount: draft.photoIds.length }, await loadPolicy(call.db), call.today));
  enforce(checkClaimFix(fix));

  const { lat = null, lng = null, accuracyM = null, mocked } = fix;
  const place: ClaimPlace = { lat, lng, accuracyM, mocked, fromBrowser: call.fromBrowser };
  await updatePlace(call.db, { id, ...place });
  return submitDraft(call, { ...draft, ...place });
}
