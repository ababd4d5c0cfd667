import { type InfiniteData, type QueryKey, useQueryClient } from '@tanstack/react-query';
import { isRejection } from '../services/apiError';
import { useConnectivityStore } from '../stores/connectivityStore';
import type { Page } from '../types/api';
import { useIsResponseSlow } from './useIsResponseSlow';
import type { PagedResource } from './useResource';

/** The rows of an unfiltered list that are on this phone; all of them if `nextCursor` is null. */
type CachedList<Item> = { data: Page<Item> | undefined; dataUpdatedAt: number };

type Options<Item> = {
  cachedList: CachedList<Item>;
  /** True if the server's search also covers records that `cachedList` never holds. */
  isSubset?: boolean;
  searchText?: string;
  /** The phone's equivalent of the server's search and filters. */
  isMatch: (item: Item) => boolean;
};

/** Returns the pages that `usePagedResource` has loaded for `queryKey` without a search text. */
export function useCachedList<Item>(queryKey: QueryKey): CachedList<Item> {
  const state = useQueryClient().getQueryState<InfiniteData<Page<Item>>>([...queryKey, '']);
  const pages = state?.data?.pages ?? [];
  const lastPage = pages.at(-1);
  return {
    data: lastPage && { ...lastPage, items: pages.flatMap((page) => page.items) },
    dataUpdatedAt: state?.dataUpdatedAt ?? 0,
  };
}

/** Returns `list`, or the matching rows of `cachedList` while the server cannot filter it. */
export function useOfflineMatches<Item>(
  list: PagedResource<Item>,
  { cachedList, isSubset = false, searchText = '', isMatch }: Options<Item>,
): PagedResource<Item> {
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const isSlow = useIsResponseSlow();
  const isUnreachable = list.error === null ? isOffline || isSlow : !isRejection(list.error);
  // While a search is pending, `list.data` holds the rows of the previous search.
  const needsMatches = searchText !== '' || list.data === undefined;
  if (!isUnreachable || !needsMatches || !cachedList.data) return list;

  const matches = cachedList.data.items.filter(isMatch);
  const isComplete = !isSubset && cachedList.data.nextCursor === null;
  // Only a complete list can show that there are no results.
  if (matches.length === 0 && !isComplete) return list;
  return { ...list, data: matches, staleSince: cachedList.dataUpdatedAt, hasMore: false };
}
