import { attendanceRoutes } from './attendance';
import { auditRoutes } from './audit';
import { authRoutes } from './auth';
import { checklistRoutes } from './checklist';
import { claimRoutes } from './claims';
import { correctionRoutes } from './corrections';
import { exportRoutes } from './exports';
import { homeRoutes } from './home';
import { importRoutes } from './imports';
import { leadRoutes } from './leads';
import { leaveRoutes } from './leave';
import { leaveAdminRoutes } from './leave-admin';
import { medicalRoutes } from './medical';
import { overtimeRoutes } from './overtime';
import { payoutRoutes } from './payouts';
import { peopleRoutes } from './people';
import { photoRoutes } from './photos';
import { policyRoutes } from './policy';
import { requestRoutes } from './requests';
import { serviceRoutes } from './service';
import { siteRoutes } from './sites';
import { teamRoutes } from './team';
import { walletRoutes } from './wallet';

/** Every route. The app's client, the server, the fake backend and the OpenAPI document come from it. */
export const routes = {
  ...attendanceRoutes,
  ...auditRoutes,
  ...authRoutes,
  ...checklistRoutes,
  ...claimRoutes,
  ...correctionRoutes,
  ...exportRoutes,
  ...homeRoutes,
  ...importRoutes,
  ...leadRoutes,
  ...leaveAdminRoutes,
  ...leaveRoutes,
  ...medicalRoutes,
  ...overtimeRoutes,
  ...payoutRoutes,
  ...peopleRoutes,
  ...photoRoutes,
  ...policyRoutes,
  ...requestRoutes,
  ...serviceRoutes,
  ...siteRoutes,
  ...teamRoutes,
  ...walletRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

export const API_PREFIX = '/api';

/** `true` on a response that repeats the first response to its Idempotency-Key. */
export const REPLAYED_HEADER = 'idempotent-replayed';
