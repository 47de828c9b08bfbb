import type { checklistRoutes } from '@lanyard/core/api/checklist';
import { newestFirst, toPage } from '../../platform/database/paging';
import type { Handlers } from '../../platform/http/handlers';
import { loadChecklist, selectStranded } from './queries';

export const checklistHandlers: Handlers<typeof checklistRoutes> = {
  getChecklist: loadChecklist,
  async listStrandedRequests(call, { query }) {
    const requests = await selectStranded(call, newestFirst(query));
    return toPage(requests, query, ({ submittedAt, targetId }) => [submittedAt, targetId]);
  },
};
