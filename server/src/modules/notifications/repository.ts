import type { Database } from '../../database/connection.ts';

export async function countUnreadNotifications(
  database: Database,
  userId: string,
): Promise<number> {
  const row = await database
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', userId)
    .where('read', '=', false)
    .executeTakeFirstOrThrow();
  return row.unreadCount;
}
