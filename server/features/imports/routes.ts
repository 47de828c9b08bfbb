import type { importRoutes } from '@lanyard/core/api/imports';
import type { Handlers } from '../../platform/http/handlers';

export const importHandlers: Handlers<typeof importRoutes> = {};
