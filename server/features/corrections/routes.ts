import type { correctionRoutes } from '@lanyard/core/api/corrections';
import type { Handlers } from '../../platform/http/handlers';
import { loadRecord } from '../attendance/actions';
import { proposeMissedDay, proposeRealEnd } from './actions';

export const correctionHandlers: Handlers<typeof correctionRoutes> = {
  getAttendance: async (call, { params }) => (await loadRecord(call, params.id)).record,
  proposeRealEnd: (call, { params, body }) => proposeRealEnd(call, params.id, body),
  proposeMissedDay: (call, { body }) => proposeMissedDay(call, body),
};
