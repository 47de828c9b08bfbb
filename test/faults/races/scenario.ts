import { routes } from '@lanyard/core/api';
import { shiftDay } from '@lanyard/core/rules/calendar';
import fc from 'fast-check';
import { expect } from 'vitest';
import { clientFor } from '../../server/client';
import type { TestCompany } from '../../server/company';
import { leaveOffice } from '../../server/leave-steps';
import { about, ON_SITE, submitClaim, uploadPhoto } from '../../server/steps';
import { expectLeaveBalanceToMatch, expectNoViolations } from '../invariants';
import { SMALL_PHOTO } from '../photo';
import { listAcknowledgedWrites, listStoredWrites } from '../writes';
import {
  AUTO_CLOSED_DAYS_AGO,
  getClosingYear,
  OPERATION_BUILDERS,
  type OperationContext,
  type OperationName,
  type Snapshot,
} from './operations';

const BATCH_SIZE = 10;
const BATCH_COUNT = 10;
export const OPERATIONS_PER_SCENARIO = BATCH_SIZE * BATCH_COUNT;

/** Two server processes on the database of one company. */
export interface Cluster {
  company: TestCompany;
  serverUrls: string[];
  siteId: string;
}

interface Operation {
  /** The first route in this list that has a valid target is called. */
  routeNames: OperationName[];
  userIndex: number;
  serverIndex: number;
  variant: number;
  /** When the call is repeated on the other server with the same Idempotency-Key. */
  retry: 'never' | 'concurrently' | 'afterwards';
}

export interface Outcome {
  routeName: OperationName;
  status: number;
  body;
}

/** Generates a list of batches. Batches run in sequence, and the operations of one batch run concurrently. */
export function buildScenarioArbitrary(routeNames: OperationName[]): fc.Arbitrary<Operation[][]> {
  const operation = fc.record({
    routeNames: fc.shuffledSubarray(routeNames, { minLength: routeNames.length }),
    userIndex: fc.nat(1),
    serverIndex: fc.nat(1),
    variant: fc.nat(9),
    retry: fc.oneof(
      { arbitrary: fc.constant('never'), weight: 4 },
      { arbitrary: fc.constantFrom('concurrently', 'afterwards'), weight: 1 },
    ),
  });
  const batch = fc.array(operation, { minLength: BATCH_SIZE, maxLength: BATCH_SIZE });
  return fc.array(batch, { minLength: BATCH_COUNT, maxLength: BATCH_COUNT });
}

/** Creates a staff member with a photo, 1,000.00 in the wallet and an auto-closed attendance record. */
async function createStaffMember({ company, siteId }: Cluster, manager, today: string) {
  const user = await company.hire({ managerId: manager.id });
  const photo = await uploadPhoto(user, SMALL_PHOTO);
  await manager.call(
    'approveRequest',
    about(await submitClaim(user, { amount: '1000', photoIds: [photo.id] })),
  );

  const date = shiftDay(today, -AUTO_CLOSED_DAYS_AGO);
  const autoClosedId = crypto.randomUUID();
  await company.db
    .insertInto('attendance')
    .values({
      id: autoClosedId,
      userId: user.id,
      siteId,
      clockInAt: `${date} 07:00`,
      clockOutAt: `${date} 23:00`,
      autoClosed: true,
      clockInLat: ON_SITE.lat,
      clockInLng: ON_SITE.lng,
      accuracyM: ON_SITE.accuracyM,
      distanceM: 0,
    })
    .execute();
  return { ...user, photoId: photo.id, autoClosedId };
}

async function readSnapshot({ db }: TestCompany, staffIds: string[]): Promise<Snapshot> {
  const staffRequests = db.selectFrom('requests').where('userId', 'in', staffIds);
  const requests = await staffRequests.selectAll().orderBy('createdAt', 'desc').execute();
  const openRuns = await db
    .selectFrom('paymentRuns')
    .select(['id', 'version'])
    .where('id', 'in', staffRequests.select('paymentRunId'))
    .orderBy('createdAt', 'desc')
    .execute();
  return { requests, openRuns };
}

