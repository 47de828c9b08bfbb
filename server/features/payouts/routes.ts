import type { payoutRoutes } from '@lanyard/core/api/payouts';
import type { Handlers } from '../../platform/http/handlers';

export const payoutHandlers: Handlers<typeof payoutRoutes> = {};
