import type { Claim, ClaimDraft, claimRoutes } from '@lanyard/core/api/claims';
import { onePage } from '@lanyard/core/api/paging';
import { sightOf } from '@lanyard/core/rules/approval';
import { monthStart } from '@lanyard/core/rules/calendar';
import { checkClaim, checkClaimFix } from '@lanyard/core/rules/claims';
import { enforce, found, NOT_FOUND, Refused } from '@lanyard/core/rules/refusal';
import { checkDraft } from '@lanyard/core/rules/statuses';
import { v7 as createId } from 'uuid';
import type { FakeHandlers, UserContext } from '../context';
import { sumAmounts } from '../money';
import {
  COUNTED_STATUSES,
  createRequestBase,
  getOwnRequestPage,
  getStanding,
  listOwnRequests,
  loadRequest,
  saveRequest,
  submitRequest,
  withdrawRequest,
} from '../requests';
import { checkPhotoOwnership } from './photos';

type ClaimMetadata = Omit<Claim, keyof ClaimDraft>;

function createClaimMetadata(context: UserContext, id: string): ClaimMetadata {
  return {
    ...createRequestBase(context),
    id,
    targetType: 'claim',
    currency: context.company.currency,
    lat: null,
    lng: null,
    accuracyM: null,
    mocked: false,
    fromBrowser: false,
  };
}

function loadOwnDraft(context: UserContext, id: string): Claim {
  const claim = found(listOwnRequests(context, 'claim').find((request) => request.id === id));
  enforce(checkDraft(claim));
  return claim;
}

function saveDraft(context: UserContext, metadata: ClaimMetadata, fields: ClaimDraft): Claim {
  enforce(checkPhotoOwnership(context, fields.photoIds));
  return saveRequest(context, { ...metadata, ...fields });
}

export const claimHandlers: FakeHandlers<typeof claimRoutes> = {
  listClaims(context, { query }) {
    const claimsThisMonth = listOwnRequests(context, 'claim', COUNTED_STATUSES).filter(
      ({ expenseDate }) => found(expenseDate) >= monthStart(context.today),
    );
    return { ...getOwnRequestPage(context, 'claim', query), claimedThisMonth: sumAmounts(claimsThisMonth) };
  },

  listClaimedOn(context, { params }) {
    const claims = listOwnRequests(context, 'claim', COUNTED_STATUSES);
    return onePage(claims.filter(({ expenseDate }) => expenseDate === params.expenseDate));
  },

  getClaim(context, { params }) {
    const claim = loadRequest(context, 'claim', params.id);
    if (sightOf(claim, getStanding(context, claim)) !== 'full') throw new Refused(NOT_FOUND);
    return claim;
  },

  createClaim(context, { body: { id = createId(), ...fields } }) {
    const metadata = context.store.requests.has(id)
      ? loadOwnDraft(context, id)
      : createClaimMetadata(context, id);
    return saveDraft(context, metadata, fields);
  },

  editClaim: (context, { params, body }) => saveDraft(context, loadOwnDraft(context, params.id), body),

  deleteClaim(context, { params }) {
    const draft = loadOwnDraft(context, params.id);
    context.store.requests.delete(draft.id);
    return {};
  },

  submitClaim(context, { params, body: fix }) {
    const draft = loadOwnDraft(context, params.id);
    enforce(checkClaim({ ...draft, photoCount: draft.photoIds.length }, context.store.policy, context.today));
    enforce(checkClaimFix(fix));
    return submitRequest(context, { ...draft, ...fix, fromBrowser: context.fromBrowser });
  },

  withdrawClaim: (context, { params }) => withdrawRequest(context, loadRequest(context, 'claim', params.id)),
};
