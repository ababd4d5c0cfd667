import type { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../../services/apiError';
import type { UploadedAttachment } from '../../types/media';
import { invalidateRecords } from '../cache/queryCache';
import { getRecordQueryKey, getReferenceQueryKey, sendOperation } from '../operations/registry';
import type { QueueEntry } from './types';

/** Sends one entry. After `signal` aborts it must start no request: the session has changed. */
export type EntrySender = (
  entry: QueueEntry,
  attachments: UploadedAttachment[],
  signal: AbortSignal,
) => Promise<void>;

export function createEntrySender(queryClient: QueryClient): EntrySender {
  return async (entry, attachments, signal) => {
    if (signal.aborted) throw new Error(`The queue closed before entry ${entry.id} was sent`);

    const record = await sendOperation(entry, attachments);
    if (typeof record.id !== 'string') throw new ApiError('unexpected_response');
    if (signal.aborted) return;

    const recordQueryKey = getRecordQueryKey(entry);
    if (recordQueryKey) queryClient.setQueryData(recordQueryKey, record);
    const referenceQueryKey = getReferenceQueryKey(entry);
    if (referenceQueryKey) void queryClient.refetchQueries({ queryKey: referenceQueryKey });
    // Awaited, so that a visible list holds the record before its pending row disappears.
    await invalidateRecords(queryClient);
  };
}
