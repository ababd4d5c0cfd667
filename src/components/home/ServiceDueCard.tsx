import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { DeviceSummary } from '../../types/api';
import { Touchable } from '../controls/Touchable';
import { AttentionChip } from '../devices/AttentionChip';
import { CardHeader } from '../display/CardHeader';
import { LinkRow } from '../display/LinkRow';
import { RowGroup } from '../display/RowGroup';

type Props = { devices: DeviceSummary[] };

/** The machines of the user's customers that need service most urgently. */
export function ServiceDueCard({ devices }: Props): ReactElement | null {
  const navigation = useNavigation();
  if (devices.length === 0) return null;

  return (
    <RowGroup>
      <LinkRow
        icon="build"
        tone="warning"
        label="Machines that need service"
        onPress={() => navigation.navigate('DeviceList', { filter: 'service_due' })}
      />
      {devices.map((device) => (
        <Touchable
          key={device.id}
          onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
        >
          <CardHeader
            title={device.serialNo}
            subtitle={device.companyName ?? undefined}
            accessory={<AttentionChip device={device} />}
          />
        </Touchable>
      ))}
    </RowGroup>
  );
}
