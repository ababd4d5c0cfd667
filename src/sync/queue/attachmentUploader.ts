import { uploadMedia } from '../../services/mediaService';
import type { Attachment, UploadedAttachment } from '../../types/media';
import type { AttachmentAdapters } from './attachmentFiles';
import type { QueueStore } from './queueStore';
import { AttachmentError, findRejection, MISSING_FILE_REJECTION } from './rejections';
import type { QueueEntry } from './types';

type AttachmentUploader = (entry: QueueEntry, signal: AbortSignal) => Promise<UploadedAttachment[]>;

/** Returns the function that uploads an entry's remaining attachments, persisting each path. */
export function createAttachmentUploader(
  store: QueueStore,
  { files, media }: AttachmentAdapters,
): AttachmentUploader {
  async function uploadAttachment(attachment: Attachment, signal: AbortSignal): Promise<string> {
    // XMLHttpRequest reports a missing file as a network error, which would be retried forever.
    if (!(await files.hasFile(attachment.filePath))) {
      throw new AttachmentError(attachment, MISSING_FILE_REJECTION);
    }

    const form = new FormData();
    form.append('id', attachment.id);
    await media.appendFilePart(form, attachment);
    const onProgress = (fraction: number): void =>
      store.setState({ activeUpload: { attachmentId: attachment.id, fraction } });

    try {
      return await uploadMedia(form, { signal, onProgress });
    } catch (error) {
      const rejection = findRejection(error);
      throw rejection ? new AttachmentError(attachment, rejection) : error;
    }
  }

  return async (entry, signal) => {
    const uploadedAttachments: UploadedAttachment[] = [];
    for (const attachment of entry.attachments) {
      let path = entry.uploadedPaths[attachment.id];
      if (path === undefined) {
        path = await uploadAttachment(attachment, signal);
        await store.setUploadedPath(entry.id, attachment.id, path);
      }
      uploadedAttachments.push({ ...attachment, path });
    }
    return uploadedAttachments;
  };
}
