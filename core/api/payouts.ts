import { defineRoutes } from './route';

export const payoutRoutes = defineRoutes({});
