import type { ModuleRoute } from '../../navigation/types';

export type DefectParams = {
  DefectList: { deviceId?: string } | undefined;
  DefectForm: { deviceId?: string } | undefined;
};

export const defectRoutes: ModuleRoute[] = [];
