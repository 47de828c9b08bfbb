import type { requestRoutes } from '@lanyard/core/api/requests';
import { rowOf } from '@lanyard/core/rules/approval';
import type { Handlers } from '../../platform/http/handlers';
import { decide, takeBack } from './actions';
import { approveSeveral } from './approve-several';
import { decidedByMe } from './decided';
import { requestDetail } from './detail';
import { inbox } from './inbox';
import { myRequests } from './mine';

export const requestHandlers: Handlers<typeof requestRoutes> = {
  async listRequests(call, { query }) {
    const { items, nextCursor } = await myRequests(call, query);
    return {
      items: items.map((request) => rowOf(request, call.user.displayName, call.company.currency)),
      nextCursor,
    };
  },
  getRequest: (call, { params }) => requestDetail(call, params),
  takeBackRequest: (call, { params }) => takeBack(call, params),
  listApprovals: (call, { query }) => inbox(call, query),
  listDecided: (call, { query }) => decidedByMe(call, query),
  approveSeveral: (call, { body }) => approveSeveral(call, body.requests),
  approveRequest: (call, { params, body }) => decide(call, params, 'approve', body),
  rejectRequest: (call, { params, body }) => decide(call, params, 'reject', body),
  payRequest: (call, { params, body }) => decide(call, params, 'pay', body),
};
