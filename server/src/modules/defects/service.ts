import type { Context } from '../../context.ts';
import { writeOnce } from '../../database/idempotency.ts';
import { NotFoundError, ValidationError } from '../../http/problems.ts';
import { capAtCurrentTime } from '../../utils/dates.ts';
import { getDevice } from '../devices/service.ts';
import type { Media } from '../media/schemas.ts';
import { attachMedia } from '../media/service.ts';
import type { User } from '../users/schemas.ts';
import { findDefect, insertDefect } from './repository.ts';
import { type Defect, MAX_MEDIA_COUNTS, type NewDefect } from './schemas.ts';

export async function getDefect({ database }: Context, user: User, id: string): Promise<Defect> {
  const defect = await findDefect(database, user, id);
  if (!defect) throw new NotFoundError('Defect', id);
  return defect;
}

function assertMediaCounts(media: Media[]): void {
  for (const [kind, maxCount] of Object.entries(MAX_MEDIA_COUNTS)) {
    const count = media.filter((item) => item.kind === kind).length;
    if (count > maxCount) {
      const message = `Expected at most ${maxCount} of kind ${kind}, received ${count}`;
      throw new ValidationError([{ path: 'media', message }]);
    }
  }
}

export async function createDefect(
  context: Context,
  user: User,
  input: NewDefect,
): Promise<Defect> {
  const { id, deviceId, description } = input;
  await getDevice(context, user, deviceId);

  const request = { id, userId: user.id, content: input };
  await writeOnce(context.database, request, async (transaction) => {
    const paths = input.media.map((item) => item.path);
    const media = await attachMedia(transaction, user, paths, 'defects.read');
    assertMediaCounts(media);
    await insertDefect(transaction, {
      id,
      deviceId,
      authorId: user.id,
      description,
      media: JSON.stringify(media),
      createdAt: capAtCurrentTime(input.createdAt ?? new Date().toISOString()),
    });
  });
  return getDefect(context, user, id);
}
