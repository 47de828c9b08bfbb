import { attendanceRoutes } from './attendance';
import { authRoutes } from './auth';
import { claimRoutes } from './claims';
import { homeRoutes } from './home';
import { photoRoutes } from './photos';
import { requestRoutes } from './requests';
import { serviceRoutes } from './service';
import { walletRoutes } from './wallet';

/** Every route. The app's client, the server, the fake backend and the OpenAPI document come from it. */
export const routes = {
  ...attendanceRoutes,
  ...authRoutes,
  ...claimRoutes,
  ...homeRoutes,
  ...photoRoutes,
  ...requestRoutes,
  ...serviceRoutes,
  ...walletRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

export const API_PREFIX = '/api';
