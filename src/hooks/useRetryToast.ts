import { useIsFocused, useRoute } from '@react-navigation/native';
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { showRetryToast } from '../components/states/toast';
import { ApiError, isRejection } from '../services/apiError';
import { hasVisibleRecords } from '../sync/cache/queryCache';

type QueryOutcome = { error: Error | null; dataUpdatedAt: number };

// Not component state, because each poll replaces an error state with a skeleton and back.
const notifiedRoutes = new WeakSet<object>();

function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'network';
}

function showRefetchToast(error: unknown, queryClient: QueryClient): () => void {
  return showRetryToast(error, () => void queryClient.refetchQueries({ type: 'active' }));
}

/**
 * Shows the retry toast once per run of failures, until the query succeeds or loses focus. Network
 * errors are left to `useNetworkErrorToast`, because the screen may have stored content to show.
 */
export function useRetryToast({ error, dataUpdatedAt }: QueryOutcome): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const hideToastRef = useRef<(() => void) | null>(null);

  useEffect(
    () => () => {
      hideToastRef.current?.();
      hideToastRef.current = null;
    },
    [dataUpdatedAt, isFocused],
  );

  useEffect(() => {
    if (!isFocused || error === null || isRejection(error) || isNetworkError(error)) return;
    hideToastRef.current ??= showRefetchToast(error, queryClient);
  }, [error, isFocused, queryClient]);
}

/** For an error state: shows the retry toast of a network error, once per visit to a screen. */
export function useNetworkErrorToast(error: unknown): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const route = useRoute();

  useEffect(() => {
    if (!isFocused || !isNetworkError(error)) return;
    if (notifiedRoutes.has(route) || hasVisibleRecords(queryClient)) return;

    notifiedRoutes.add(route);
    return showRefetchToast(error, queryClient);
  }, [error, isFocused, queryClient, route]);
}
