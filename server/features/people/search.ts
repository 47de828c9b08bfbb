import { id, text } from '@lanyard/core/api/fields';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { readCursor } from '../../platform/database/paging';

/** Every word typed is somewhere in these columns, whatever its case or accents. */
export function mentions(typed: string, columns: RawBuilder<unknown>): RawBuilder<boolean> {
  const patterns = typed.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql`unaccent(concat_ws(' ', ${columns})) ilike all (array(select unaccent(unnest(${patterns}::text[]))))`;
}

const nameAndId = z.tuple([text(1000), id]);

/** The rows after a cursor, in a list that is sorted by this name in lower case and then by id. */
export function afterName(cursor: string, name: RawBuilder<unknown>): RawBuilder<boolean> {
  const [lastName, lastId] = readCursor(cursor, nameAndId);
  return sql`(lower(${name}), id) > (lower(${lastName}), ${lastId})`;
}
