import { userInfo } from 'node:os';
import pg from 'pg';

const LOCAL_HOSTS = ['/var/run/postgresql', '/tmp', 'localhost'];
const CONNECT_TIMEOUT_MS = 5000;

/** The PostgreSQL server cannot be used. The message says what to set. */
export class NoDatabaseServer extends Error {
  constructor(reason: string) {
    super(
      `Cannot use PostgreSQL: ${reason}.\n` +
        'Set DATABASE_URL to a server and a role that may create databases, such as postgres://me:secret@localhost:5432/postgres',
    );
  }
}

async function runOn(url: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    return await client.query(statement);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new NoDatabaseServer(message || String(code));
  } finally {
    await client.end();
  }
}

/** DATABASE_URL or, without it, the local server by its socket or by localhost. */
export async function findServer(): Promise<string> {
  const local = (host: string): string =>
    `postgres://${encodeURIComponent(process.env.PGUSER ?? userInfo().username)}@localhost/postgres?host=${host}`;
  const candidates = process.env.DATABASE_URL ? [process.env.DATABASE_URL] : LOCAL_HOSTS.map(local);
  try {
    return await Promise.any(candidates.map((url) => runOn(url, 'select').then(() => url)));
  } catch (error) {
    throw (error as AggregateError).errors[0];
  }
}

/** Creates the database unless it is there, and gives its address. */
export async function ensureDatabase(
  serverUrl: string,
  name: string,
  template = 'template0',
): Promise<string> {
  const { rowCount } = await runOn(
    serverUrl,
    `select from pg_database where datname = ${pg.escapeLiteral(name)}`,
  );
  if (!rowCount) {
    const source = `template ${pg.escapeIdentifier(template)} encoding 'UTF8'`;
    await runOn(serverUrl, `create database ${pg.escapeIdentifier(name)} ${source}`);
  }
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

export async function dropDatabase(serverUrl: string, name: string): Promise<void> {
  // Not `with (force)`, which fails on an autovacuum worker unless the role is a superuser.
  const isOwnConnection = `datname = ${pg.escapeLiteral(name)} and usename = current_user`;
  await runOn(serverUrl, `select pg_terminate_backend(pid) from pg_stat_activity where ${isOwnConnection}`);
  await runOn(serverUrl, `drop database if exists ${pg.escapeIdentifier(name)}`);
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function scratchDatabase(template?: string): Promise<ScratchDatabase> {
  const serverUrl = await findServer();
  const name = `lanyard_scratch_${crypto.randomUUID().slice(0, 8)}`;
  return {
    name,
    url: await ensureDatabase(serverUrl, name, template),
    drop: () => dropDatabase(serverUrl, name),
  };
}
