import { readJson } from '../../http/request-bodies.ts';
import { sendJson, sendNoContent } from '../../http/responses.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildPageSchema, idParamsSchema } from '../../http/schemas.ts';
import { requirePermission, requireUser } from '../auth/guards.ts';
import { countUnreadByCategory, listNotifications, setAllNotificationsRead } from './repository.ts';
import {
  newNoticeSchema,
  noticeResultSchema,
  notificationFilterSchema,
  notificationListQuerySchema,
  notificationSchema,
  unreadCountsSchema,
} from './schemas.ts';
import { markNotificationRead, sendNotice } from './service.ts';

export const notificationRoutes: Route[] = [
  defineRoute({
    operationId: 'listNotifications',
    method: 'get',
    path: '/notifications',
    summary: "List the user's notifications, newest first",
    guard: requireUser(),
    query: notificationListQuerySchema,
    response: sendJson(buildPageSchema(notificationSchema)),
    handle: ({ context, principal, query }) =>
      listNotifications(context.database, principal.id, query),
  }),
  defineRoute({
    operationId: 'countUnreadNotifications',
    method: 'get',
    path: '/notifications/unread-counts',
    summary: "Count the user's unread notifications by category",
    guard: requireUser(),
    response: sendJson(unreadCountsSchema),
    handle: ({ context, principal }) => countUnreadByCategory(context.database, principal.id),
  }),
  defineRoute({
    operationId: 'markAllNotificationsRead',
    method: 'post',
    path: '/notifications/read',
    summary: "Mark all of the user's notifications, or those of one category, as read",
    guard: requireUser(),
    query: notificationFilterSchema,
    response: sendNoContent(),
    handle: ({ context, principal, query }) =>
      setAllNotificationsRead(context.database, principal.id, query),
  }),
  defineRoute({
    operationId: 'markNotificationRead',
    method: 'post',
    path: '/notifications/:id/read',
    summary: 'Mark a notification as read',
    guard: requireUser(),
    params: idParamsSchema,
    response: sendJson(notificationSchema),
    handle: ({ context, principal, params }) => markNotificationRead(context, principal, params.id),
  }),
  defineRoute({
    operationId: 'sendNotice',
    method: 'post',
    path: '/admin/notices',
    summary: 'Send a campaign or system notice to the users with the given roles',
    guard: requirePermission('admin'),
    body: readJson(newNoticeSchema),
    response: sendJson(noticeResultSchema, 201),
    handle: ({ context, body }) => sendNotice(context, body),
  }),
];
