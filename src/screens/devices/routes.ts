import type { ModuleRoute } from '../../navigation/types';
import type { DeviceFilter } from '../../types/api';
import { DeviceDetailScreen } from './DeviceDetailScreen';
import { DeviceListScreen } from './DeviceListScreen';
import { InverterParamsScreen } from './InverterParamsScreen';

export type DeviceParams = {
  DeviceList: { filter?: DeviceFilter } | undefined;
  DeviceDetail: { deviceId: string };
  InverterParams: { deviceId: string };
};

export const deviceRoutes: ModuleRoute[] = [
  { name: 'DeviceList', path: 'devices', component: DeviceListScreen },
  { name: 'DeviceDetail', path: 'devices/:deviceId', component: DeviceDetailScreen },
  { name: 'InverterParams', path: 'devices/:deviceId/inverter', component: InverterParamsScreen },
];
