import type { QueryKey } from '@tanstack/react-query';
import { useConnectivityStore } from '../stores/connectivityStore';
import type { Page } from '../types/api';
import { useCachedList, useOfflineMatches } from './useOfflineMatches';
import { type PagedResource, usePagedResource } from './useResource';

export type ListQuery<Item> = {
  queryKey: QueryKey;
  searchText?: string;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  refetchInterval?: number;
};

type Options<Item> = {
  query: ListQuery<Item>;
  /** The same list for the whole fleet, without a search text. */
  fleetQuery: ListQuery<Item>;
  /** The phone's equivalent of the search and filters of `query`. */
  isMatch: (item: Item) => boolean;
};

/** A filtered list that falls back to its own cached rows, or else to those of the whole fleet. */
export function useFleetList<Item>({
  query,
  fleetQuery,
  isMatch,
}: Options<Item>): PagedResource<Item> {
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const list = usePagedResource(query);
  const cachedList = useCachedList<Item>(query.queryKey);
  // After a restart, a stored list is in memory only once its query has run.
  usePagedResource({ ...fleetQuery, enabled: isOffline && cachedList.data === undefined });
  const cachedFleetList = useCachedList<Item>(fleetQuery.queryKey);

  return useOfflineMatches(list, {
    cachedList: cachedList.data ? cachedList : cachedFleetList,
    searchText: query.searchText,
    isMatch,
  });
}
