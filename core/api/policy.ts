import { defineRoutes } from './route';

export const policyRoutes = defineRoutes({});
