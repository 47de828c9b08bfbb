import { sql } from 'kysely';
import { expect } from 'vitest';
import type { TestCompany } from '../server/company';
import { test as baseTest } from '../server/fixtures';
import { buildSettings, startServer, type ServerProcess, type ServerSettings } from '../server/process';
import { TEST_TIMEOUT_MS } from './scale';

export const POLL_OPTIONS = { interval: 100, timeout: TEST_TIMEOUT_MS / 2 };

/** The `application_name` that distinguishes the server's database connections from the test's. */
const APPLICATION_NAME = 'lanyard-under-test';
const SERVER_CONNECTIONS = sql`pg_stat_activity
  where datname = current_database() and application_name = ${APPLICATION_NAME}`;

interface Fixtures {
  /** Starts a production server for `company`. It is killed before the company's database is dropped. */
  startTestServer: (overrides?: ServerSettings) => Promise<ServerProcess>;
}

export const test = baseTest.extend<Fixtures>({
  // The company uses the system clock, as the production server does.
  options: { now: undefined },
  startTestServer: async ({ company }, provide) => {
    const pendingServers: Promise<ServerProcess>[] = [];
    await provide((overrides) => {
      const pendingServer = startServer({
        ...buildSettings(company),
        PGAPPNAME: APPLICATION_NAME,
        ...overrides,
      });
      pendingServers.push(pendingServer);
      return pendingServer;
    });
    await Promise.allSettled(pendingServers.map(async (pendingServer) => (await pendingServer).stop()));
  },
});

/** Returns the URL of `server`, or throws with its output if the process has exited. */
export function getLiveUrl(server: ServerProcess) {
  if (server.child.exitCode !== null) throw new Error(`The server has exited:\n${server.getOutput()}`);
  return server.url;
}

/** Terminates the server's connections to the company's own database, and returns their count. */
export async function terminateConnections({ db }: TestCompany) {
  const { rows } = await sql`select pg_terminate_backend(pid) from ${SERVER_CONNECTIONS}`.execute(db);
  return rows.length;
}

/** Waits until a query of the server that contains `queryFragment` is blocked by a lock. */
export async function waitForBlockedQuery({ db }: TestCompany, queryFragment: string) {
  const query = sql`select from ${SERVER_CONNECTIONS} and wait_event_type = 'Lock' and strpos(query, ${queryFragment}) > 0`;
  await expect.poll(async () => (await query.execute(db)).rows.length, POLL_OPTIONS).toBeGreaterThan(0);
}
