import { type QueryKey, useIsFetching } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const SLOW_RESPONSE_MS = 2000;

/**
 * True while an observed query under `queryKey` has waited SLOW_RESPONSE_MS for its first result.
 * On a weak signal a request hangs until its timeout, so callers show stored data meanwhile.
 */
export function useIsResponseSlow(queryKey: QueryKey): boolean {
  const [isSlow, setIsSlow] = useState(false);
  const isLoading =
    useIsFetching({
      queryKey,
      type: 'active',
      predicate: ({ state }) => state.data === undefined,
    }) > 0;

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
