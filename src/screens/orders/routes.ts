import type { ModuleRoute } from '../../navigation/types';
import { OrderDetailScreen } from './OrderDetailScreen';
import { OrderDevicePickerScreen } from './OrderDevicePickerScreen';
import { OrderFormScreen } from './OrderFormScreen';
import { OrderListScreen } from './OrderListScreen';

export type OrderParams = {
  OrderList: { deviceId?: string; searchText?: string } | undefined;
  OrderDetail: { orderId: string };
  OrderDevicePicker: undefined;
  OrderForm: { deviceId: string; fault?: string };
};

export const orderRoutes: ModuleRoute[] = [
  { name: 'OrderList', path: 'orders', component: OrderListScreen },
  { name: 'OrderDetail', path: 'orders/:orderId', component: OrderDetailScreen },
  {
    name: 'OrderDevicePicker',
    path: 'new-order',
    component: OrderDevicePickerScreen,
    permission: 'orders.write',
  },
  {
    name: 'OrderForm',
    path: 'new-order/:deviceId',
    component: OrderFormScreen,
    permission: 'orders.write',
  },
];
