import type { QueryClient } from '@tanstack/react-query';

export const prefetchReportReference: (queryClient: QueryClient) => Promise<void> = () =>
  Promise.resolve();
