import type { leaveRoutes } from '@lanyard/core/api/leave';
import type { Handlers } from '../../platform/http/handlers';

export const leaveHandlers: Handlers<typeof leaveRoutes> = {};
