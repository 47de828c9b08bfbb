import type { PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { findStatement } from './prepare';
import { caseConverter } from './rows';

const adaptersByClient = new WeakMap<pg.PoolClient, PostgresPoolClient>();

/** Returns the same adapter for the same client, so that Kysely reuses its connection object. */
export function adaptClient(client: pg.PoolClient): PostgresPoolClient {
  let adapter = adaptersByClient.get(client);
  if (!adapter) {
    adapter = createAdapter(client);
    adaptersByClient.set(client, adapter);
  }
  return adapter;
}

/**
 * Adapts a client in pg's pipeline mode to Kysely. It names the statements from `prepare`, and returns rows with
 * camelCase keys.
 *
 * BEGIN, and a `prepareCommand` statement after it, return without waiting for PostgreSQL, which saves a round trip
 * each. PostgreSQL still runs statements in order. The next statement that waits, COMMIT at the latest, rejects with
 * the first error among them.
 */
function createAdapter(client: pg.PoolClient): PostgresPoolClient {
  const pendingResults: Promise<unknown>[] = [];
  let isInTransaction = false;

  async function query(text: string, values: unknown[]): Promise<unknown> {
    if (text === 'begin') isInTransaction = true;
    if (text === 'commit' || text === 'rollback') isInTransaction = false;

    const statement = findStatement(text);
    const pendingResult = client.query({ name: statement?.name, text, rowMode: 'array' }, values);
    pendingResults.push(pendingResult);
    if (text === 'begin' || (isInTransaction && statement?.isCommand)) {
      // Prevents an unhandled rejection until the next statement awaits it.
      pendingResult.catch(() => undefined);
      return { rows: [] };
    }

    await Promise.all(pendingResults.splice(0));
    const result = await pendingResult;
    return { command: result.command, rowCount: result.rowCount, rows: caseConverter.createRows(result) };
  }

  return { query, release: (destroy?: boolean) => client.release(destroy) } as PostgresPoolClient;
}
