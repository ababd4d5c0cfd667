import type { ModuleRoute } from '../../navigation/types';
import type { DeviceFilter } from '../../types/api';
import { DeviceListScreen } from './DeviceListScreen';

export type DeviceParams = {
  DeviceList: { filter?: DeviceFilter } | undefined;
  DeviceDetail: { deviceId: string };
  InverterParams: { deviceId: string };
};

export const deviceRoutes: ModuleRoute[] = [
  { name: 'DeviceList', path: 'devices', component: DeviceListScreen },
];
