import type { auditRoutes } from '@lanyard/core/api/audit';
import type { Handlers } from '../../platform/http/handlers';

export const auditHandlers: Handlers<typeof auditRoutes> = {};
