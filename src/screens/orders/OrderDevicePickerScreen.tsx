import type { ReactElement } from 'react';
import { DevicePicker } from '../../components/devices/DevicePicker';
import type { ScreenProps } from '../../navigation/types';

export function OrderDevicePickerScreen({
  navigation,
}: ScreenProps<'OrderDevicePicker'>): ReactElement {
  return (
    <DevicePicker
      purpose="New service order"
      onSelect={(device) => navigation.replace('OrderForm', { deviceId: device.id })}
    />
  );
}
