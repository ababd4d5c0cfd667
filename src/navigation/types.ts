import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { AccountParams } from '../screens/account/routes';
import type { AlertParams } from '../screens/alerts/routes';
import type { CertificationParams } from '../screens/certification/routes';
import type { CommissioningParams } from '../screens/commissioning/routes';
import type { CustomerParams } from '../screens/customers/routes';
import type { DefectParams } from '../screens/defects/routes';
import type { DeviceParams } from '../screens/devices/routes';
import type { FilingParams } from '../screens/filings/routes';
import type { NearbyParams } from '../screens/nearby/routes';
import type { NotificationParams } from '../screens/notifications/routes';
import type { OrderParams } from '../screens/orders/routes';
import type { OutboxParams } from '../screens/outbox/routes';
import type { QualityParams } from '../screens/quality/routes';
import type { ReportParams } from '../screens/reports/routes';
import type { ScanParams } from '../screens/scan/routes';
import type { StockParams } from '../screens/stock/routes';
import type { ToolboxParams } from '../screens/toolbox/routes';
import type { Permission } from '../types/api';

/** Parameters are strings only, so that every screen can be opened from a link. */
export type RootStackParams = { SignIn: undefined; Home: undefined } & AccountParams &
  AlertParams &
  CertificationParams &
  CommissioningParams &
  CustomerParams &
  DefectParams &
  DeviceParams &
  FilingParams &
  NearbyParams &
  NotificationParams &
  OrderParams &
  OutboxParams &
  QualityParams &
  ReportParams &
  ScanParams &
  StockParams &
  ToolboxParams;

export type RouteName = keyof RootStackParams;
export type RootNavigation = NativeStackNavigationProp<RootStackParams>;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParams, Name>;

export type ModuleRoute<Name extends RouteName = RouteName> = {
  [Key in Name]: {
    name: Key;
    /** The link path, such as `devices/:deviceId`. */
    path: string;
    component: (props: ScreenProps<Key>) => ReactElement;
    /** Required in addition to the module's permission. */
    permission?: Permission;
  };
}[Name];

declare global {
  // React Navigation types useNavigation() through this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
