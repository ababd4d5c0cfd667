import type { ModuleRoute } from '../../navigation/types';

export type NearbyParams = {
  Nearby: undefined;
};

export const nearbyRoutes: ModuleRoute[] = [];
