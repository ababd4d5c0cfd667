import type { ApiQuery, Notification, Page, UnreadCounts } from '../types/api';
import { buildPath, requestJson } from './apiClient';

type ListQuery = ApiQuery<'listNotifications'>;

export function fetchNotifications(query: ListQuery): Promise<Page<Notification>> {
  return requestJson({ url: '/notifications', params: query });
}

/** For a background task, in which the API client has neither a server address nor a session. */
export function fetchNotificationsWithToken(
  serverUrl: string,
  token: string,
  query: ListQuery,
): Promise<Page<Notification>> {
  const headers = { Authorization: `Bearer ${token}` };
  return requestJson({ baseURL: serverUrl, url: '/notifications', params: query, headers });
}

export function fetchUnreadCounts(): Promise<UnreadCounts> {
  return requestJson({ url: '/notifications/unread-counts' });
}

export function markNotificationRead(id: string): Promise<Notification> {
  return requestJson({ method: 'post', url: buildPath`/notifications/${id}/read` });
}

export function markAllNotificationsRead(
  query: ApiQuery<'markAllNotificationsRead'>,
): Promise<void> {
  return requestJson({ method: 'post', url: '/notifications/read', params: query });
}
