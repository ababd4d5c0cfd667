import type { ModuleRoute } from '../../navigation/types';
import type { AlertStatus } from '../../types/api';
import { AlertDetailScreen } from './AlertDetailScreen';
import { AlertListScreen } from './AlertListScreen';

export type AlertParams = {
  AlertList: { deviceId?: string; status?: AlertStatus } | undefined;
  AlertDetail: { alertId: string; sheet?: 'acknowledge' };
};

export const alertRoutes: ModuleRoute[] = [
  { name: 'AlertList', path: 'alerts', component: AlertListScreen },
  { name: 'AlertDetail', path: 'alerts/:alertId', component: AlertDetailScreen },
];
