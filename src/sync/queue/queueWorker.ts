import { listSendableEntries } from './ordering';
import type { QueueStore } from './queueStore';
import { findRejection } from './rejections';
import { createRetrySchedule } from './retrySchedule';
import type { QueueEntry } from './types';

export type QueueWorker = {
  /** Sends the entries whose backoff has elapsed. */
  sendDueEntries: () => void;
  /** Cancels every backoff and sends. */
  sendAllEntries: () => void;
  stop: () => void;
};

export function createQueueWorker(
  store: QueueStore,
  sendEntry: (entry: QueueEntry, signal: AbortSignal) => Promise<void>,
): QueueWorker {
  const retrySchedule = createRetrySchedule();
  const abortController = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Rejects if the outcome is unknown, which leaves the entry to be sent again. */
  async function deliverEntry(entry: QueueEntry): Promise<void> {
    try {
      await sendEntry(entry, abortController.signal);
    } catch (error) {
      const rejection = findRejection(error);
      // A stopped worker must not write an entry that its successor may have sent and removed.
      if (rejection === null || abortController.signal.aborted) throw error;
      return store.setRejection(entry.id, rejection);
    }
    // Removal also deletes the entry's draft, which is accessible only while its author is signed in.
    if (!abortController.signal.aborted) await store.removeEntry(entry.id);
  }

  async function processEntry(entry: QueueEntry): Promise<void> {
    store.setState({ sendingEntryId: entry.id });
    await deliverEntry(entry).catch(() => retrySchedule.recordFailure(entry.id));
    store.setState({ sendingEntryId: null, activeUpload: null });
    sendDueEntries();
  }

  function sendDueEntries(): void {
    const { entries, sendingEntryId } = store.getState();
    if (abortController.signal.aborted || sendingEntryId !== null) return;

    clearTimeout(retryTimer);
    const sendableEntries = listSendableEntries(entries);
    const delays = sendableEntries.map((entry) => retrySchedule.getDelay(entry.id));
    const dueEntry = sendableEntries[delays.indexOf(0)];
    if (dueEntry) void processEntry(dueEntry);
    else if (delays.length > 0) retryTimer = setTimeout(sendDueEntries, Math.min(...delays));
  }

  return {
    sendDueEntries,
    sendAllEntries: () => {
      retrySchedule.clear();
      sendDueEntries();
    },
    stop: () => {
      abortController.abort();
      clearTimeout(retryTimer);
    },
  };
}
