import { findServer } from '@lanyard/dev/server/databases';
import { openPool } from '@lanyard/server/platform/database/connection';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { clientFor } from '../server/client';
import { submitClaim } from '../server/steps';
import { getLiveUrl, POLL_OPTIONS, terminateConnections, test, waitForBlockedQuery } from './fixtures';
import { startLoad } from './load';
import { waitForAllMail } from './mail';
import { IS_LONG_RUN, TEST_TIMEOUT_MS } from './scale';

const KILL_COUNT = IS_LONG_RUN ? 50 : 3;
const DISCONNECT_COUNT = IS_LONG_RUN ? 50 : 8;
const WRITES_BETWEEN_FAULTS = IS_LONG_RUN ? 50 : 10;

/** Allows or refuses new connections to `databaseName`. Existing connections stay open. */
async function setConnectionsAllowed(databaseName: string, isAllowed: boolean) {
  const pool = openPool(await findServer());
  await pool.query(`alter database ${databaseName} allow_connections ${isAllowed}`);
  await pool.end();
}

describe('crashes', { timeout: TEST_TIMEOUT_MS }, () => {
  test(`${KILL_COUNT} SIGKILLs under load lose and duplicate no write`, async ({
    company,
    startTestServer,
    annotate,
  }) => {
    let pendingServer = startTestServer();
    const load = await startLoad(company, { getServerUrl: async () => (await pendingServer).url });

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      const server = await pendingServer;
      // A varying write count moves the kill to different steps of the workflow.
      await load.waitForProgress(WRITES_BETWEEN_FAULTS + (killIndex % 11));
      pendingServer = server.stop('SIGKILL').then(() => startTestServer());
    }

    const counts = await load.stopAndVerify();
    expect(counts.retryCount).toBeGreaterThan(0);
    await annotate(JSON.stringify(counts));
  });

  test(`${DISCONNECT_COUNT} database disconnects under load lose and duplicate no write`, async ({
    company,
    startTestServer,
    annotate,
  }) => {
    const server = await startTestServer();
    const load = await startLoad(company, { getServerUrl: () => getLiveUrl(server) });

    for (let disconnectIndex = 0; disconnectIndex < DISCONNECT_COUNT; disconnectIndex++) {
      await load.waitForProgress(WRITES_BETWEEN_FAULTS);
      expect(await terminateConnections(company)).toBeGreaterThan(0);
    }

    const counts = await load.stopAndVerify();
    expect(counts.retryCount).toBeGreaterThan(0);
    await annotate(JSON.stringify(counts));
  });

  test('the server survives a database disconnect while it records a completed job', async ({
    company,
    startTestServer,
    team,
  }) => {
    const { db } = company;
    const server = await startTestServer();
    // The first lock pauses the mail job at its last query. The second then blocks the deletion of the job's row.
    const jobBlocker = await db.startTransaction().execute();
    await sql`lock table delivery_faults`.execute(jobBlocker);
    await submitClaim(team.staff);
    await waitForBlockedQuery(company, 'delivery_faults');
    await db.transaction().execute(async (completionBlocker) => {
      await sql`select from graphile_worker._private_jobs for update`.execute(completionBlocker);
      await jobBlocker.commit().execute();
      await waitForBlockedQuery(company, '_private_jobs');

      await terminateConnections(company);
    });

    await submitClaim(team.staff);
    await Promise.race([waitForAllMail(company), server.waitForExit()]);
    expect(server.child.exitCode, server.getOutput()).toBeNull();
  });

  test('requests and jobs resume after the database has refused connections', async ({
    company,
    startTestServer,
    team,
  }) => {
    const server = await startTestServer();
    const client = clientFor(server.url, team.staff.token);
    const databaseName = new URL(company.databaseUrl).pathname.slice(1);

    await setConnectionsAllowed(databaseName, false);
    // A connection that is still being established misses one termination, so each poll repeats it.
    async function disconnectAndGetHealthStatus() {
      await terminateConnections(company);
      return (await client.send('getHealth')).status;
    }
    await expect.poll(disconnectAndGetHealthStatus, POLL_OPTIONS).toBe(503);
    // The job worker logs its refused reconnection with the database name.
    await expect.poll(server.getOutput, POLL_OPTIONS).toContain(databaseName);
    await setConnectionsAllowed(databaseName, true);

    await submitClaim(client);
    expect(await waitForAllMail(company)).toMatchObject({ mailCount: 1 });
  });
});
