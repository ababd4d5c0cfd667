import type { ReactElement } from 'react';
import type { Device, DeviceSummary } from '../../types/api';
import { Card } from '../display/Card';
import { DeviceOverview } from './DeviceOverview';

type Props = { device: Device | DeviceSummary; onPress: () => void };

export function DeviceCard({ device, onPress }: Props): ReactElement {
  return (
    <Card onPress={onPress}>
      <DeviceOverview device={device} />
    </Card>
  );
}
