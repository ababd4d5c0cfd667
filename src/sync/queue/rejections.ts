import { hasStatus, isRejection } from '../../services/apiError';
import type { Attachment } from '../../types/media';
import { getMediaLabel } from '../../utils/media';
import type { QueueEntry, Rejection } from './types';

export const MISSING_FILE_REJECTION: Rejection = { status: 0, problem: { code: 'file_missing' } };

const ATTACHMENT_REASONS_BY_CODE: Record<string, string> = {
  file_missing: 'is no longer on this phone',
  corrupt_media: 'is damaged',
  unsupported_media_type: "is in a format that the server doesn't accept",
  payload_too_large: 'is too large for the server',
  video_too_long: 'is longer than 60 seconds',
};

/** Uploading this attachment again cannot succeed. */
export class AttachmentError extends Error {
  readonly rejection: Rejection;

  constructor(attachment: Attachment, rejection: Rejection) {
    super(`Attachment ${attachment.filePath} was rejected with code ${rejection.problem.code}`);
    this.rejection = { ...rejection, attachmentId: attachment.id };
  }
}

/** Returns null if `error` leaves the outcome unknown, so that the entry must be sent again. */
export function findRejection(error: unknown): Rejection | null {
  if (error instanceof AttachmentError) return error.rejection;
  // A 401 ends the session, which stops the worker until the same user signs in.
  if (!isRejection(error) || hasStatus(error, 401)) return null;
  return { status: error.status, problem: error.problem };
}

/** Names the file that made `entry` fail, in the user's words. Undefined if no file is at fault. */
export function describeAttachmentRejection({
  rejection,
  attachments,
}: QueueEntry): string | undefined {
  const attachment = attachments.find(({ id }) => id === rejection?.attachmentId);
  // A reverse proxy's 413 has no problem code.
  const code = rejection?.status === 413 ? 'payload_too_large' : rejection?.problem.code;
  const reason = ATTACHMENT_REASONS_BY_CODE[code ?? ''];
  if (!attachment || !reason) return undefined;
  return `${getMediaLabel(attachment, attachments)} ${reason}. Remove or replace it.`;
}
