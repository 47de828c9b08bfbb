import type { peopleRoutes } from '@lanyard/core/api/people';
import type { Handlers } from '../../platform/http/handlers';

export const peopleHandlers: Handlers<typeof peopleRoutes> = {};
