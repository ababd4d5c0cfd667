import type { UseMutationResult } from '@tanstack/react-query';
import {
  fetchNotifications,
  fetchUnreadCounts,
  markAllNotificationsRead,
} from '../../services/notificationService';
import type { ApiQuery, Notification, NotificationCategory, UnreadCounts } from '../../types/api';
import { useCachedList, useOfflineMatches } from '../useOfflineMatches';
import { type PagedResource, type Resource, usePagedResource, useResource } from '../useResource';
import { useServerMutation } from '../useServerMutation';

const LIST_QUERY_KEY = ['notifications', 'list'];
const REFRESH_INTERVAL_MS = 30_000;

export function useNotifications(category?: NotificationCategory): PagedResource<Notification> {
  const list = usePagedResource({
    queryKey: [...LIST_QUERY_KEY, { category }],
    fetchPage: (cursor) => fetchNotifications({ category, cursor }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return useOfflineMatches(list, {
    cachedList: useCachedList<Notification>([...LIST_QUERY_KEY, {}]),
    isMatch: (notification) => notification.category === category,
  });
}

export function useUnreadCounts(): Resource<UnreadCounts> {
  return useResource({
    queryKey: ['notifications', 'unreadCounts'],
    queryFn: fetchUnreadCounts,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useMarkAllRead(): UseMutationResult<
  void,
  Error,
  ApiQuery<'markAllNotificationsRead'>
> {
  return useServerMutation(markAllNotificationsRead);
}
