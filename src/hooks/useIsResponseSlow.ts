import { type Query, useIsFetching } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { REFERENCE_KEY } from '../sync/cache/queryCache';

const SLOW_RESPONSE_MS = 2000;

function isAwaitingFirstResult({ queryKey, state }: Query): boolean {
  // Reference data is large, so its download is slow on a good connection too.
  return state.data === undefined && queryKey[0] !== REFERENCE_KEY;
}

/**
 * True while a query of the open screen has waited SLOW_RESPONSE_MS for its first result. On a weak
 * signal a request hangs until its timeout, so callers show stored data in the meantime.
 */
export function useIsResponseSlow(): boolean {
  const [isSlow, setIsSlow] = useState(false);
  const isLoading = useIsFetching({ type: 'active', predicate: isAwaitingFirstResult }) > 0;

  useEffect(() => {
    if (!isLoading) return;

    const timer = setTimeout(() => setIsSlow(true), SLOW_RESPONSE_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isLoading]);

  return isSlow;
}
