import type { overtimeRoutes } from '@lanyard/core/api/overtime';
import type { Handlers } from '../../platform/http/handlers';

export const overtimeHandlers: Handlers<typeof overtimeRoutes> = {};
