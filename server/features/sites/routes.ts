import type { siteRoutes } from '@lanyard/core/api/sites';
import type { Handlers } from '../../platform/http/handlers';
import { putSite } from './actions';
import { listSites, loadSite } from './queries';

export const siteHandlers: Handlers<typeof siteRoutes> = {
  listSites: ({ db }, { query }) => listSites(db, query),
  createSite: (call, { body }) => putSite(call, body),
  getSite: ({ db }, { params }) => loadSite(db, params.id),
  updateSite: (call, { params, body }) => putSite(call, { ...body, id: params.id }),
};
