import type { Page, PageQuery } from '@lanyard/core/api/paging';
import type { Instant } from '@lanyard/core/rules/calendar';
import { readCursor, toPage } from '@lanyard/server/platform/database/paging';
import { z } from 'zod';

type SortOrder = 'ascending' | 'descending';

/** Returns a string that sorts by `instant`, then by `id`. */
export function toSortKey(instant: Instant, id: string): string {
  return `${new Date(instant).toISOString()} ${id}`;
}

function compareKeys(left: string, right: string, order: SortOrder): number {
  if (left === right) return 0;
  const ascendingResult = left < right ? -1 : 1;
  return order === 'ascending' ? ascendingResult : -ascendingResult;
}

/** Sorts `items` by `getSortKey` and returns the page that follows `query.cursor`. */
export function getPage<Item>(
  items: Item[],
  query: PageQuery,
  getSortKey: (item: Item) => string,
  order: SortOrder = 'descending',
): Page<Item> {
  const cursorKey = query.cursor ? readCursor(query.cursor, z.string()) : null;
  const remainingItems = items
    .filter((item) => cursorKey === null || compareKeys(getSortKey(item), cursorKey, order) > 0)
    .sort((left, right) => compareKeys(getSortKey(left), getSortKey(right), order));
  return toPage(remainingItems, query, getSortKey);
}
