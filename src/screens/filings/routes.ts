import type { ModuleRoute } from '../../navigation/types';

export type FilingParams = {
  FilingList: undefined;
};

export const filingRoutes: ModuleRoute[] = [];
