import type { ModuleRoute } from '../../navigation/types';
import { AlertListScreen } from './AlertListScreen';

export type AlertParams = {
  AlertList: { deviceId?: string } | undefined;
  AlertDetail: { alertId: string };
};

export const alertRoutes: ModuleRoute[] = [
  { name: 'AlertList', path: 'alerts', component: AlertListScreen },
];
