import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useOfflineQueue } from '../../context/AccountContext';
import type { QueueState } from '../../sync/queue/queueStore';
import type { OperationType, QueueEntry } from '../../sync/queue/types';

export function useQueueState<Selection>(select: (state: QueueState) => Selection): Selection {
  return useStore(useOfflineQueue().store, select);
}

/** Returns the unsent entries of one operation type, oldest first. */
export function useQueueEntries<Type extends OperationType>(type: Type): QueueEntry<Type>[] {
  const entries = useQueueState((state) => state.entries);
  return useMemo(
    () => entries.filter((entry): entry is QueueEntry & QueueEntry<Type> => entry.type === type),
    [entries, type],
  );
}
