import type { medicalRoutes } from '@lanyard/core/api/medical';
import type { Handlers } from '../../platform/http/handlers';

export const medicalHandlers: Handlers<typeof medicalRoutes> = {};
