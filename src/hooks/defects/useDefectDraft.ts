import { useOfflineQueue } from '../../context/AccountContext';
import { usePlatform } from '../../context/RuntimeContext';
import {
  deleteDefectDraft,
  findDefectDraft,
  useDefectDraftStore,
} from '../../stores/defectDraftStore';
import { deleteAttachmentFiles, excludeAttachments } from '../../sync/queue/attachmentFiles';
import type { QueueEntry } from '../../sync/queue/types';
import type { Attachment } from '../../types/media';
import type { DefectContent } from '../../utils/defects';
import { useQueueEntries } from '../queue/useQueue';
import type { InitialDefectDraft } from './useInitialDefectDraft';

export type DefectDraft = {
  id: string;
  content: DefectContent;
  /** Set while the draft corrects a rejected defect. */
  rejectedEntry: QueueEntry | undefined;
  hasWriteError: boolean;
  updateContent: (changes: Partial<DefectContent>) => Promise<void>;
  addAttachment: (attachment: Attachment) => Promise<void>;
  removeAttachment: (attachment: Attachment) => Promise<void>;
  submitDraft: () => Promise<void>;
  discardDraft: () => Promise<void>;
};

/** Edits one defect, saving each change on the phone. */
export function useDefectDraft({ id, content: initialContent }: InitialDefectDraft): DefectDraft {
  const { files } = usePlatform();
  const queue = useOfflineQueue();
  const { drafts, hasWriteError, saveDraft } = useDefectDraftStore();
  const rejectedEntry = useQueueEntries('createDefect').find(
    (entry) => entry.id === id && entry.rejection,
  );
  const queuedAttachments = rejectedEntry?.attachments ?? [];

  // Read at call time, because several picked photos arrive through one render's callback.
  const getContent = (): DefectContent => findDefectDraft(id) ?? initialContent;

  function updateContent(changes: Partial<DefectContent>): Promise<void> {
    return saveDraft(id, { ...getContent(), ...changes });
  }

  async function removeAttachment(attachment: Attachment): Promise<void> {
    await updateContent({
      attachments: excludeAttachments(getContent().attachments, [attachment]),
    });
    await deleteAttachmentFiles(files, excludeAttachments([attachment], queuedAttachments));
  }

  async function submitDraft(): Promise<void> {
    const { device, description, attachments } = getContent();
    const createdAt = rejectedEntry?.payload.createdAt ?? new Date().toISOString();
    const payload = { id, device, description: description.trim(), createdAt };
    await queue.enqueue({ id, type: 'createDefect', payload, attachments });
    // The defect is saved at this point, and the queue deletes a leftover draft with the entry.
    await deleteDefectDraft(id, files, attachments).catch(console.warn);
  }

  return {
    id,
    content: drafts.find((draft) => draft.id === id)?.content ?? initialContent,
    rejectedEntry,
    hasWriteError,
    updateContent,
    addAttachment: (attachment) =>
      updateContent({ attachments: [...getContent().attachments, attachment] }),
    removeAttachment,
    submitDraft,
    discardDraft: () => deleteDefectDraft(id, files, queuedAttachments),
  };
}
