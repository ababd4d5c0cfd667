import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { buildOptionalFilter } from '../../database/filters.ts';
import { fetchPage, type Page } from '../../database/pagination.ts';
import type {
  NewNotice,
  Notification,
  NotificationFilter,
  NotificationListQuery,
  UnreadCounts,
} from './schemas.ts';

export function listNotifications(
  database: Database,
  userId: string,
  query: NotificationListQuery,
): Promise<Page<Notification>> {
  return fetchPage(
    database
      .selectFrom('notifications')
      .selectAll()
      .where('userId', '=', userId)
      .where(buildOptionalFilter('category', query.category)),
    {
      direction: 'desc',
      columns: ['createdAt', 'id'],
      getValues: (notification) => [notification.createdAt, notification.id],
    },
    query,
  );
}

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

export async function countUnreadByCategory(
  database: Database,
  userId: string,
): Promise<UnreadCounts> {
  const rows = await database
    .selectFrom('notifications')
    .select(({ fn }) => ['category', fn.countAll<number>().as('unreadCount')])
    .where('userId', '=', userId)
    .where('read', '=', false)
    .groupBy('category')
    .execute();

  const counts: UnreadCounts = { alert: 0, campaign: 0, filing: 0, system: 0 };
  for (const row of rows) counts[row.category] = row.unreadCount;
  return counts;
}

export function setNotificationRead(
  database: Database,
  userId: string,
  id: string,
): Promise<Notification | undefined> {
  return database
    .updateTable('notifications')
    .set({ read: true })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
}

export async function setAllNotificationsRead(
  database: Database,
  userId: string,
  { category }: NotificationFilter,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', userId)
    .where('read', '=', false)
    .where(buildOptionalFilter('category', category))
    .execute();
}

/** Returns the number of recipients. */
export async function insertNotice(database: Database, notice: NewNotice): Promise<number> {
  const result = await sql`
    INSERT INTO notifications (user_id, category, title, body, target_route)
    SELECT id, ${notice.category}, ${notice.title}, ${notice.body}, ${notice.targetRoute ?? null}
    FROM users
    WHERE is_active AND roles && ${notice.roles}
  `.execute(database);
  return Number(result.numAffectedRows);
}
