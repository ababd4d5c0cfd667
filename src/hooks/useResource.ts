import { useIsFocused } from '@react-navigation/native';
import {
  hashKey,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { hasStatus } from '../services/apiError';
import type { Page } from '../types/api';
import { useRetryToast } from './useRetryToast';

// Cached data older than this is labelled stale as soon as it is shown, before the refetch fails.
const STALE_LABEL_AGE_MS = 10 * 60_000;

/** Server data in the form that the shared state components render. */
export type Resource<Data> = {
  data: Data | undefined;
  /** The failure of the latest request. `data` may still hold a cached result. */
  error: Error | null;
  /** When `data` was downloaded, if it could not be refreshed; otherwise null. */
  staleSince: number | null;
  refetch: () => Promise<unknown>;
};

export type PagedResource<Item> = Resource<Item[]> & {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
};

type PagedOptions<Item> = {
  /** Identifies the list and its filters, without the search text. */
  queryKey: QueryKey;
  searchText?: string;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  refetchInterval?: number;
  enabled?: boolean;
};

function useQueryResource<Data>(query: UseQueryResult<Data>): Resource<Data> {
  const [mountedAt] = useState(Date.now);
  const { error, dataUpdatedAt, refetch } = query;
  // A cached copy of a record that is gone or forbidden is not shown.
  const data = hasStatus(error, 403, 404) ? undefined : query.data;
  useRetryToast({ error, dataUpdatedAt });

  const isOld = dataUpdatedAt > 0 && dataUpdatedAt < mountedAt - STALE_LABEL_AGE_MS;
  const isStale = data !== undefined && (error !== null || (isOld && query.isFetching));
  return { data, error, staleSince: isStale ? dataUpdatedAt : null, refetch };
}

/** A query that fetches and polls only while its screen is focused, and refetches on return. */
export function useResource<Result, Data = Result, Key extends QueryKey = QueryKey>(
  options: UseQueryOptions<Result, Error, Data, Key>,
): Resource<Data> {
  return useQueryResource(useQuery({ ...options, subscribed: useIsFocused() }));
}

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

/** `useResource` for a paginated list. It keeps the previous rows while a new search runs. */
export function usePagedResource<Item>({
  queryKey,
  searchText = '',
  fetchPage,
  ...options
}: PagedOptions<Item>): PagedResource<Item> {
  const query = useInfiniteQuery({
    ...options,
    queryKey: [...queryKey, searchText],
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    placeholderData: (previousPages, previousQuery) => {
      const previousListKey = previousQuery?.queryKey.slice(0, -1) ?? [];
      return hashKey(previousListKey) === hashKey(queryKey) ? previousPages : undefined;
    },
    subscribed: useIsFocused(),
  });

  return {
    ...useQueryResource(query),
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
