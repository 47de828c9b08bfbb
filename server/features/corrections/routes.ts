import type { correctionRoutes } from '@lanyard/core/api/corrections';
import type { Handlers } from '../../platform/http/handlers';

export const correctionHandlers: Handlers<typeof correctionRoutes> = {};
