import { defineRoutes } from './route';

export const siteRoutes = defineRoutes({});
