import type { claimRoutes } from '@lanyard/core/api/claims';
import { onePage } from '@lanyard/core/api/paging';
import { sightOf } from '@lanyard/core/rules/approval';
import { monthStart } from '@lanyard/core/rules/calendar';
import { found } from '@lanyard/core/rules/refusal';
import { v7 as newId } from 'uuid';
import { one } from '../../platform/database/prepare';
import type { Handlers } from '../../platform/http/handlers';
import { takeBack } from '../requests/actions';
import { myRequests } from '../requests/mine';
import { loadRequest } from '../requests/records';
import { deleteDraft, editDraft, saveDraft, submitClaim } from './actions';
import { selectClaimedOn, sumClaimedSince } from './queries';

export const claimHandlers: Handlers<typeof claimRoutes> = {
  async listClaims(call, { query }) {
    const [page, { total }] = await Promise.all([
      myRequests(call, { ...query, targetType: 'claim' }),
      one(sumClaimedSince(call.db, { userId: call.user.id, day: monthStart(call.today) })),
    ]);
    return { ...page, claimedThisMonth: total };
  },
  listClaimedOn: async ({ db, user }, { params }) =>
    onePage(await selectClaimedOn(db, { userId: user.id, day: params.expenseDate })),
  async getClaim(call, { params }) {
    const { request, standing } = await loadRequest(call, { targetType: 'claim', ...params });
    return found(sightOf(request, standing) === 'full' ? request : null);
  },
  createClaim: (call, { body: { id = newId(), ...draft } }) => saveDraft(call, id, draft),
  editClaim: (call, { params, body }) => editDraft(call, params.id, body),
  deleteClaim: (call, { params }) => deleteDraft(call, params.id).then(() => ({})),
  submitClaim: (call, { params, body }) => submitClaim(call, params.id, body),
  withdrawClaim: (call, { params }) => takeBack(call, { targetType: 'claim', ...params }),
};
