import { type InfiniteData, type QueryKey, useQueryClient } from '@tanstack/react-query';
import type { Page } from '../types/api';

type InitialDataOptions<Item> = { initialData?: Item; initialDataUpdatedAt?: number };

/**
 * Returns query options that start a detail query from the newest cached list row with `id`, so
 * that any listed record opens at once, also without a connection.
 */
export function useListedRecord<Item extends { id: string }>(
  listQueryKey: QueryKey,
  id: string,
): InitialDataOptions<Item> {
  const queryClient = useQueryClient();
  const candidates = queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: listQueryKey })
    .map(([queryKey, list]) => ({
      initialData: list?.pages.flatMap((page) => page.items).find((item) => item.id === id),
      initialDataUpdatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
    }))
    .sort((a, b) => b.initialDataUpdatedAt - a.initialDataUpdatedAt);
  return candidates.find(({ initialData }) => initialData !== undefined) ?? {};
}
