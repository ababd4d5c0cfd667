import type { ModuleRoute } from '../../navigation/types';

export type ScanParams = {
  Scan: undefined;
};

export const scanRoutes: ModuleRoute[] = [];
