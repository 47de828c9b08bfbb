import { z } from 'zod';
import { ROLES } from '../rules/people';
import { attendance } from './attendance';
import { id, instant, money } from './fields';
import { upcomingMeeting } from './leads';
import { defineRoutes, STAFF } from './route';

export const user = z.object({
  id,
  displayName: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  managerId: id.nullable(),
  bankLast4: z.string().nullable(),
  employeeNo: z.string().nullable(),
  createdAt: instant,
});
export type User = z.output<typeof user>;

export const policy = z.object({
  medicalAnnualCap: money,
  claimMaxPerItem: money,
  minWithdrawal: money,
  supportNote: z.string(),
});
export type CompanyPolicy = z.output<typeof policy>;

const company = z.object({ name: z.string(), currency: z.string(), timeZone: z.string() });
export type Company = z.output<typeof company>;

const home = z.object({
  now: instant,
  company,
  policy,
  user,
  managerName: z.string().nullable(),
  /** The open record or, failing that, the last one that ended today. */
  attendance: attendance.nullable(),
  walletAvailable: money,
  mineWaiting: z.int(),
  toDecide: z.int(),
  /** Auto-closed and mocked records of my team. */
  toReview: z.int(),
  annualLeaveLeft: z.number(),
  nextMeeting: upcomingMeeting.nullable(),
});
export type Home = z.output<typeof home>;

export const homeRoutes = defineRoutes({
  getMe: { method: 'GET', path: '/me', summary: 'The signed-in user', access: STAFF, answer: user },
  getHome: { method: 'GET', path: '/home', summary: 'All that Home shows', access: STAFF, answer: home },
});
