import { type QueryClient, queryOptions } from '@tanstack/react-query';
import { fetchCustomerIndex } from '../../services/customerService';
import { REFERENCE_KEY } from '../cache/queryCache';

export const customerIndexQuery = queryOptions({
  queryKey: [REFERENCE_KEY, 'customerIndex'],
  queryFn: fetchCustomerIndex,
});

export function prefetchCustomerReference(queryClient: QueryClient): Promise<void> {
  return queryClient.prefetchQuery(customerIndexQuery);
}
