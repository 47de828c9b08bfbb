import type { leaveAdminRoutes } from '@lanyard/core/api/leave-admin';
import type { Handlers } from '../../platform/http/handlers';

export const leaveAdminHandlers: Handlers<typeof leaveAdminRoutes> = {};
