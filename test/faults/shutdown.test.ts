import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { clientFor } from '../server/client';
import { submitClaim } from '../server/steps';
import { POLL_OPTIONS, test, waitForBlockedQuery } from './fixtures';
import { TEST_TIMEOUT_MS } from './scale';

/** Below Fastify's keep-alive timeout of 72 s, after which an open connection would close anyway. */
const EXIT_TIMEOUT_MS = 60_000;

/** Locks `tableName`, calls `startWork`, and sends SIGTERM while the server is blocked on that table. */
async function terminateWhileBlocked(company, server, tableName: string, startWork) {
  let pendingResult;
  await company.db.transaction().execute(async (blocker) => {
    await sql`lock table ${sql.table(tableName)}`.execute(blocker);
    pendingResult = startWork();
    await waitForBlockedQuery(company, tableName);
    server.child.kill('SIGTERM');
    await expect.poll(server.getOutput, POLL_OPTIONS).toContain('Shutting down');
  });
  return pendingResult;
}

describe('SIGTERM', { timeout: TEST_TIMEOUT_MS }, () => {
  test('completes a request in flight, closes its connection and exits with code 0', async ({
    company,
    startTestServer,
    team,
  }) => {
    const server = await startTestServer();
    const client = clientFor(server.url, team.staff.token);

    const response = await terminateWhileBlocked(company, server, 'claims', () => client.send('createClaim'));

    expect(await response.json()).toMatchObject({ status: 'draft' });
    await expect.poll(() => server.child.exitCode, { timeout: EXIT_TIMEOUT_MS }).toBe(0);
  });

  test('completes a running job and leaves no job locked', async ({ company, startTestServer, team }) => {
    const server = await startTestServer();

    await terminateWhileBlocked(company, server, 'delivery_faults', () => submitClaim(team.staff));

    expect(await server.waitForExit()).toBe(0);
    const { rows } = await sql`
      select task_identifier from graphile_worker.jobs
      where locked_at is not null or task_identifier = 'send_letter' and attempts > 0`.execute(company.db);
    expect(rows).toEqual([]);
  });
});
