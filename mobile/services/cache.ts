import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { useConnection } from '@/stores/connection';

/** Android cannot read back an entry over 2 MB, and a character can take three bytes. */
export const MOST_STORED_CHARACTERS = 500_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

const predicate = ({ meta }: Query): boolean => meta?.fromServer === true;

/** Has every screen read its data again, while it goes on showing what it has. */
export function refreshEverything(): Promise<void> {
  return queryClient.invalidateQueries({ predicate });
}

const FRESH_MS = 30_000;

/** A screen that is come back to was never unmounted, so nothing else would have it read again. */
export function refreshStale(): void {
  const isOld = (query: Query): boolean => predicate(query) && query.isStaleByTime(FRESH_MS);
  void queryClient.refetchQueries({ predicate: isOld, type: 'active' }, { cancelRefetch: false });
}

function firstPageOnly(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown>>;
  return pages && pageParams ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } : data;
}

// Refetching a list requests every cached page in sequence, so a list that reopens online keeps only its first.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type !== 'observerAdded' || query.getObserversCount() > 1 || !useConnection.getState().isOnline) return;
  const pageCount = (query.state.data as Partial<InfiniteData<unknown>> | undefined)?.pages?.length ?? 0;
  if (pageCount > 1)
    queryClient.setQueryData(query.queryKey, firstPageOnly, { updatedAt: query.state.dataUpdatedAt });
});

/** Keeps the freshest answers that fit, each as it was when it last loaded. */
function serialize(client: PersistedClient): string {
  let room = MOST_STORED_CHARACTERS;
  const queries = client.clientState.queries
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: firstPageOnly(query.state.data),
        status: 'success',
        error: null,
        isInvalidated: true,
      },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => (room -= JSON.stringify(query).length) >= 0 || query.queryKey[0] === 'getHome');
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const KEY = 'cache';
let stopStoring: (() => void) | undefined;

/** Reads back what was stored for this person, and stores what they load from here on. */
export async function openCache(userId: string): Promise<void> {
  const storage = {
    ...AsyncStorage,
    // Writes are held back for a second, so one can come after the cache was erased.
    setItem: async (key: string, value: string) => stopStoring && AsyncStorage.setItem(key, value),
  };
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: KEY, serialize }),
    buster: userId,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }: Query) => meta?.stored === true && state.data !== undefined,
    },
  };
  // A cache that cannot be read is discarded, and the server has all that was in it.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  // `persistQueryClientSubscribe` also saves when a fetch starts, which delays the first frame of every screen.
  stopStoring = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') void persistQueryClientSave(options);
  });
}

export function closeCache(): void {
  stopStoring?.();
  stopStoring = undefined;
  queryClient.clear();
}

export function eraseCache(): Promise<void> {
  closeCache();
  return AsyncStorage.removeItem(KEY);
}
