import type { ReactElement } from 'react';
import type { Device, DeviceSummary } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { CONNECTION_STATUSES, getConnectionStatus } from '../../utils/deviceStatus';
import { Touchable } from '../controls/Touchable';
import { AttentionChip } from '../devices/AttentionChip';
import { AppText } from '../display/AppText';
import { CardHeader } from '../display/CardHeader';
import { StatusChip } from '../display/StatusChip';
import { Column, Row } from '../layout/Flex';

type Props = { device: Device | DeviceSummary; onPress: () => void };

/** A DeviceSummary from the offline index has no connection status. */
export function CustomerDeviceRow({ device, onPress }: Props): ReactElement {
  const dueDate = device.nextMaintenanceAt;
  const connection = 'online' in device ? getConnectionStatus(device) : null;
  return (
    <Touchable onPress={onPress}>
      <Column>
        <CardHeader
          icon="speedometer"
          tone={connection === 'online' ? 'info' : 'neutral'}
          title={device.serialNo}
          subtitle={device.model}
          accessory={connection && <StatusChip {...CONNECTION_STATUSES[connection]} />}
        />
        <Row isSpread isWrapping>
          <AppText>
            {dueDate === null ? 'No service on record' : `Next service ${formatDate(dueDate)}`}
          </AppText>
          <AttentionChip device={device} />
        </Row>
      </Column>
    </Touchable>
  );
}
