import type { ModuleRoute } from '../../navigation/types';
import { ScanScreen } from './ScanScreen';

export type ScanParams = {
  Scan: undefined;
};

export const scanRoutes: ModuleRoute[] = [{ name: 'Scan', path: 'scan', component: ScanScreen }];
