import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { fileTypeFromFile } from 'file-type';
import type { Config } from '../../config.ts';
import { moveIntoStorage, writeIntoStorage } from '../../storage/files.ts';
import { buildFilePath, buildThumbnailFilePath } from './paths.ts';
import { encodePhoto } from './photos.ts';
import { InvalidFileError } from './problems.ts';
import type { Media, MediaUpload } from './schemas.ts';
import { validateVideo } from './videos.ts';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const VIDEO_TYPES = ['video/mp4', 'video/quicktime', 'video/x-m4v', 'video/3gpp'];

type PreparedUpload = Omit<Media, 'path'> & { mediaType: string; storeFiles: () => Promise<void> };

async function preparePhoto(config: Config, { id, file }: MediaUpload): Promise<PreparedUpload> {
  const { photo, thumbnail } = await encodePhoto(file.path);
  return {
    kind: 'photo',
    mediaType: 'image/jpeg',
    durationSeconds: null,
    storeFiles: async () => {
      await writeIntoStorage(config, photo, buildFilePath(id));
      await writeIntoStorage(config, thumbnail, buildThumbnailFilePath(id));
    },
  };
}

async function prepareVideo(
  config: Config,
  { id, file }: MediaUpload,
  mediaType: string,
): Promise<PreparedUpload> {
  return {
    kind: 'video',
    mediaType,
    durationSeconds: await validateVideo(file),
    storeFiles: () => moveIntoStorage(config, file.path, buildFilePath(id)),
  };
}

/** Validates an upload by its content. Nothing is stored until `storeFiles` is called. */
export async function prepareUpload(config: Config, upload: MediaUpload): Promise<PreparedUpload> {
  const mediaType = (await fileTypeFromFile(upload.file.path))?.mime ?? 'unknown';
  if (PHOTO_TYPES.includes(mediaType)) return preparePhoto(config, upload);
  if (VIDEO_TYPES.includes(mediaType)) return prepareVideo(config, upload, mediaType);

  const expectedTypes = [...PHOTO_TYPES, ...VIDEO_TYPES].join(', ');
  const message = `The file's type is ${mediaType}; expected one of ${expectedTypes}`;
  throw new InvalidFileError('unsupported_media_type', message);
}

export async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}
