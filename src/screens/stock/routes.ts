import type { ModuleRoute } from '../../navigation/types';

export type StockParams = {
  MachineStock: undefined;
  PostTreatmentStock: undefined;
};

export const machineStockRoutes: ModuleRoute[] = [];

export const postTreatmentStockRoutes: ModuleRoute[] = [];
