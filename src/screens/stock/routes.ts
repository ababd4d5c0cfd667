import type { ModuleRoute } from '../../navigation/types';
import { MachineStockScreen } from './MachineStockScreen';
import { PostTreatmentStockScreen } from './PostTreatmentStockScreen';

export type StockParams = {
  MachineStock: undefined;
  PostTreatmentStock: undefined;
};

export const machineStockRoutes: ModuleRoute[] = [
  { name: 'MachineStock', path: 'stock/machines', component: MachineStockScreen },
];

export const postTreatmentStockRoutes: ModuleRoute[] = [
  { name: 'PostTreatmentStock', path: 'stock/post-treatment', component: PostTreatmentStockScreen },
];
