import type { MediaItem } from '../types/media';
import type { Size } from './zoom';

export const MAX_VIDEO_SECONDS = 60;
export const MAX_VIDEO_BYTES = 50 * 1024 * 1024;
export const PHOTO_QUALITY = 0.8;

const MAX_PHOTO_SIDE_PIXELS = 1600;
// A recording that is stopped at the limit runs a few frames longer.
const DURATION_TOLERANCE_SECONDS = 1;

/** Returns only the longer side, so that the aspect ratio is kept; null if the photo already fits. */
export function getPhotoResize({ width, height }: Size): Partial<Size> | null {
  if (Math.max(width, height) <= MAX_PHOTO_SIDE_PIXELS) return null;
  return width >= height ? { width: MAX_PHOTO_SIDE_PIXELS } : { height: MAX_PHOTO_SIDE_PIXELS };
}

/** "0:07", "1:00" */
export function formatVideoDuration(durationSeconds: number): string {
  const seconds = Math.round(durationSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns why a video cannot be attached, in the user's words, or null if it can. */
export function findVideoError(durationSeconds: number | null, sizeBytes: number): string | null {
  if (durationSeconds && durationSeconds > MAX_VIDEO_SECONDS + DURATION_TOLERANCE_SECONDS) {
    return `This video is ${formatVideoDuration(durationSeconds)} long. Trim it to 60 seconds, or record a new one here.`;
  }
  if (sizeBytes > MAX_VIDEO_BYTES) {
    return 'This video is larger than 50 MB. Trim it, or record a new one here.';
  }
  return null;
}

export function getMediaKey(item: MediaItem): string {
  return 'filePath' in item ? item.filePath : item.path;
}

/** "Photo 2" or "Video" */
export function getMediaLabel(item: MediaItem, items: MediaItem[]): string {
  if (item.kind === 'video') return 'Video';
  return `Photo ${items.filter(({ kind }) => kind === 'photo').indexOf(item) + 1}`;
}
