import type { ModuleRoute } from '../../navigation/types';

export type QualityParams = {
  QualityFileList: undefined;
  QualityFile: { qrCode: string };
  QualityRegistration: { qrCode?: string; serialNo?: string };
};

export const qualityRoutes: ModuleRoute[] = [];
