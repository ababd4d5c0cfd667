import { type QueryClient, queryOptions } from '@tanstack/react-query';
import { fetchQualityChecklist } from '../../services/qualityService';
import { REFERENCE_KEY } from '../cache/queryCache';

export const qualityChecklistQuery = queryOptions({
  queryKey: [REFERENCE_KEY, 'qualityChecklist'],
  queryFn: fetchQualityChecklist,
});

export function prefetchQualityReference(queryClient: QueryClient): Promise<void> {
  return queryClient.prefetchQuery(qualityChecklistQuery);
}
