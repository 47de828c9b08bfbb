import { routes } from '@lanyard/core/api';
import { expect } from 'vitest';
import { test } from './fixtures';
import { getValidRequest, ROUTE_NAMES } from './matrix';
import type { Scenario } from './scenario';

const PROTECTED_COLUMNS = {
  users: ['email', 'roles', 'managerId', 'bankLast4', 'authSubject'],
  sessions: ['userId', 'suspended'],
  requests: ['targetType', 'userId', 'status', 'decidedBy', 'paidAt'],
  approvalActions: ['actorId', 'action', 'at'],
  attendance: ['userId', 'clockInAt', 'reviewedBy'],
  photos: ['ownerId'],
  leads: ['ownerId'],
  meetings: ['ownerId'],
  paymentRuns: ['createdBy', 'paidAt'],
};

/** The only routes whose body may set a user's roles, manager or bank account. */
const USER_ADMIN_ROUTES = ['createUser', 'updateUser'];

const JSON_WRITE_ROUTES = ROUTE_NAMES.filter((name) => routes[name].method !== 'GET' && !routes[name].upload);

function buildProtectedFields({ users }: Scenario, routeName) {
  const userId = users.formerManager.id;
  const instant = '2027-01-04T08:00:00+08:00';
  return {
    status: 'approved',
    authSubject: 'tenant/object',
    userId,
    ownerId: userId,
    actorId: userId,
    decidedBy: userId,
    reviewedBy: userId,
    createdBy: userId,
    paidAt: instant,
    clockInAt: instant,
    ...(!USER_ADMIN_ROUTES.includes(routeName) && {
      roles: ['staff', 'admin'],
      managerId: userId,
      bankLast4: '9999',
    }),
  };
}

/** Sends the valid request of `routeName` with `extraFields` in its body, and returns the protected columns. */
async function getStateAfterWrite(scenario: Scenario, routeName, extraFields: object) {
  const { caller, input } = getValidRequest(scenario, routeName);
  await scenario.users[caller].call(routeName, { ...input, body: { ...input.body, ...extraFields } });

  const state = {};
  for (const [table, columns] of Object.entries(PROTECTED_COLUMNS)) {
    const rows = await scenario.company.db.selectFrom(table).select(columns).execute();
    state[table] = rows.map((row) => JSON.stringify(row)).sort();
  }
  await scenario.restore();
  return state;
}

test.for(JSON_WRITE_ROUTES)(
  '%s ignores a status, owner or role in its body',
  async (routeName, { scenario }) => {
    const expected = await getStateAfterWrite(scenario, routeName, {});
    const actual = await getStateAfterWrite(scenario, routeName, buildProtectedFields(scenario, routeName));
    expect(actual).toEqual(expected);
  },
);
