import { sql, type Compilable, type CompiledQuery, type Kysely, type RawBuilder } from 'kysely';
import type { DB } from './tables';

/** Stands for each argument while a query is built. One that is left out stays undefined. */
export type Slots<Args> = { [Name in keyof Args]: RawBuilder<Exclude<Args[Name], undefined>> };

class Slot {
  constructor(readonly name: string) {}
}

type BuildQuery<Args, Row> = (db: Kysely<DB>, args: Slots<Args>) => Compilable<Row> | RawBuilder<Row>;

interface Statement {
  name: string;
  /** True for a statement from `prepareCommand`. */
  isCommand: boolean;
}

const statementsByText = new Map<string, Statement>();

export function findStatement(text: string): Statement | undefined {
  return statementsByText.get(text);
}

/**
 * A query that Kysely builds once and PostgreSQL plans once a connection, which costs several times more
 * than running it does. Write constants with `sql.lit`, or the plan cannot use a partial index.
 */
export function prepare<Args extends object, Row>(
  build: BuildQuery<Args, Row>,
  { isCommand = false } = {},
): (db: Kysely<DB>, args: Args) => Promise<Row[]> {
  const variants = new Map<string, CompiledQuery<Row>>();

  return async (db, args) => {
    const argumentNames = Object.keys(args).filter((name) => args[name as keyof Args] !== undefined);
    const variantKey = argumentNames.join();
    let query = variants.get(variantKey);
    if (!query) {
      const slots = Object.fromEntries(argumentNames.map((name) => [name, sql.val(new Slot(name))]));
      query = build(db, slots as Slots<Args>).compile(db);
      variants.set(variantKey, query);
      if (!statementsByText.has(query.sql)) {
        statementsByText.set(query.sql, { name: `lanyard_${statementsByText.size}`, isCommand });
      }
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? args[value.name as keyof Args] : value,
    );
    // Spreading `query` would be slow, because it is frozen.
    const boundQuery = { sql: query.sql, query: query.query, queryId: query.queryId, parameters };
    const { rows } = await db.executeQuery<Row>(boundQuery);
    return rows;
  };
}

/**
 * `prepare` for a statement whose result is not read. In a transaction it resolves once the statement is sent, and
 * its error is thrown by a later statement or by the commit.
 */
export function prepareCommand<Args extends object>(
  build: BuildQuery<Args, unknown>,
): (db: Kysely<DB>, args: Args) => Promise<unknown> {
  return prepare(build, { isCommand: true });
}

/** The row of a query that always gives one. */
export async function one<Row>(rows: Promise<Row[]>): Promise<Row> {
  const [row] = await rows;
  if (!row) throw new Error('A query that must give a row gave none');
  return row;
}
