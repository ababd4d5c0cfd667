import type { ReactElement } from 'react';
import { DevicePicker } from '../../components/devices/DevicePicker';
import type { ScreenProps } from '../../navigation/types';

export function NewReportScreen({ navigation }: ScreenProps<'NewReport'>): ReactElement {
  return (
    <DevicePicker
      purpose="New maintenance report"
      onSelect={(device) => navigation.replace('ReportForm', { deviceId: device.id })}
    />
  );
}
