import type { ModuleRoute } from '../../navigation/types';
import { NearbyScreen } from './NearbyScreen';

export type NearbyParams = {
  Nearby: undefined;
};

export const nearbyRoutes: ModuleRoute[] = [
  { name: 'Nearby', path: 'nearby', component: NearbyScreen },
];
