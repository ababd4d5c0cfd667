import type { Media, MediaKind } from './api';

/** A photo or video on this phone. Drafts and queue entries store it, so it is a stored format. */
export type Attachment = {
  /** The id of its upload. The server refuses a record that has the same id. */
  id: string;
  kind: MediaKind;
  /** Relative to the document directory. */
  filePath: string;
  mediaType: string;
  durationSeconds: number | null;
};

export type UploadedAttachment = Attachment & Pick<Media, 'path'>;

export type CaptureRequest = {
  kind: MediaKind;
  /** The part of the record that receives the files. */
  slot: string;
  maxCount: number;
  /** Replaces the sheet's generic title. */
  title?: string;
};

/** Anything that a thumbnail or the gallery can show: a file on this phone or on the server. */
export type MediaItem = Attachment | (Pick<Media, 'path' | 'kind'> & Partial<Media>);
