import type { ModuleRoute } from '../../navigation/types';

export type NotificationParams = {
  NotificationList: undefined;
};

export const notificationRoutes: ModuleRoute[] = [];
