import type { ModuleRoute } from '../../navigation/types';
import { CommissioningScreen } from './CommissioningScreen';

export type CommissioningParams = {
  Commissioning: { deviceId: string };
};

export const commissioningRoutes: ModuleRoute[] = [
  {
    name: 'Commissioning',
    path: 'devices/:deviceId/commissioning',
    component: CommissioningScreen,
  },
];
