import type { UseMutationResult } from '@tanstack/react-query';
import {
  fetchNotifications,
  fetchUnreadCounts,
  markAllNotificationsRead,
} from '../../services/notificationService';
import type { ApiQuery, Notification, NotificationCategory, UnreadCounts } from '../../types/api';
import { type PagedResource, type Resource, usePagedResource, useResource } from '../useResource';
import { useServerMutation } from '../useServerMutation';

const REFRESH_INTERVAL_MS = 30_000;

export function useNotifications(category?: NotificationCategory): PagedResource<Notification> {
  return usePagedResource({
    queryKey: ['notifications', 'list', { category }],
    fetchPage: (cursor) => fetchNotifications({ category, cursor }),
    refetchInterval: REFRESH_INTERVAL_MS,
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
