import type { policyRoutes } from '@lanyard/core/api/policy';
import type { Handlers } from '../../platform/http/handlers';
import { changePolicy } from './actions';
import { loadPolicy } from './queries';

export const policyHandlers: Handlers<typeof policyRoutes> = {
  getPolicy: ({ db }) => loadPolicy(db),
  updatePolicy: (call, { body }) => changePolicy(call, body),
};
