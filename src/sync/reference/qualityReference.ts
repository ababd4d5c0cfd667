import type { QueryClient } from '@tanstack/react-query';

export const prefetchQualityReference: (queryClient: QueryClient) => Promise<void> = () =>
  Promise.resolve();
