import type { ModuleRoute } from '../../navigation/types';
import { NotificationListScreen } from './NotificationListScreen';

export type NotificationParams = {
  NotificationList: undefined;
};

export const notificationRoutes: ModuleRoute[] = [
  { name: 'NotificationList', path: 'notifications', component: NotificationListScreen },
];
