import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { migrate } from '@lanyard/server/platform/database/migrate';
import pg from 'pg';
import { startCompany } from '../server/company';

const SECRET_KEY = 'the-secret-key-of-the-upgrade-fixtures';

/** The id of the fixture row `name`. The same function as `pg_temp.id` in the SQL files. */
export function getId(name: string) {
  return hash('md5', name).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Runs the SQL file `fixtureFile` and returns the names of the tables that are still empty. */
async function loadFixture(databaseUrl: string, fixtureFile: string) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(await readFile(new URL(fixtureFile, import.meta.url), 'utf8'));
    const { rows } = await client.query(`select tablename from pg_tables where schemaname = 'public'`);
    const emptyTables = [];
    for (const { tablename } of rows) {
      const { rowCount } = await client.query(`select from ${tablename} limit 1`);
      if (rowCount === 0) emptyTables.push(tablename);
    }
    return emptyTables;
  } finally {
    await client.end();
  }
}

interface Release {
  /** The file name of the release's last migration. */
  lastMigration: string;
  fixtureFile: string;
  /** The server's clock after the upgrade. */
  now: string;
}

/** Starts the current server on a database that was filled at `lastMigration` and then migrated to the newest. */
export async function startUpgradedCompany({ lastMigration, fixtureFile, now }: Release) {
  const company = await startCompany({ now, isNew: true, templateDatabase: 'template0' });
  company.services.secretKey = SECRET_KEY;
  try {
    await migrate(company.databaseUrl, lastMigration);
    const emptyTables = await loadFixture(company.databaseUrl, fixtureFile);
    await migrate(company.databaseUrl);
    return { ...company, emptyTables };
  } catch (error) {
    await company.close();
    throw error;
  }
}
