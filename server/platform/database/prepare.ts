import { sql, type Compilable, type CompiledQuery, type Kysely, type RawBuilder } from 'kysely';
import type { DB } from './tables';

/** Stands for each argument while a query is built. One that is left out stays undefined. */
export type Slots<Args> = { [Name in keyof Args]: RawBuilder<Exclude<Args[Name], undefined>> };

class Slot {
  constructor(readonly name: string) {}
}

const names = new Map<string, string>();

export function statementName(text: string): string | undefined {
  return names.get(text);
}

/**
 * A query that Kysely builds once and PostgreSQL plans once a connection, which costs several times more
 * than running it does. Write constants with `sql.lit`, or the plan cannot use a partial index.
 */
export function prepare<Args extends object, Row>(
  build: (db: Kysely<DB>, args: Slots<Args>) => Compilable<Row> | RawBuilder<Row>,
): (db: Kysely<DB>, args: Args) => Promise<Row[]> {
  const variants = new Map<string, CompiledQuery<Row>>();

  return async (db, args) => {
    const given = Object.keys(args).filter((name) => args[name as keyof Args] !== undefined);
    let query = variants.get(given.join());
    if (!query) {
      const slots = Object.fromEntries(given.map((name) => [name, sql.val(new Slot(name))]));
      query = build(db, slots as Slots<Args>).compile(db);
      variants.set(given.join(), query);
      if (!names.has(query.sql)) names.set(query.sql, `lanyard_${names.size}`);
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? args[value.name as keyof Args] : value,
    );
    const { rows } = await db.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}

/** The row of a query that always gives one. */
export async function one<Row>(rows: Promise<Row[]>): Promise<Row> {
  const [row] = await rows;
  if (!row) throw new Error('A query that must give a row gave none');
  return row;
}