/** Sends one operation and its retry. Returns the successful outcome if there is one, and otherwise the first. */
async function runOperation(
  { serverUrls }: Cluster,
  { routeNames, serverIndex, retry }: Operation,
  context: OperationContext,
): Promise<Outcome> {
  const routeName = routeNames.find((name) => OPERATION_BUILDERS[name](context));
  const { caller, ...input } = OPERATION_BUILDERS[routeName](context);
  const headers = { 'idempotency-key': crypto.randomUUID() };

  async function sendTo(url: string): Promise<Outcome> {
    const response = await clientFor(url, caller.token).send(routeName, { ...input, headers });
    expect(response.status, `status of ${routeName}`).toBeOneOf([200, 409, 422]);
    return { routeName, status: response.status, body: await response.json() };
  }

  const attempts = [sendTo(serverUrls[serverIndex])];
  if (retry === 'afterwards') await attempts[0];
  // Only a POST takes an Idempotency-Key.
  if (retry !== 'never' && routes[routeName].method === 'POST')
    attempts.push(sendTo(serverUrls[1 - serverIndex]));

  const [first, second = first] = await Promise.all(attempts);
  // A concurrent retry can be refused before the first attempt starts. Any other retry of a success is a replay.
  if (first.status === 200 && (second.status === 200 || retry === 'afterwards'))
    expect(second).toEqual(first);
  return second.status === 200 ? second : first;
}

/** Runs `batches` for a new team, checks the invariants after each batch, and returns every outcome. */
export async function runScenario(cluster: Cluster, batches: Operation[][]): Promise<Outcome[]> {
  const { company, serverUrls, siteId } = cluster;
  const today = company.today();
  const year = getClosingYear(today);

  // A carry-over updates every active user, so the users of earlier scenarios are deactivated.
  await company.db.updateTable('users').set({ active: false }).where('active', 'is', true).execute();
  const { admin, annual: leaveTypeId, grant } = await leaveOffice(company);
  const manager = await company.hire({ roles: ['approver'] });
  const financeUsers = [
    await company.hire({ roles: ['finance'] }),
    await company.hire({ roles: ['finance'] }),
  ];
  const staffUsers = [
    await createStaffMember(cluster, manager, today),
    await createStaffMember(cluster, manager, today),
  ];
  const staffIds = staffUsers.map(({ id }) => id);
  await grant(5, { year, userIds: staffIds });
  const setupWrites = await listStoredWrites(company, staffUsers);

  const outcomes: Outcome[] = [];
  for (const batch of batches) {
    const sharedContext = {
      ...(await readSnapshot(company, staffIds)),
      manager,
      admin,
      staffIds,
      siteId,
      leaveTypeId,
      today,
    };
    const pendingOutcomes = batch.map((operation) => {
      const { userIndex, variant } = operation;
      const context = {
        ...sharedContext,
        staff: staffUsers[userIndex],
        finance: financeUsers[userIndex],
        variant,
      };
      return runOperation(cluster, operation, context);
    });
    outcomes.push(...(await Promise.all(pendingOutcomes)));
    await expectNoViolations(company, staffUsers);
  }

  const acknowledgedWrites = outcomes
    .filter(({ status }) => status === 200)
    .flatMap(({ routeName, body }) => listAcknowledgedWrites(routeName, body));
  expect(await listStoredWrites(company, staffUsers)).toEqual([...setupWrites, ...acknowledgedWrites].sort());
  for (const user of staffUsers) {
    await expectLeaveBalanceToMatch(company, { ...user, ...clientFor(serverUrls[0], user.token) }, year);
    await expectLeaveBalanceToMatch(company, { ...user, ...clientFor(serverUrls[1], user.token) }, year + 1);
  }
  return outcomes;
}
