import { z } from 'zod';
import { NEEDS } from '../rules/people';
import { NEEDED_LIMITS } from '../rules/policy';
import { id, instant } from './fields';
import { page, pageQuery } from './paging';
import { targetType } from './requests';
import { ADMIN, defineRoutes } from './route';

const checklist = z.object({
  unsetLimits: z.array(z.enum(NEEDED_LIMITS)),
  /** How many active people lack each thing. */
  peopleWithout: z.record(z.enum(NEEDS), z.int()),
  activeSites: z.int(),
  requestsWithoutApprover: z.int(),
  inFinance: z.int(),
  /** Each channel whose last attempt failed. */
  deliveryFaults: z.array(z.object({ channel: z.enum(['mail', 'sms']), reason: z.string(), at: instant })),
});
export type Checklist = z.output<typeof checklist>;

const strandedRequest = z.object({
  targetType,
  targetId: id,
  userId: id,
  requesterName: z.string(),
  submittedAt: instant,
});
export type StrandedRequest = z.output<typeof strandedRequest>;

export const checklistRoutes = defineRoutes({
  getChecklist: {
    method: 'GET',
    path: '/admin/checklist',
    summary: 'What is still to set up, or has stopped working',
    access: ADMIN,
    answer: checklist,
  },
  listStrandedRequests: {
    method: 'GET',
    path: '/admin/checklist/requests',
    summary: 'Pending requests that nobody can decide: whose and of what kind, never their contents',
    access: ADMIN,
    query: pageQuery,
    answer: page(strandedRequest),
  },
});
