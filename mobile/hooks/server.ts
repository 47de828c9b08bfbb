import type { RouteName } from '@lanyard/core/api';
import type { Page } from '@lanyard/core/api/paging';
import { FORBIDDEN, NOT_FOUND, type Refusal } from '@lanyard/core/rules/refusal';
import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { api, OFFLINE, type Answer, type Input } from '@/services/api';
import { refreshEverything } from '@/services/cache';
import { createWrite, type Write } from '@/services/write';
import { useSession } from '@/stores/session';
import { refusalOf } from '@/utils/refusals';

/** Server data as a screen sees it. `data` may be from the cache, also while `refusal` is set. */
export interface Loadable<Data> {
  data: Data | undefined;
  refusal: Refusal | null;
  loadedAt: number;
  reload(): Promise<unknown>;
}

export interface Paged<Item, First = Page<Item>> extends Loadable<First> {
  items: Item[];
  isLoadingMore: boolean;
  loadMore(): void;
}

export interface ReadOptions {
  /** Whether the response is persisted to the device's storage. Defaults to true. */
  stored?: boolean;
  /** Whether the response stays in memory once no screen shows it. Defaults to `stored`. */
  retained?: boolean;
  enabled?: boolean;
  /** Set to false if a parent component has just loaded the same data. */
  refetchOnMount?: boolean;
  /** Goes on showing the last answer while one for a changed input loads, as a search should. */
  keepLast?: boolean;
}

/** For a list that must not be persisted, but that a revisit shows from the cache. */
export const MEMORY_ONLY: ReadOptions = { stored: false, retained: true };

type PagedRoute = { [Name in RouteName]: Answer<Name> extends Page<unknown> ? Name : never }[RouteName];
type ItemOf<Name extends RouteName> = Answer<Name> extends Page<infer Item> ? Item : never;

function useReadOptions({
  stored = true,
  retained = stored,
  enabled = true,
  refetchOnMount = true,
  keepLast,
}: ReadOptions): object {
  const isActive = useSession(({ phase }) => phase === 'active');
  return {
    enabled: enabled && isActive,
    refetchOnMount,
    meta: { fromServer: true, stored },
    ...(!retained && { gcTime: 0 }),
    ...(keepLast && { placeholderData: keepPreviousData }),
  };
}

function loadable<Data>(
  data: Data | undefined,
  { error, dataUpdatedAt }: Pick<UseQueryResult, 'error' | 'dataUpdatedAt'>,
): Loadable<Data> {
  const refusal = error && refusalOf(error);
  const isWithheld = refusal?.code === NOT_FOUND.code || refusal?.code === FORBIDDEN.code;
  // A screen's queries usually fail together, so one retry reloads them all.
  return { data: isWithheld ? undefined : data, refusal, loadedAt: dataUpdatedAt, reload: refreshEverything };
}

export function useAnswer<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  options: ReadOptions = {},
): Loadable<Answer<Name>> {
  const query = useQuery({
    queryKey: [name, input],
    queryFn: () => api(name, input),
    ...useReadOptions(options),
  });
  return loadable(query.data, query);
}

export function usePages<Name extends PagedRoute>(
  name: Name,
  input: Input<Name>,
  options: ReadOptions = {},
): Paged<ItemOf<Name>, Answer<Name>> {
  const from = (cursor?: string): Input<Name> => ({
    ...input,
    query: { ...(input as { query?: object }).query, cursor },
  });
  const query = useInfiniteQuery({
    queryKey: [name, input, 'pages'],
    queryFn: ({ pageParam }) =>
      api(name, from(pageParam || undefined)) as Promise<Answer<Name> & Page<ItemOf<Name>>>,
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    ...useReadOptions(options),
  });
  // `query` is a new object on every render. Depending only on its fields lets the compiler memoize the result.
  const { data, error, dataUpdatedAt, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap((page): ItemOf<Name>[] => page.items) ?? [], [data]);
  const first = loadable<Answer<Name>>(data?.pages[0], { error, dataUpdatedAt });
  return {
    ...first,
    items: first.data ? items : [],
    isLoadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && !isFetchingNextPage && fetchNextPage()),
  };
}

/**
 * Returns `filteredList`, unless it failed to load and is not cached, as with a tab that is first opened
 * offline. Then it returns the cached items of `unfilteredList` that satisfy `matchesFilter`.
 */
export function applyCachedFallback<Item, First extends Page<Item>>(
  filteredList: Paged<Item, First>,
  unfilteredList: Paged<Item, First>,
  matchesFilter: (item: Item) => boolean,
): Paged<Item, First> {
  const { data, loadedAt } = unfilteredList;
  if (filteredList.data || filteredList.refusal?.code !== OFFLINE.code || !data) return filteredList;
  const items = unfilteredList.items.filter(matchesFilter);
  // Matches can be on a page that is not cached, so an empty result is valid only for a complete list.
  if (items.length === 0 && data.nextCursor !== null) return filteredList;
  return { ...filteredList, data, items, loadedAt };
}

/** Returns a `createWrite` function that lasts as long as the component. */
export function useWrite<Name extends RouteName>(name: Name): Write<Name> {
  const [write] = useState(() => createWrite(name));
  return write;
}
