import type { siteRoutes } from '@lanyard/core/api/sites';
import type { Handlers } from '../../platform/http/handlers';

export const siteHandlers: Handlers<typeof siteRoutes> = {};
