const URL_PATH_PREFIX = '/media/';

export const MEDIA_PATH_PATTERN = /^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Returns the URL path that records store and clients download. */
export function buildMediaPath(id: string): string {
  return URL_PATH_PREFIX + id;
}

/** Returns null if `path` is not a result of `buildMediaPath`. */
export function parseMediaId(path: string): string | null {
  return MEDIA_PATH_PATTERN.test(path) ? path.slice(URL_PATH_PREFIX.length) : null;
}

/** Relative to MEDIA_DIRECTORY. The first byte of `id` spreads files over 256 directories. */
export function buildFilePath(id: string): string {
  return `uploads/${id.slice(0, 2)}/${id}`;
}

export function buildThumbnailFilePath(id: string): string {
  return `${buildFilePath(id)}.thumbnail`;
}
