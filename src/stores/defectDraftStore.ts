import type { FileStore } from '../platform/fileStore';
import { deleteAttachmentFiles, excludeAttachments } from '../sync/queue/attachmentFiles';
import type { Attachment } from '../types/media';
import type { DefectContent } from '../utils/defects';
import { createDraftStore } from './createDraftStore';

/** Keyed by the id of the defect, which is also the id of its queue entry. */
export const useDefectDraftStore = createDraftStore<DefectContent>('defect');

export function findDefectDraft(id: string): DefectContent | undefined {
  return useDefectDraftStore.getState().drafts.find((draft) => draft.id === id)?.content;
}

/** Deletes a draft and its files, except those of `queuedAttachments`, which the queue owns. */
export async function deleteDefectDraft(
  id: string,
  files: FileStore,
  queuedAttachments: Attachment[] = [],
): Promise<void> {
  const attachments = findDefectDraft(id)?.attachments ?? [];
  await useDefectDraftStore.getState().deleteDraft(id);
  await deleteAttachmentFiles(files, excludeAttachments(attachments, queuedAttachments));
}
