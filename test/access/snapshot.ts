import pg from 'pg';

/**
 * Copies every table of the database at `databaseUrl`. `restore` writes the copies back, which is far cheaper
 * than rebuilding a scenario after each write.
 */
export async function createSnapshot(databaseUrl: string) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query('set synchronous_commit = off');

  const selectNames = async (query: string) => (await client.query(query)).rows.map(({ name }) => name);
  const tables = await selectNames(`select tablename as name from pg_tables where schemaname = 'public'`);
  const tablesWithTriggers = await selectNames(
    'select distinct tgrelid::regclass as name from pg_trigger where not tgisinternal',
  );
  for (const table of tables) await client.query(`create temporary table ${table}_copy as table ${table}`);

  // Foreign keys are checked at the end of a statement, so one statement can cover the tables in any order.
  const buildStatement = (buildClause: (table: string) => string) =>
    `with ${tables.map((table) => `${table}_result as (${buildClause(table)})`).join(', ')} select`;
  const restoreScript = [
    ...tablesWithTriggers.map((table) => `alter table ${table} disable trigger user`),
    buildStatement((table) => `delete from ${table}`),
    buildStatement((table) => `insert into ${table} overriding system value table ${table}_copy`),
    ...tablesWithTriggers.map((table) => `alter table ${table} enable trigger user`),
  ].join(';\n');

  return { restore: () => client.query(restoreScript), close: () => client.end() };
}
