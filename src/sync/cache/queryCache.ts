import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { type Query, QueryClient } from '@tanstack/react-query';
import type { FileStore } from '../../platform/fileStore';
import { createBoundedStorage } from './boundedStorage';
import { createFileStorage } from './fileStorage';

/** First element of the query key of a catalogue that is stored in a file and never evicted. */
export const REFERENCE_KEY = 'reference';
/** First element of the query key of a result that is not stored. */
export const VOLATILE_KEY = 'volatile';

// Increment when a cached response changes shape; older entries are then fetched again.
const CACHE_FORMAT_VERSION = '1';
const STORAGE_KEY_PREFIX = 'query';
const MINUTE_MS = 60_000;
const MAX_CACHE_AGE_MS = 60 * 24 * 60 * MINUTE_MS;

export type PersistedQueryCache = {
  queryClient: QueryClient;
  /** Removes every result from memory and storage, and every downloaded file. Refetches nothing. */
  clearCache: () => Promise<void>;
};

function isRecordQuery({ queryKey }: Pick<Query, 'queryKey'>): boolean {
  return queryKey[0] !== REFERENCE_KEY && queryKey[0] !== VOLATILE_KEY;
}

/** Marks all lists, details and counts as outdated. Only the focused screen refetches at once. */
export function invalidateRecords(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ predicate: isRecordQuery });
}

/** True if the focused screen has a list, detail or count to show. */
export function hasVisibleRecords(queryClient: QueryClient): boolean {
  return queryClient
    .getQueriesData({ type: 'active', predicate: isRecordQuery })
    .some(([, data]) => data !== undefined);
}

export function createPersistedQueryCache(files: FileStore): PersistedQueryCache {
  const recordStorage = createBoundedStorage(STORAGE_KEY_PREFIX);
  const referenceStorage = createFileStorage(files);
  const sharedOptions = { prefix: STORAGE_KEY_PREFIX, buster: CACHE_FORMAT_VERSION };
  const recordPersister = createQueryPersister({
    ...sharedOptions,
    storage: recordStorage,
    maxAge: MAX_CACHE_AGE_MS,
    refetchOnRestore: 'always',
  });
  const referencePersister = createQueryPersister({
    ...sharedOptions,
    storage: referenceStorage,
    maxAge: Infinity,
  });

  const queryClient = new QueryClient({
    defaultOptions: {
      // With networkMode 'always', a request runs and fails instead of pausing without an error.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 5000,
        persister: recordPersister.persisterFn,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  queryClient.setQueryDefaults([VOLATILE_KEY], { persister: undefined, gcTime: 0, staleTime: 0 });
  queryClient.setQueryDefaults([REFERENCE_KEY], {
    persister: referencePersister.persisterFn,
    gcTime: Infinity,
    staleTime: 5 * MINUTE_MS,
  });

  // The persister stores only fetched results, so results of setQueryData are stored here.
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !event.action.manual) return;

    const query = queryClient.getQueryCache().get(event.query.queryHash);
    if (query && isRecordQuery(query)) recordPersister.persistQuery(query).catch(console.warn);
  });

  async function clearCache(): Promise<void> {
    await queryClient.cancelQueries();
    // Storage is cleared first, because an empty query restores itself from it.
    await Promise.all([recordStorage.clear(), referenceStorage.clear()]);
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    // A mounted screen would keep showing the data of a removed query.
    for (const query of queryClient.getQueryCache().getAll()) query.reset();
  }

  return { queryClient, clearCache };
}
