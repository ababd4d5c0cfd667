import type { ModuleRoute } from '../../navigation/types';

export type CommissioningParams = {
  Commissioning: { deviceId: string };
};

export const commissioningRoutes: ModuleRoute[] = [];
