import type { ModuleRoute } from '../../navigation/types';
import { CertificationScreen } from './CertificationScreen';

export type CertificationParams = {
  Certification: undefined;
};

export const certificationRoutes: ModuleRoute[] = [
  { name: 'Certification', path: 'certification', component: CertificationScreen },
];
