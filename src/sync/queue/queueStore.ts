import { createStore, type StoreApi } from 'zustand';
import type { FileStore } from '../../platform/fileStore';
import { openRecordStorage } from '../../stores/recordStorage';
import { createTaskSerializer } from '../../utils/taskSerializer';
import { deleteOperationDraft } from '../operations/registry';
import { deleteAttachmentFiles, excludeAttachments } from './attachmentFiles';
import type { NewOperation, QueueEntry, Rejection } from './types';

export type QueueState = {
  /** Oldest first. */
  entries: QueueEntry[];
  isLoaded: boolean;
  /** True if storage may hold entries that are missing from `entries`. */
  hasReadError: boolean;
  sendingEntryId: string | null;
  activeUpload: { attachmentId: string; fraction: number } | null;
};

export type QueueStore = StoreApi<QueueState> & {
  loadEntries: () => Promise<void>;
  putOperation: (operation: NewOperation) => Promise<void>;
  setUploadedPath: (id: string, attachmentId: string, path: string) => Promise<void>;
  setRejection: (id: string, rejection: Rejection | null) => Promise<void>;
  removeEntry: (id: string) => Promise<void>;
};

const NO_ATTACHMENTS = { attachments: [], uploadedPaths: {} };

function serializeContent({ payload, attachments = [] }: NewOperation): string {
  return JSON.stringify([payload, attachments]);
}

/** One user's queue entries. Every change reaches storage before it reaches the state. */
export function createQueueStore(userId: string, files: FileStore): QueueStore {
  const storage = openRecordStorage<QueueEntry>('queue', userId);
  const runExclusively = createTaskSerializer();
  const store = createStore<QueueState>(() => ({
    entries: [],
    isLoaded: false,
    hasReadError: false,
    sendingEntryId: null,
    activeUpload: null,
  }));

  const findEntry = (id: string): QueueEntry | undefined =>
    store.getState().entries.find((entry) => entry.id === id);
  const listOtherEntries = (id: string): QueueEntry[] =>
    store.getState().entries.filter((entry) => entry.id !== id);
  const sortEntries = (entries: QueueEntry[]): QueueEntry[] =>
    entries.sort((a, b) => a.sequenceNumber - b.sequenceNumber);

  async function loadEntries(): Promise<void> {
    const { records, hasReadError } = await storage.readAll();
    // The attachment fields are optional in the stored format.
    const entries = records.map((record) => ({ ...NO_ATTACHMENTS, ...record }));
    store.setState({ entries: sortEntries(entries), isLoaded: true, hasReadError });
  }

  async function saveEntry(entry: QueueEntry): Promise<void> {
    await storage.write(entry);
    store.setState({ entries: sortEntries([...listOtherEntries(entry.id), entry]) });
  }

  async function putOperation(operation: NewOperation): Promise<void> {
    const { attachments = [] } = operation;
    const existingEntry = findEntry(operation.id);
    if (existingEntry?.rejection) {
      await saveEntry({ ...existingEntry, ...operation, attachments, rejection: null });
      return deleteAttachmentFiles(
        files,
        excludeAttachments(existingEntry.attachments, attachments),
      );
    }
    if (existingEntry) {
      if (serializeContent(existingEntry) === serializeContent(operation)) return;
      throw new Error(`Queue entry ${operation.id} is read-only while its outcome is unknown`);
    }

    // The clock keeps the order relative to entries that could not be read.
    const lastSequenceNumber = store.getState().entries.at(-1)?.sequenceNumber ?? 0;
    const sequenceNumber = Math.max(Date.now(), lastSequenceNumber + 1);
    const createdAt = new Date().toISOString();
    return saveEntry({
      ...operation,
      attachments,
      uploadedPaths: {},
      sequenceNumber,
      createdAt,
      rejection: null,
    });
  }

  async function setUploadedPath(id: string, attachmentId: string, path: string): Promise<void> {
    const entry = findEntry(id);
    if (!entry) return;
    await saveEntry({ ...entry, uploadedPaths: { ...entry.uploadedPaths, [attachmentId]: path } });
  }

  async function setRejection(id: string, rejection: Rejection | null): Promise<void> {
    const entry = findEntry(id);
    if (!entry) return;

    // The server no longer has the uploads, for example after a restore, so a retry repeats them.
    const areUploadsLost = rejection?.problem.code === 'media_not_attachable';
    await saveEntry({
      ...entry,
      rejection,
      uploadedPaths: areUploadsLost ? {} : entry.uploadedPaths,
    });
  }

  async function removeEntry(id: string): Promise<void> {
    const entry = findEntry(id);
    if (!entry) return;

    // The entry is removed last, so that an interrupted removal is repeated and orphans nothing.
    await deleteOperationDraft(entry, files);
    await deleteAttachmentFiles(files, entry.attachments);
    await storage.remove(id);
    store.setState({ entries: listOtherEntries(id) });
  }

  return {
    ...store,
    loadEntries: () => runExclusively(loadEntries),
    putOperation: (operation) => runExclusively(() => putOperation(operation)),
    setUploadedPath: (id, attachmentId, path) =>
      runExclusively(() => setUploadedPath(id, attachmentId, path)),
    setRejection: (id, rejection) => runExclusively(() => setRejection(id, rejection)),
    removeEntry: (id) => runExclusively(() => removeEntry(id)),
  };
}
