import { useCurrentUser, useOfflineQueue } from '../../context/AccountContext';
import { fetchFollowUps } from '../../services/customerService';
import type { QueueEntry } from '../../sync/queue/types';
import type { CurrentUser, FollowUp } from '../../types/api';
import { useQueueEntries } from '../queue/useQueue';
import { type PagedResource, usePagedResource } from '../useResource';

type FollowUpEntry = QueueEntry<'createFollowUp'>;

/** `queueEntry` is set while the server does not have the follow-up. */
export type FollowUpItem = FollowUp & { queueEntry?: FollowUpEntry };

function buildUnsentItem(queueEntry: FollowUpEntry, user: CurrentUser): FollowUpItem {
  const { customerId, followUp } = queueEntry.payload;
  return {
    ...followUp,
    customerId,
    userId: user.id,
    userName: user.name,
    createdAt: queueEntry.createdAt,
    queueEntry,
  };
}

/** Returns the customer's log, with the user's unsent follow-ups first. */
export function useFollowUps(customerId: string): PagedResource<FollowUpItem> {
  const user = useCurrentUser();
  const entries = useQueueEntries('createFollowUp');
  const followUps = usePagedResource({
    queryKey: ['customers', 'followUps', customerId],
    fetchPage: (cursor) => fetchFollowUps(customerId, { cursor }),
  });

  const storedItems = followUps.data ?? [];
  const unsentItems = entries
    .filter((entry) => entry.payload.customerId === customerId)
    .filter((entry) => !storedItems.some((item) => item.id === entry.id))
    .map((entry) => buildUnsentItem(entry, user))
    .reverse();
  if (unsentItems.length === 0) return followUps;
  return { ...followUps, data: [...unsentItems, ...storedItems] };
}

export function useSaveFollowUp(): (payload: FollowUpEntry['payload']) => Promise<void> {
  const queue = useOfflineQueue();
  return (payload) => queue.enqueue({ id: payload.followUp.id, type: 'createFollowUp', payload });
}
