import { readdir, readFile } from 'node:fs/promises';
import { Logger, runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import { openPool } from './connection';

const FOLDER = new URL('./migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migration = (file: string): Migration => ({
    up: async (db) => void (await sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(db)),
  });
  return Object.fromEntries((await readdir(FOLDER)).map((file) => [file, migration(file)]));
}

/** Brings the job queue and the tables up to date, or up to the file named. Servers may run it at once. */
export async function migrate(url: string, upTo?: string): Promise<void> {
  const pool = openPool(url, { idleTimeoutMillis: 0 });
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    await db.connection().execute(async (turn) => {
      await sql`select pg_advisory_lock(hashtext('lanyard migrations'))`.execute(turn);
      await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
      const migrator = new Migrator({ db, provider: { getMigrations } });
      const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
      if (error) throw error;
    });
  } finally {
    await pool.end();
  }
}
