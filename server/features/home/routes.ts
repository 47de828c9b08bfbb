import type { homeRoutes } from '@lanyard/core/api/home';
import type { Handlers } from '../../platform/http/handlers';
import { loadHome } from './queries';

export const homeHandlers: Handlers<typeof homeRoutes> = {
  getMe: async ({ user }) => user,
  getHome: loadHome,
};
