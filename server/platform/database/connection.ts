import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { statementName } from './prepare';
import type { DB } from './tables';

/** The pool, or a transaction on it. */
export type Database = Kysely<DB>;

const CONNECT_TIMEOUT_MS = 10_000;

/** A pool that outlives a cut connection: the query in flight fails, and the next one reconnects. */
export function openPool(url: string, config: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    ...config,
  });
  const leaveToTheQuery = (): void => undefined;
  return pool.on('error', leaveToTheQuery).on('connect', (client) => client.on('error', leaveToTheQuery));
}

/** Connections work in the company's zone, so a date in SQL and an instant's offset are the company's. */
export function openDatabase(url: string, timeZone: string): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (day) => day);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) =>
    text.replace(' ', 'T').replace(/[+-]\d\d$/, '$&:00'),
  );

  const pool = openPool(url, {
    types,
    idleTimeoutMillis: 0,
    onConnect: (client) =>
      client.query(`set time zone ${pg.escapeLiteral(timeZone)}; set datestyle = iso; set jit = off`),
  });
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: namingStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}

function namingStatements(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): unknown =>
        client.query({ name: statementName(text), text, values });
      return { query, release: client.release } as PostgresPoolClient;
    },
  };
}
