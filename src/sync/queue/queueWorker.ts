import { hasStatus, isRejection } from '../../services/apiError';
import { listSendableEntries } from './ordering';
import type { QueueStore } from './queueStore';
import { createRetrySchedule } from './retrySchedule';
import type { QueueEntry } from './types';

/** Sends one entry. After `signal` aborts it must start no request: the session has changed. */
export type EntrySender = (entry: QueueEntry, signal: AbortSignal) => Promise<void>;

export type QueueWorker = {
  /** Sends the entries whose backoff has elapsed. */
  sendDueEntries: () => void;
  /** Cancels every backoff and sends. */
  sendAllEntries: () => void;
  stop: () => void;
};

export function createQueueWorker(store: QueueStore, sendEntry: EntrySender): QueueWorker {
  const retrySchedule = createRetrySchedule();
  const abortController = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Rejects if the outcome is unknown, which leaves the entry to be sent again. */
  async function deliverEntry(entry: QueueEntry): Promise<void> {
    try {
      await sendEntry(entry, abortController.signal);
    } catch (error) {
      // A 401 ends the session, which stops this worker until the same user signs in.
      if (!isRejection(error) || hasStatus(error, 401)) throw error;
      return store.setRejection(entry.id, { status: error.status, problem: error.problem });
    }
    await store.removeEntry(entry.id);
  }

  async function processEntry(entry: QueueEntry): Promise<void> {
    store.setState({ sendingEntryId: entry.id });
    await deliverEntry(entry).catch(() => retrySchedule.recordFailure(entry.id));
    store.setState({ sendingEntryId: null });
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
