import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/problems.ts';
import type { User } from '../users/schemas.ts';
import { insertNotice, setNotificationRead } from './repository.ts';
import type { NewNotice, NoticeResult, Notification } from './schemas.ts';

export async function markNotificationRead(
  { database }: Context,
  user: User,
  id: string,
): Promise<Notification> {
  const notification = await setNotificationRead(database, user.id, id);
  if (!notification) throw new NotFoundError('Notification', id);
  return notification;
}

export async function sendNotice({ database }: Context, input: NewNotice): Promise<NoticeResult> {
  return { recipientCount: await insertNotice(database, input) };
}
