import type { ReactElement } from 'react';
import { colors } from '../../theme';
import type { Device } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { CONNECTION_STATUSES, getConnectionStatus } from '../../utils/deviceStatus';
import { joinDetails } from '../../utils/text';
import { Touchable } from '../controls/Touchable';
import { AttentionChip } from '../devices/AttentionChip';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { IconBadge } from '../display/IconBadge';
import { StatusChip } from '../display/StatusChip';
import { Column, Row } from '../layout/Flex';

type Props = { device: Device; onPress: () => void };

export function CustomerDeviceRow({ device, onPress }: Props): ReactElement {
  const dueDate = device.nextMaintenanceAt;
  const serviceText = dueDate === null ? 'No service on record' : `Service ${formatDate(dueDate)}`;

  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <IconBadge icon="speedometer" tone={device.online ? 'info' : 'neutral'} />
        <Column gap="xs" isFlexible>
          <AppText variant="row">{device.serialNo}</AppText>
          <AppText color={colors.textSecondary}>{joinDetails(device.model, serviceText)}</AppText>
          <Row gap="xs" isWrapping>
            <StatusChip {...CONNECTION_STATUSES[getConnectionStatus(device)]} />
            <AttentionChip device={device} />
          </Row>
        </Column>
        <Icon name="chevron-forward" size="small" color={colors.textSecondary} />
      </Row>
    </Touchable>
  );
}
