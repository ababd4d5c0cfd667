import type { ModuleRoute } from '../../navigation/types';
import { CommonFaultDetailScreen } from './CommonFaultDetailScreen';
import { CommonFaultListScreen } from './CommonFaultListScreen';
import { DeviceInformationScreen } from './DeviceInformationScreen';
import { DeviceLookupScreen } from './DeviceLookupScreen';
import { FaultCodeDetailScreen } from './FaultCodeDetailScreen';
import { FaultCodeListScreen } from './FaultCodeListScreen';
import { ManualListScreen } from './ManualListScreen';
import { ManualViewerScreen } from './ManualViewerScreen';
import { SavingsCalculatorScreen } from './SavingsCalculatorScreen';
import { ToolboxScreen } from './ToolboxScreen';

export type ToolboxParams = {
  Toolbox: undefined;
  SavingsCalculator: undefined;
  DeviceLookup: undefined;
  DeviceInformation: { deviceId: string };
  CommonFaultList: undefined;
  CommonFaultDetail: { faultId: string };
  FaultCodeList: undefined;
  FaultCodeDetail: { code: string };
  ManualList: { model?: string } | undefined;
  ManualViewer: { manualId: string };
};

export const toolboxRoutes: ModuleRoute[] = [
  { name: 'Toolbox', path: 'toolbox', component: ToolboxScreen },
  { name: 'SavingsCalculator', path: 'savings-calculator', component: SavingsCalculatorScreen },
  { name: 'DeviceLookup', path: 'device-lookup', component: DeviceLookupScreen },
  {
    name: 'DeviceInformation',
    path: 'device-lookup/:deviceId',
    component: DeviceInformationScreen,
  },
  { name: 'CommonFaultList', path: 'common-faults', component: CommonFaultListScreen },
  { name: 'CommonFaultDetail', path: 'common-faults/:faultId', component: CommonFaultDetailScreen },
  { name: 'FaultCodeList', path: 'fault-codes', component: FaultCodeListScreen },
  { name: 'FaultCodeDetail', path: 'fault-codes/:code', component: FaultCodeDetailScreen },
  { name: 'ManualList', path: 'manuals', component: ManualListScreen },
  { name: 'ManualViewer', path: 'manuals/:manualId', component: ManualViewerScreen },
];
