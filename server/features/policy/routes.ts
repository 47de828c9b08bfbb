import type { policyRoutes } from '@lanyard/core/api/policy';
import type { Handlers } from '../../platform/http/handlers';

export const policyHandlers: Handlers<typeof policyRoutes> = {};
