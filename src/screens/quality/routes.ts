import type { ModuleRoute } from '../../navigation/types';
import type { QualityStageName } from '../../types/api';
import { QualityFileListScreen } from './QualityFileListScreen';
import { QualityFileScreen } from './QualityFileScreen';
import { QualityRegistrationScreen } from './QualityRegistrationScreen';
import { QualityScanScreen } from './QualityScanScreen';

export type QualityParams = {
  QualityFileList: undefined;
  QualityFile: { qrCode: string; stage?: QualityStageName };
  QualityScan: undefined;
  QualityRegistration: { qrCode?: string; serialNo?: string } | undefined;
};

export const qualityRoutes: ModuleRoute[] = [
  { name: 'QualityFileList', path: 'quality-files', component: QualityFileListScreen },
  { name: 'QualityFile', path: 'quality-files/code/:qrCode', component: QualityFileScreen },
  {
    name: 'QualityScan',
    path: 'quality-files/scan',
    component: QualityScanScreen,
    permission: 'quality.write',
  },
  {
    name: 'QualityRegistration',
    path: 'quality-files/register',
    component: QualityRegistrationScreen,
    permission: 'quality.write',
  },
];
