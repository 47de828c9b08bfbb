import type { Routes } from '@lanyard/core/api';
import type { FakeHandlers } from '../context';
import { attendanceHandlers } from './attendance';
import { authHandlers } from './auth';
import { claimHandlers } from './claims';
import { homeHandlers } from './home';
import { leadHandlers } from './leads';
import { leaveHandlers } from './leave';
import { medicalHandlers } from './medical';
import { overtimeHandlers } from './overtime';
import { photoHandlers } from './photos';
import { requestHandlers } from './requests';
import { walletHandlers } from './wallet';

/** Administration, corrections, My team, payment runs, imports and exports are not implemented. */
export const handlers: Partial<FakeHandlers<Routes>> = {
  getHealth: () => ({ status: 'ok' }),
  ...attendanceHandlers,
  ...authHandlers,
  ...claimHandlers,
  ...homeHandlers,
  ...leadHandlers,
  ...leaveHandlers,
  ...medicalHandlers,
  ...overtimeHandlers,
  ...photoHandlers,
  ...requestHandlers,
  ...walletHandlers,
};
