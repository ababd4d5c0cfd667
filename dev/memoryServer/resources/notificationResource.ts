import type { Notification, UnreadCounts } from '../../../src/types/api';
import { buildPage, getById, matchesFilter } from '../responses';
import type { MemoryResource } from '../types';

export type NotificationRecords = { notifications: Notification[] };

function filterNotifications(
  records: NotificationRecords,
  filter: Partial<Notification>,
): Notification[] {
  return records.notifications.filter((notification) => matchesFilter(notification, filter));
}

export const notificationResource: MemoryResource<NotificationRecords> = {
  createRecords: () => ({ notifications: [] }),
  handlers: {
    listNotifications: ({ records, query }) =>
      buildPage(filterNotifications(records, { category: query.category }), query),
    countUnreadNotifications: ({ records }) => {
      const counts: UnreadCounts = { alert: 0, campaign: 0, filing: 0, system: 0 };
      for (const { category } of filterNotifications(records, { read: false }))
        counts[category] += 1;
      return counts;
    },
    markNotificationRead: ({ records, params }) =>
      Object.assign(getById(records.notifications, params.id), { read: true }),
    markAllNotificationsRead: ({ records, query }) => {
      for (const notification of filterNotifications(records, query)) notification.read = true;
    },
  },
};
