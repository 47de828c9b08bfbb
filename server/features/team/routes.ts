import type { teamRoutes } from '@lanyard/core/api/team';
import type { Handlers } from '../../platform/http/handlers';

export const teamHandlers: Handlers<typeof teamRoutes> = {};
