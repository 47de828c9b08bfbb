import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';
import { clientFor } from '../server/client';
import type { Person, TestCompany } from '../server/company';
import { leaveOffice } from '../server/leave-steps';
import type { ServerProcess } from '../server/process';
import { about, ON_SITE } from '../server/steps';
import { getLiveUrl } from './fixtures';
import { expectNoViolations, expectPhotoFilesToExist } from './invariants';
import { waitForAllMail } from './mail';
import { SMALL_PHOTO } from './photo';
import { listAcknowledgedWrites, listStoredWrites } from './writes';

const CLIENT_COUNT = 4;
/** Keeps a client that retries an upload below the rate limit of 300 a minute. */
const RETRY_DELAY_MS = 250;

interface LoadOptions {
  getServerUrl: () => string | Promise<string>;
  /** The pause of each client before each call. */
  thinkTimeMs?: number;
}

/** Starts clients that clock in, claim, withdraw and take leave, with every decision, until `stopAndVerify`. */
export async function startLoad(company: TestCompany, { getServerUrl, thinkTimeMs = 0 }: LoadOptions) {
  const { manager, finance } = await company.hireTeam();
  const { admin, grantOf, leave } = await leaveOffice(company);
  const site = await company.addSite();
  const staffUsers: Person[] = [];
  const acknowledgedWrites: string[] = [];
  let retryCount = 0;
  let isStopping = false;

  const abortController = new AbortController();
  onTestFinished(() => abortController.abort());

  /** Returns null if the connection fails before the whole response arrives. */
  async function trySend(caller: Person, routeName, input) {
    const client = clientFor(await getServerUrl(), caller.token);
    try {
      const response = await client.send(routeName, input);
      return { status: response.status, body: await response.json() };
    } catch {
      return null;
    }
  }

  /** Retries with the same Idempotency-Key after a connection failure or a 5xx. */
  async function callWithRetry(caller: Person, routeName, input) {
    const headers = { 'idempotency-key': crypto.randomUUID() };
    await sleep(thinkTimeMs);
    let response = await trySend(caller, routeName, { ...input, headers });
    while (!response || response.status >= 500) {
      retryCount++;
      await sleep(RETRY_DELAY_MS, undefined, { signal: abortController.signal });
      response = await trySend(caller, routeName, { ...input, headers });
    }
    expect(response.status, `${routeName}: ${response.body.message}`).toBe(200);
    acknowledgedWrites.push(...listAcknowledgedWrites(routeName, response.body));
    return response.body;
  }

  async function runWorkflow(staff: Person) {
    const photo = await callWithRetry(staff, 'uploadPhoto', {
      file: { name: 'receipt.jpg', bytes: SMALL_PHOTO },
    });
    const draft = await callWithRetry(staff, 'createClaim', {
      body: { amount: '20', category: 'meals', expenseDate: company.today(), photoIds: [photo.id] },
    });
    const claim = await callWithRetry(staff, 'submitClaim', { params: { id: draft.id }, body: ON_SITE });
    await callWithRetry(manager, 'approveRequest', about(claim));

    const withdrawal = await callWithRetry(staff, 'requestWithdrawal', { body: { amount: '10' } });
    await callWithRetry(finance, 'payRequest', about(withdrawal));

    await callWithRetry(admin, 'setEntitlements', grantOf(1, { userIds: [staff.id] }));
    const leaveRequest = await callWithRetry(staff, 'requestLeave', leave('2027-03-01'));
    await callWithRetry(manager, 'approveRequest', about(leaveRequest));

    await callWithRetry(staff, 'clockIn', { body: { ...ON_SITE, siteId: site.id } });
    await callWithRetry(staff, 'clockOut', { body: ON_SITE });
  }

  async function runClient() {
    while (!isStopping) {
      const staff = await company.hire({ managerId: manager.id });
      staffUsers.push(staff);
      await runWorkflow(staff);
    }
  }

  const clients = Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
  // `waitForProgress` and `stopAndVerify` rethrow a client's error.
  clients.catch(() => undefined);

  return {
    getRetryCount: () => retryCount,

    /** Waits until the server has acknowledged `writeCount` more writes. */
    async waitForProgress(writeCount = 2 * CLIENT_COUNT) {
      const targetCount = acknowledgedWrites.length + writeCount;
      while (acknowledgedWrites.length < targetCount) await Promise.race([clients, sleep(10)]);
    },

    /** Lets each client finish its workflow, verifies the writes, invariants, photos and mail, and returns counts. */
    async stopAndVerify() {
      isStopping = true;
      await clients;
      expect(await listStoredWrites(company, staffUsers)).toEqual([...acknowledgedWrites].sort());
      await expectNoViolations(company, staffUsers);
      await expectPhotoFilesToExist(company);
      return { writeCount: acknowledgedWrites.length, retryCount, ...(await waitForAllMail(company)) };
    },
  };
}

/** Starts a slower load, which keeps the mail backlog small while a test waits for a timeout in `server`. */
export function startPacedLoad(company: TestCompany, server: ServerProcess) {
  return startLoad(company, { getServerUrl: () => getLiveUrl(server), thinkTimeMs: 100 });
}
