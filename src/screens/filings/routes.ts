import type { ModuleRoute } from '../../navigation/types';
import { FilingFormScreen } from './FilingFormScreen';
import { FilingListScreen } from './FilingListScreen';

export type FilingParams = {
  FilingList: undefined;
  FilingForm: undefined;
};

export const filingRoutes: ModuleRoute[] = [
  { name: 'FilingList', path: 'filings', component: FilingListScreen },
  { name: 'FilingForm', path: 'filings/new', component: FilingFormScreen },
];
