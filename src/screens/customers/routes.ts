import type { ModuleRoute } from '../../navigation/types';

export type CustomerParams = {
  CustomerList: undefined;
  CustomerDetail: { customerId: string };
};

export const customerRoutes: ModuleRoute[] = [];
