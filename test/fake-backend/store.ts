import type { Attendance, Site } from '@lanyard/core/api/attendance';
import type { CompanyPolicy, User } from '@lanyard/core/api/home';
import type { Lead, Meeting } from '@lanyard/core/api/leads';
import type { LeaveBalance } from '@lanyard/core/api/leave';
import type { ApprovalAction } from '@lanyard/core/api/requests';
import type { Instant } from '@lanyard/core/rules/calendar';
import type { AnyRequest } from '@lanyard/core/rules/kinds';
import { withRoles } from '@lanyard/core/rules/people';
import type { Image } from '@lanyard/server/features/photos/images';
import { v7 as createId } from 'uuid';
import { SEED_ANNUAL_LEAVE_DAYS, SEED_POLICY, SEED_SITES, SEED_USERS, type SeedUser } from './seed';

export interface Session {
  token: string;
  user: User;
  needsCode: boolean;
  createdAtMs: number;
  lastUsedAtMs: number;
}

export interface StoredChallenge {
  id: string;
  user: User;
  code: string;
  sentAtMs: number;
  /** The suspended session that the code renews; null for a new sign-in. */
  session: Session | null;
}

export interface CodeHistory {
  wrongCodeCount: number;
  lockedUntilMs: number | null;
  /** Newest first. */
  sendTimesMs: number[];
}

export type StoredLead = Omit<Lead, 'nextMeeting'>;

/** The whole state of the fake backend. Arrays are in insertion order, and maps are keyed by id unless noted. */
export interface Store {
  policy: CompanyPolicy;
  users: User[];
  sites: Site[];
  /** Annual leave is first. */
  leaveTypes: Pick<LeaveBalance, 'leaveTypeId' | 'name' | 'paid' | 'grantedDays'>[];
  nonceByAttemptId: Map<string, string>;
  challenges: Map<string, StoredChallenge>;
  codeHistoryByUserId: Map<string, CodeHistory>;
  sessionByToken: Map<string, Session>;
  responseByIdempotencyKey: Map<string, Promise<unknown>>;
  attendance: Attendance[];
  photos: Map<string, Image & { ownerId: string }>;
  requests: Map<string, AnyRequest>;
  deciderIdByRequestId: Map<string, string>;
  timeline: ApprovalAction[];
  leads: Map<string, StoredLead>;
  meetings: Map<string, Meeting>;
}

function createUser(seedUser: SeedUser, createdAt: Instant, managerId: string | null = null): User {
  const roles = withRoles(seedUser.roles);
  return { ...seedUser, id: createId(), roles, managerId, bankLast4: '1234', employeeNo: null, createdAt };
}

function createUsers(createdAt: Instant, withApprovers: boolean): User[] {
  if (!withApprovers) return [createUser(SEED_USERS.staff, createdAt)];
  const manager = createUser(SEED_USERS.manager, createdAt);
  return [
    createUser(SEED_USERS.staff, createdAt, manager.id),
    manager,
    createUser(SEED_USERS.finance, createdAt),
  ];
}

export function createSeededStore(now: Instant, withApprovers: boolean): Store {
  return {
    policy: SEED_POLICY,
    users: createUsers(now, withApprovers),
    sites: SEED_SITES.map((site) => ({ ...site, id: createId(), active: true })),
    leaveTypes: [
      { leaveTypeId: createId(), name: 'Annual', paid: true, grantedDays: SEED_ANNUAL_LEAVE_DAYS },
      { leaveTypeId: createId(), name: 'Sick', paid: true, grantedDays: null },
      { leaveTypeId: createId(), name: 'Unpaid', paid: false, grantedDays: null },
    ],
    nonceByAttemptId: new Map(),
    challenges: new Map(),
    codeHistoryByUserId: new Map(),
    sessionByToken: new Map(),
    responseByIdempotencyKey: new Map(),
    attendance: [],
    photos: new Map(),
    requests: new Map(),
    deciderIdByRequestId: new Map(),
    timeline: [],
    leads: new Map(),
    meetings: new Map(),
  };
}
