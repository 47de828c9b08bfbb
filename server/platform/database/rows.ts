import { CamelCasePlugin, type PluginTransformResultArgs, type QueryResult, type UnknownRow } from 'kysely';
import pg from 'pg';

const UUID_ARRAY_OID = 2951;

/**
 * Converts column names once for each result. CamelCasePlugin converts them for each row, which takes longer than
 * PostgreSQL takes to select the row.
 */
class CaseConverter extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    return result;
  }

  createRows({ fields, rows }: pg.QueryArrayResult): UnknownRow[] {
    const keys = fields.map(({ name }) => this.camelCase(name));
    // Copies of one object share a hidden class in V8, which makes them cheap to fill and to serialize.
    const emptyRow: UnknownRow = Object.fromEntries(keys.map((key) => [key, null]));
    return rows.map((values) => {
      const row = { ...emptyRow };
      keys.forEach((key, index) => (row[key] = values[index]));
      return row;
    });
  }

  parseJson(text: string): unknown {
    return this.mapRow({ value: JSON.parse(text) }).value;
  }
}

export const caseConverter = new CaseConverter();

/** Converts `2027-01-09 08:00:00+08` to `2027-01-09T08:00:00+08:00`. */
function parseInstant(text: string): string {
  const offsetMinutes = text.at(-3) === ':' ? '' : ':00';
  return text.replace(' ', 'T') + offsetMinutes;
}

function parseUuidArray(text: string): string[] {
  return text === '{}' ? [] : text.slice(1, -1).split(',');
}

export const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.DATE, (day) => day);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseInstant);
typeParsers.setTypeParser(pg.types.builtins.JSON, (text) => caseConverter.parseJson(text));
typeParsers.setTypeParser(pg.types.builtins.JSONB, (text) => caseConverter.parseJson(text));
typeParsers.setTypeParser(UUID_ARRAY_OID, parseUuidArray);
