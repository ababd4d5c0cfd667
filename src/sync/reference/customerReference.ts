import { type QueryClient, queryOptions } from '@tanstack/react-query';
import { fetchCustomerIndex } from '../../services/customerService';

const STALE_TIME_MS = 5 * 60_000;

export const customerIndexQuery = queryOptions({
  // Not under REFERENCE_KEY, so that a follow-up or a favourite invalidates it like any list.
  queryKey: ['customers', 'index'],
  queryFn: fetchCustomerIndex,
  gcTime: Infinity,
  staleTime: STALE_TIME_MS,
});

export function prefetchCustomerReference(queryClient: QueryClient): Promise<void> {
  return queryClient.prefetchQuery(customerIndexQuery);
}
