import { randomUUID } from 'expo-crypto';
import type { FileStore } from '../../platform/fileStore';
import type { CapturedFile } from '../../platform/mediaAdapter';
import type { PlatformAdapters } from '../../platform/platformAdapters';
import type { Attachment } from '../../types/media';

export type AttachmentAdapters = Pick<PlatformAdapters, 'files' | 'media'>;

// The iOS player selects its demuxer by the extension of a local file.
function getFileFormat({ kind, uri }: CapturedFile): { extension: string; mediaType: string } {
  if (kind === 'photo') return { extension: 'jpg', mediaType: 'image/jpeg' };
  if (/\.mov$/i.test(uri)) return { extension: 'mov', mediaType: 'video/quicktime' };
  return { extension: 'mp4', mediaType: 'video/mp4' };
}

/** Copies a captured file to the document directory, re-encoding it if it is a photo. */
export async function createAttachment(
  { files, media }: AttachmentAdapters,
  file: CapturedFile,
): Promise<Attachment> {
  const { kind, uri, durationSeconds } = file;
  const { extension, mediaType } = getFileFormat(file);
  const id = randomUUID();
  const filePath = `attachments/${id}.${extension}`;

  await files.copyFile(kind === 'photo' ? await media.encodePhoto(uri) : uri, filePath);
  return { id, kind, filePath, mediaType, durationSeconds };
}

/** Never rejects: a file that cannot be deleted must not keep its record in the queue. */
export async function deleteAttachmentFiles(
  files: FileStore,
  attachments: Attachment[],
): Promise<void> {
  await Promise.all(
    attachments.map(({ filePath }) => files.deleteFile(filePath).catch(console.warn)),
  );
}

export function excludeAttachments(
  attachments: Attachment[],
  excluded: Attachment[],
): Attachment[] {
  return attachments.filter(({ id }) => !excluded.some((attachment) => attachment.id === id));
}
