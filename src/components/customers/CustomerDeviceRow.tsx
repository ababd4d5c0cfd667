import type { ReactElement } from 'react';
import type { Device } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { CONNECTION_STATUSES, getConnectionStatus } from '../../utils/deviceStatus';
import { Touchable } from '../controls/Touchable';
import { AttentionChip } from '../devices/AttentionChip';
import { AppText } from '../display/AppText';
import { CardHeader } from '../display/CardHeader';
import { StatusChip } from '../display/StatusChip';
import { Column, Row } from '../layout/Flex';

type Props = { device: Device; onPress: () => void };

export function CustomerDeviceRow({ device, onPress }: Props): ReactElement {
  const dueDate = device.nextMaintenanceAt;
  return (
    <Touchable onPress={onPress}>
      <Column>
        <CardHeader
          icon="speedometer"
          tone={device.online ? 'info' : 'neutral'}
          title={device.serialNo}
          subtitle={device.model}
          accessory={<StatusChip {...CONNECTION_STATUSES[getConnectionStatus(device)]} />}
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
