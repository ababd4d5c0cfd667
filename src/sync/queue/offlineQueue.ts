import type { AttachmentAdapters } from './attachmentFiles';
import { createAttachmentUploader } from './attachmentUploader';
import type { EntrySender } from './entrySender';
import { createQueueStore, type QueueStore } from './queueStore';
import { createQueueWorker } from './queueWorker';
import type { NewOperation } from './types';

export type OfflineQueue = {
  store: QueueStore;
  /** Resolves once the operation is stored. Reusing a rejected entry's id replaces that entry. */
  enqueue: (operation: NewOperation) => Promise<void>;
  /** Sends every waiting entry now. */
  flush: () => Promise<void>;
  retryEntry: (id: string) => Promise<void>;
  discardEntry: (id: string) => Promise<void>;
  close: () => void;
};

/** Opens the queue of the signed-in user and starts sending its stored entries. */
export function openOfflineQueue(
  userId: string,
  sendEntry: EntrySender,
  adapters: AttachmentAdapters,
): OfflineQueue {
  const store = createQueueStore(userId, adapters.files);
  const uploadAttachments = createAttachmentUploader(store, adapters);
  const worker = createQueueWorker(store, async (entry, signal) =>
    sendEntry(entry, await uploadAttachments(entry, signal), signal),
  );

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
