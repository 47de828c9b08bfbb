import type { Routes } from '@lanyard/core/api';
import type { Handlers } from '../platform/http/handlers';
import type { Job } from '../platform/jobs';
import { sendLetter } from '../platform/mail/letters';
import { autoClose } from './attendance/jobs';
import { attendanceHandlers } from './attendance/routes';
import { authHandlers } from './auth/routes';
import { claimHandlers } from './claims/routes';
import { homeHandlers } from './home/routes';
import { photoHandlers } from './photos/routes';
import { announce } from './requests/announce';
import { requestHandlers } from './requests/routes';
import { serviceHandlers } from './service/routes';
import { walletHandlers } from './wallet/routes';

export const handlers: Handlers<Routes> = {
  ...attendanceHandlers,
  ...authHandlers,
  ...claimHandlers,
  ...homeHandlers,
  ...photoHandlers,
  ...requestHandlers,
  ...serviceHandlers,
  ...walletHandlers,
};

export const jobs: Job[] = [announce, autoClose, sendLetter];
