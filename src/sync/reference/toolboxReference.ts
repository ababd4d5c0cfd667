import type { QueryClient } from '@tanstack/react-query';

export const prefetchToolboxReference: (queryClient: QueryClient) => Promise<void> = () =>
  Promise.resolve();
