import { createQueueStore, type QueueStore } from './queueStore';
import { createQueueWorker, type EntrySender } from './queueWorker';
import type { Operation } from './types';

export type OfflineQueue = {
  store: QueueStore;
  /** Resolves once the operation is stored. Reusing a rejected entry's id replaces that entry. */
  enqueue: (operation: Operation) => Promise<void>;
  /** Sends every waiting entry now. */
  flush: () => Promise<void>;
  retryEntry: (id: string) => Promise<void>;
  discardEntry: (id: string) => Promise<void>;
  close: () => void;
};

/** Opens the queue of the signed-in user and starts sending its stored entries. */
export function openOfflineQueue(userId: string, sendEntry: EntrySender): OfflineQueue {
  const store = createQueueStore(userId);
  const worker = createQueueWorker(store, sendEntry);

  async function flush(): Promise<void> {
    const { isLoaded, hasReadError } = store.getState();
    if (!isLoaded || hasReadError) await store.loadEntries();
    worker.sendAllEntries();
  }

  void flush();

  return {
    store,
    flush,
    enqueue: async (operation) => {
      await store.putOperation(operation);
      worker.sendDueEntries();
    },
    retryEntry: async (id) => {
      await store.setRejection(id, null);
      await flush();
    },
    discardEntry: async (id) => {
      const entry = store.getState().entries.find((candidate) => candidate.id === id);
      if (!entry?.rejection) throw new Error(`Queue entry ${id} is not a rejected entry`);
      await store.removeEntry(id);
      worker.sendDueEntries();
    },
    close: worker.stop,
  };
}
