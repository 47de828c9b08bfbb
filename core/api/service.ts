import { z } from 'zod';
import { defineRoutes } from './route';

export const serviceRoutes = defineRoutes({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server and its database answer',
    access: 'anyone',
    answer: z.object({ status: z.literal('ok') }),
  },
  getOpenApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    access: 'anyone',
    answer: z.looseObject({}),
  },
});
