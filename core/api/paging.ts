import { z } from 'zod';

const PAGE_SIZE = { usual: 30, most: 100 };
const BAD_LIMIT = `A page holds from 1 to ${PAGE_SIZE.most} items`;

export const BAD_CURSOR = 'This page marker is not one that the server gave out';

export const pageQuery = z.object({
  cursor: z.string(BAD_CURSOR).max(1000, BAD_CURSOR).optional(),
  limit: z.coerce
    .number<number>(BAD_LIMIT)
    .int(BAD_LIMIT)
    .min(1, BAD_LIMIT)
    .max(PAGE_SIZE.most, BAD_LIMIT)
    .default(PAGE_SIZE.usual),
});
export type PageQuery = z.output<typeof pageQuery>;

/** For a short list that the app needs whole: `all=true` returns every item and ignores `cursor` and `limit`. */
export const shortListQuery = pageQuery.extend({
  all: z.enum(['true', 'false'], 'All is true or false').default('false'),
});
export type ShortListQuery = z.output<typeof shortListQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function page<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A list that is always short enough to send whole. */
export function onePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
