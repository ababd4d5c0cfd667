import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { showRetryToast } from '../components/states/toast';
import { ApiError, isRejection } from '../services/apiError';
import { hasVisibleRecords } from '../sync/cache/queryCache';

type QueryOutcome = { error: Error | null; hasData: boolean; dataUpdatedAt: number };

function shouldShowToast(error: Error, hasContent: boolean): boolean {
  // Without signal every request fails; on cached content the stale label is sufficient.
  const isWithoutSignal = error instanceof ApiError && error.kind === 'network';
  return !isRejection(error) && !(hasContent && isWithoutSignal);
}

/** Shows the retry toast once per run of failures, until the query succeeds or loses focus. */
export function useRetryToast({ error, hasData, dataUpdatedAt }: QueryOutcome): void {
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
    if (!isFocused || error === null) return;
    if (!shouldShowToast(error, hasData || hasVisibleRecords(queryClient))) return;
    hideToastRef.current ??= showRetryToast(error, () => {
      void queryClient.refetchQueries({ type: 'active' });
    });
  }, [error, hasData, isFocused, queryClient]);
}
