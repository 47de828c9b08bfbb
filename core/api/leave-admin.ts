import { defineRoutes } from './route';

export const leaveAdminRoutes = defineRoutes({});
