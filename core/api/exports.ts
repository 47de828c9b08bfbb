import { z } from 'zod';
import { EXPORT_KINDS, EXPORTERS } from '../rules/exports';
import { day } from './fields';
import { defineRoutes } from './route';

export const period = z.object({ from: day, to: day });

export const exportRoutes = defineRoutes({
  getExport: {
    method: 'GET',
    path: '/exports/:kind',
    summary: 'A range of days as CSV, both ends included. Claims, payouts and wallets are for finance only',
    access: EXPORTERS,
    params: z.object({ kind: z.enum(EXPORT_KINDS) }),
    query: period,
    answer: 'file',
  },
});
