import { defineRoutes } from './route';

export const leadRoutes = defineRoutes({});
