import type { ModuleRoute } from '../../navigation/types';

export type OrderParams = {
  OrderList: { deviceId?: string } | undefined;
  OrderForm: { deviceId: string; fault?: string };
};

export const orderRoutes: ModuleRoute[] = [];
