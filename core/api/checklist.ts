import { defineRoutes } from './route';

export const checklistRoutes = defineRoutes({});
