import type { leadRoutes } from '@lanyard/core/api/leads';
import type { Handlers } from '../../platform/http/handlers';

export const leadHandlers: Handlers<typeof leadRoutes> = {};
