import type { ModuleRoute } from '../../navigation/types';
import { DefectDetailScreen } from './DefectDetailScreen';
import { DefectFormScreen } from './DefectFormScreen';
import { DefectListScreen } from './DefectListScreen';

export type DefectParams = {
  DefectList: { deviceId?: string } | undefined;
  /** `defectId` opens a draft or a rejected defect. */
  DefectForm: { deviceId?: string; defectId?: string } | undefined;
  DefectDetail: { defectId: string };
};

export const defectRoutes: ModuleRoute[] = [
  { name: 'DefectList', path: 'defects', component: DefectListScreen },
  {
    name: 'DefectForm',
    path: 'defects/new',
    component: DefectFormScreen,
    permission: 'defects.write',
  },
  { name: 'DefectDetail', path: 'defects/:defectId', component: DefectDetailScreen },
];
