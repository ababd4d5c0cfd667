import { z } from 'zod';
import { buildTextSchema, idSchema, pageQuerySchema, timestampSchema } from '../../http/schemas.ts';
import { ROLES } from '../auth/permissions.ts';
import { roleSchema } from '../users/schemas.ts';

const categorySchema = z
  .enum(['alert', 'campaign', 'filing', 'system'])
  .meta({ id: 'NotificationCategory' });

export const notificationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    category: categorySchema,
    title: z.string(),
    body: z.string(),
    targetRoute: z.string().nullable().describe('A link path of the app, such as /alerts/<id>'),
    read: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export const notificationFilterSchema = z.object({ category: categorySchema.optional() });
export type NotificationFilter = z.infer<typeof notificationFilterSchema>;

export const notificationListQuerySchema = pageQuerySchema.extend(notificationFilterSchema.shape);
export type NotificationListQuery = z.infer<typeof notificationListQuerySchema>;

export const unreadCountsSchema = z
  .object({ alert: z.int(), campaign: z.int(), filing: z.int(), system: z.int() })
  .meta({ id: 'UnreadCounts' });
export type UnreadCounts = z.infer<typeof unreadCountsSchema>;

const linkPathSchema = z
  .string()
  .max(500)
  .regex(/^\/[a-z][\w\-.~%/?=&]*$/, 'Expected a link path of the app, such as /filings');

export const newNoticeSchema = z
  .object({
    category: z.enum(['campaign', 'system']),
    title: buildTextSchema(1, 120),
    body: buildTextSchema(1, 1000),
    targetRoute: linkPathSchema.nullish(),
    roles: z
      .array(roleSchema)
      .min(1)
      .max(ROLES.length)
      .describe('Each active user with one of these roles receives the notice once'),
  })
  .meta({ id: 'NewNotice' });
export type NewNotice = z.infer<typeof newNoticeSchema>;

export const noticeResultSchema = z
  .object({ recipientCount: z.int() })
  .meta({ id: 'NoticeResult' });
export type NoticeResult = z.infer<typeof noticeResultSchema>;
