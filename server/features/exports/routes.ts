import type { exportRoutes } from '@lanyard/core/api/exports';
import type { Handlers } from '../../platform/http/handlers';

export const exportHandlers: Handlers<typeof exportRoutes> = {};
