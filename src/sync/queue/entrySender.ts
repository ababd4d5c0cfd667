import type { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../../services/apiError';
import { invalidateRecords } from '../cache/queryCache';
import { getRecordQueryKey, sendOperation } from '../operations/registry';
import type { EntrySender } from './queueWorker';

export function createEntrySender(queryClient: QueryClient): EntrySender {
  return async (entry, signal) => {
    const record = await sendOperation(entry);
    if (typeof record.id !== 'string') throw new ApiError('unexpected_response');
    if (signal.aborted) return;

    const recordQueryKey = getRecordQueryKey(entry);
    if (recordQueryKey) queryClient.setQueryData(recordQueryKey, record);
    // Awaited, so that a visible list holds the record before its pending row disappears.
    await invalidateRecords(queryClient);
  };
}
