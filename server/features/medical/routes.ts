import type { medicalRoutes } from '@lanyard/core/api/medical';
import type { Handlers } from '../../platform/http/handlers';
import { myRequests } from '../requests/mine';
import { requestMedical } from './actions';
import { myAllowance } from './queries';

export const medicalHandlers: Handlers<typeof medicalRoutes> = {
  listMedical: (call, { query }) => myRequests(call, { ...query, targetType: 'medical' }),
  getMedicalAllowance: myAllowance,
  requestMedical: (call, { body }) => requestMedical(call, body),
};
