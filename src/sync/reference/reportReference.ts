import { type QueryClient, queryOptions } from '@tanstack/react-query';
import { fetchReportTemplate } from '../../services/reportService';
import { REFERENCE_KEY } from '../cache/queryCache';

export const reportTemplateQuery = queryOptions({
  queryKey: [REFERENCE_KEY, 'reportTemplate'],
  queryFn: fetchReportTemplate,
});

export function prefetchReportReference(queryClient: QueryClient): Promise<void> {
  return queryClient.prefetchQuery(reportTemplateQuery);
}
