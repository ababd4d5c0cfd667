import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { getReportQueryKey } from '../../sync/operations/reportOperations';
import type { QueueEntry } from '../../sync/queue/types';
import { useQueueEntries } from '../queue/useQueue';

/** Returns the report's queue entry until it is sent or discarded. */
export function useQueuedReport(
  reportId: string,
  onDiscard: () => void,
): QueueEntry<'submitReport'> | undefined {
  const queryClient = useQueryClient();
  const entry = useQueueEntries('submitReport').find(({ id }) => id === reportId);
  const wasQueuedRef = useRef(false);

  // A sent report is in the cache before its entry is removed.
  const handleRemoval = useEffectEvent(() => {
    if (queryClient.getQueryData(getReportQueryKey(reportId)) === undefined) onDiscard();
  });
  useEffect(() => {
    if (wasQueuedRef.current && !entry) handleRemoval();
    wasQueuedRef.current = entry !== undefined;
  }, [entry]);

  return entry;
}
