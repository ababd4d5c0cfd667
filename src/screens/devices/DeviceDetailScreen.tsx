import type { ReactElement } from 'react';
import { ChartScreenSkeleton } from '../../components/charts/ChartScreenSkeleton';
import { DeviceDetail } from '../../components/deviceDetail/DeviceDetail';
import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ResourceContent } from '../../components/states/ResourceContent';
import { useDeviceSummary } from '../../hooks/devices/useDeviceIndex';
import { useDevice } from '../../hooks/devices/useDevices';
import type { ScreenProps } from '../../navigation/types';

export function DeviceDetailScreen({ route }: ScreenProps<'DeviceDetail'>): ReactElement {
  const { deviceId } = route.params;
  const device = useDevice(deviceId);
  const deviceSummary = useDeviceSummary(deviceId);

  return (
    <Screen statusBarStyle="light">
      {deviceSummary.data === undefined && <GradientHeader title="Device" />}
      <ResourceContent
        resource={deviceSummary}
        skeleton={<ChartScreenSkeleton cardCounts={[2, 3]} />}
      >
        {(summary) => (
          <DeviceDetail
            key={deviceId}
            summary={summary}
            device={device.data}
            staleSince={device.staleSince ?? deviceSummary.staleSince}
          />
        )}
      </ResourceContent>
    </Screen>
  );
}
