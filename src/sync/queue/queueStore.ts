import { createStore, type StoreApi } from 'zustand';
import { openRecordStorage } from '../../stores/recordStorage';
import { createTaskSerializer } from '../../utils/taskSerializer';
import type { Operation, QueueEntry, Rejection } from './types';

export type QueueState = {
  /** Oldest first. */
  entries: QueueEntry[];
  isLoaded: boolean;
  /** True if storage may hold entries that are missing from `entries`. */
  hasReadError: boolean;
  sendingEntryId: string | null;
};

export type QueueStore = StoreApi<QueueState> & {
  loadEntries: () => Promise<void>;
  putOperation: (operation: Operation) => Promise<void>;
  setRejection: (id: string, rejection: Rejection | null) => Promise<void>;
  removeEntry: (id: string) => Promise<void>;
};

/** One user's queue entries. Every change reaches storage before it reaches the state. */
export function createQueueStore(userId: string): QueueStore {
  const storage = openRecordStorage<QueueEntry>('queue', userId);
  const runExclusively = createTaskSerializer();
  const store = createStore<QueueState>(() => ({
    entries: [],
    isLoaded: false,
    hasReadError: false,
    sendingEntryId: null,
  }));

  const findEntry = (id: string): QueueEntry | undefined =>
    store.getState().entries.find((entry) => entry.id === id);
  const listOtherEntries = (id: string): QueueEntry[] =>
    store.getState().entries.filter((entry) => entry.id !== id);
  const sortEntries = (entries: QueueEntry[]): QueueEntry[] =>
    entries.sort((a, b) => a.sequenceNumber - b.sequenceNumber);

  async function loadEntries(): Promise<void> {
    const { records, hasReadError } = await storage.readAll();
    store.setState({ entries: sortEntries(records), isLoaded: true, hasReadError });
  }

  async function saveEntry(entry: QueueEntry): Promise<void> {
    await storage.write(entry);
    store.setState({ entries: sortEntries([...listOtherEntries(entry.id), entry]) });
  }

  async function putOperation(operation: Operation): Promise<void> {
    const existingEntry = findEntry(operation.id);
    if (existingEntry?.rejection) {
      return saveEntry({ ...existingEntry, ...operation, rejection: null });
    }
    if (existingEntry) {
      if (JSON.stringify(existingEntry.payload) === JSON.stringify(operation.payload)) return;
      throw new Error(`Queue entry ${operation.id} is read-only while its outcome is unknown`);
    }

    // The clock keeps the order relative to entries that could not be read.
    const lastSequenceNumber = store.getState().entries.at(-1)?.sequenceNumber ?? 0;
    const sequenceNumber = Math.max(Date.now(), lastSequenceNumber + 1);
    const createdAt = new Date().toISOString();
    return saveEntry({ ...operation, sequenceNumber, createdAt, rejection: null });
  }

  async function setRejection(id: string, rejection: Rejection | null): Promise<void> {
    const entry = findEntry(id);
    if (entry) await saveEntry({ ...entry, rejection });
  }

  async function removeEntry(id: string): Promise<void> {
    await storage.remove(id);
    store.setState({ entries: listOtherEntries(id) });
  }

  return {
    ...store,
    loadEntries: () => runExclusively(loadEntries),
    putOperation: (operation) => runExclusively(() => putOperation(operation)),
    setRejection: (id, rejection) => runExclusively(() => setRejection(id, rejection)),
    removeEntry: (id) => runExclusively(() => removeEntry(id)),
  };
}
