import type { MemoryResource } from '../types';

export type NotificationRecords = Record<never, never>;

export const notificationResource: MemoryResource<NotificationRecords> = {
  createRecords: () => ({}),
  handlers: {},
};
