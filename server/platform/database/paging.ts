import { id, instant } from '@lanyard/core/api/fields';
import {
  BAD_CURSOR,
  onePage,
  type Page,
  type PageQuery,
  type ShortListQuery,
} from '@lanyard/core/api/paging';
import { refuse, Refused } from '@lanyard/core/rules/refusal';
import { MAX as LAST_ID } from 'uuid';
import { z } from 'zod';

/** A cursor holds the sort key of the last row sent, so a deep page costs no more than the first. */
export function readCursor<Key>(cursor: string, key: z.ZodType<Key>): Key {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refused(refuse('malformed', BAD_CURSOR, 'cursor'));
  }
}

/** `rows` were asked for with a limit of one more than the page, which tells whether another follows. */
export function toPage<Row>(rows: Row[], { limit }: PageQuery, keyOf: (row: Row) => unknown): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

/** Pages a short list that is loaded whole. The cursor is the index of the page's first row. */
export function sliceToPage<Row>(rows: Row[], { all, cursor, limit }: ShortListQuery): Page<Row> {
  if (all === 'true') return onePage(rows);
  const startIndex = cursor ? readCursor(cursor, z.int().min(0)) : 0;
  return toPage(rows.slice(startIndex), { limit }, () => startIndex + limit);
}

export interface NewestFirst {
  beforeAt: string;
  beforeId: string;
  rows: number;
}

const timeAndId = z.tuple([instant, id]);

/** The bounds of a page of a list that is sorted by a time and an id, both falling. */
export function newestFirst({ cursor, limit }: PageQuery): NewestFirst {
  const [beforeAt, beforeId] = cursor ? readCursor(cursor, timeAndId) : ['infinity', LAST_ID];
  return { beforeAt, beforeId, rows: limit + 1 };
}
