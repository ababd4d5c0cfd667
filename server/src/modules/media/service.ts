import type { Context } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { writeOnce } from '../../database/idempotency.ts';
import { NotFoundError, ValidationError } from '../../http/problems.ts';
import type { StoredFile } from '../../http/responses.ts';
import { getScope, type Permission } from '../auth/permissions.ts';
import type { User } from '../users/schemas.ts';
import { buildFilePath, buildMediaPath, buildThumbnailFilePath, parseMediaId } from './paths.ts';
import { findMedia, insertMedia, markMediaAttached, type MediaRow } from './repository.ts';
import type { Media, MediaUpload } from './schemas.ts';
import { hashFile, prepareUpload } from './uploads.ts';

export async function storeUpload(
  { config, database }: Context,
  user: User,
  upload: MediaUpload,
): Promise<Media> {
  const { id, file } = upload;
  const { kind, mediaType, durationSeconds, storeFiles } = await prepareUpload(config, upload);
  const content = { sha256: await hashFile(file.path) };

  // Inside the transaction, so that a row implies its files and a conflict overwrites nothing.
  await writeOnce(database, { id, userId: user.id, content }, async (transaction) => {
    await insertMedia(transaction, { id, uploaderId: user.id, kind, mediaType, durationSeconds });
    await storeFiles();
  });
  return { path: buildMediaPath(id), kind, durationSeconds };
}

/**
 * Assigns uploads to the record that `transaction` writes, and returns them in the order of `paths`.
 *
 * @param readPermission Users who hold it with scope `all` may download the files.
 * @throws ValidationError unless each path is a distinct, unattached upload of `user`.
 */
export async function attachMedia(
  transaction: Database,
  user: User,
  paths: string[],
  readPermission: Permission,
): Promise<Media[]> {
  const media: Media[] = [];
  // Sorted, so that concurrent transactions lock the rows in the same order.
  for (const path of paths.toSorted()) {
    const id = parseMediaId(path);
    const row = id && (await markMediaAttached(transaction, id, user.id, readPermission));
    if (!row) {
      const message = `${path} is not an unattached upload of this user`;
      throw new ValidationError([{ path: 'media', message }], 'media_not_attachable');
    }
    media[paths.indexOf(path)] = { path, kind: row.kind, durationSeconds: row.durationSeconds };
  }
  return media;
}

function canReadMedia(user: User, { uploaderId, readPermission }: MediaRow): boolean {
  if (uploaderId === user.id) return true;
  return readPermission !== null && getScope(user.roles, readPermission) === 'all';
}

async function getReadableMedia({ database }: Context, user: User, id: string): Promise<MediaRow> {
  const row = await findMedia(database, id);
  if (!row || !canReadMedia(user, row)) throw new NotFoundError('Media', id);
  return row;
}

export async function getMediaFile(context: Context, user: User, id: string): Promise<StoredFile> {
  const { mediaType } = await getReadableMedia(context, user, id);
  return { relativePath: buildFilePath(id), mediaType };
}

export async function getThumbnailFile(
  context: Context,
  user: User,
  id: string,
): Promise<StoredFile> {
  const { kind, mediaType } = await getReadableMedia(context, user, id);
  if (kind !== 'photo') throw new NotFoundError('Thumbnail', id);
  return { relativePath: buildThumbnailFilePath(id), mediaType };
}
