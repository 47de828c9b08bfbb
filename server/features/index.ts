import type { Routes } from '@lanyard/core/api';
import type { Handlers } from '../platform/http/handlers';
import type { Job } from '../platform/jobs';
import { sendLetter } from '../platform/mail/letters';
import { attendanceJobs } from './attendance/jobs';
import { attendanceHandlers } from './attendance/routes';
import { auditHandlers } from './audit/routes';
import { authHandlers } from './auth/routes';
import { checklistHandlers } from './checklist/routes';
import { claimHandlers } from './claims/routes';
import { correctionHandlers } from './corrections/routes';
import { exportHandlers } from './exports/routes';
import { homeHandlers } from './home/routes';
import { housekeepingJobs } from './housekeeping/jobs';
import { importHandlers } from './imports/routes';
import { leadHandlers } from './leads/routes';
import { leaveHandlers } from './leave/routes';
import { leaveAdminHandlers } from './leave-admin/routes';
import { medicalHandlers } from './medical/routes';
import { overtimeHandlers } from './overtime/routes';
import { payoutHandlers } from './payouts/routes';
import { peopleHandlers } from './people/routes';
import { photoHandlers } from './photos/routes';
import { policyHandlers } from './policy/routes';
import { requestJobs } from './requests/jobs';
import { requestHandlers } from './requests/routes';
import { serviceHandlers } from './service/routes';
import { siteHandlers } from './sites/routes';
import { teamHandlers } from './team/routes';
import { walletHandlers } from './wallet/routes';

export const handlers: Handlers<Routes> = {
  ...attendanceHandlers,
  ...auditHandlers,
  ...authHandlers,
  ...checklistHandlers,
  ...claimHandlers,
  ...correctionHandlers,
  ...exportHandlers,
  ...homeHandlers,
  ...importHandlers,
  ...leadHandlers,
  ...leaveAdminHandlers,
  ...leaveHandlers,
  ...medicalHandlers,
  ...overtimeHandlers,
  ...payoutHandlers,
  ...peopleHandlers,
  ...photoHandlers,
  ...policyHandlers,
  ...requestHandlers,
  ...serviceHandlers,
  ...siteHandlers,
  ...teamHandlers,
  ...walletHandlers,
};

export const jobs: Job[] = [...attendanceJobs, ...housekeepingJobs, ...requestJobs, sendLetter];
