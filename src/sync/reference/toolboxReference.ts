import { type QueryClient, queryOptions } from '@tanstack/react-query';
import { fetchCommonFaults, fetchFaultCodes, fetchManuals } from '../../services/toolboxService';
import { REFERENCE_KEY } from '../cache/queryCache';

export const faultCodesQuery = queryOptions({
  queryKey: [REFERENCE_KEY, 'faultCodes'],
  queryFn: fetchFaultCodes,
});

export const commonFaultsQuery = queryOptions({
  queryKey: [REFERENCE_KEY, 'commonFaults'],
  queryFn: fetchCommonFaults,
});

export const manualsQuery = queryOptions({
  queryKey: [REFERENCE_KEY, 'manuals'],
  queryFn: fetchManuals,
});

export async function prefetchToolboxReference(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.prefetchQuery(faultCodesQuery),
    queryClient.prefetchQuery(commonFaultsQuery),
    queryClient.prefetchQuery(manualsQuery),
  ]);
}
