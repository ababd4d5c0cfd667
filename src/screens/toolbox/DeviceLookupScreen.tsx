import type { ReactElement } from 'react';
import { DevicePicker } from '../../components/devices/DevicePicker';
import type { ScreenProps } from '../../navigation/types';

export function DeviceLookupScreen({ navigation }: ScreenProps<'DeviceLookup'>): ReactElement {
  return (
    <DevicePicker
      purpose="Device lookup"
      onSelect={(device) => navigation.navigate('DeviceInformation', { deviceId: device.id })}
    />
  );
}
