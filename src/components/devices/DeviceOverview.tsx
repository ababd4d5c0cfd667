import type { ReactElement } from 'react';
import type { TextVariant } from '../../theme';
import type { Device, DeviceSummary } from '../../types/api';
import { CONNECTION_STATUSES, getConnectionStatus } from '../../utils/deviceStatus';
import { joinDetails } from '../../utils/text';
import { CardHeader } from '../display/CardHeader';
import { Divider } from '../display/Divider';
import { StatusChip } from '../display/StatusChip';
import { Row } from '../layout/Flex';
import { AttentionChip } from './AttentionChip';
import { ReadingsLine } from './ReadingsLine';

type Props = { device: Device | DeviceSummary; titleVariant?: TextVariant };

/** A device's identity and status. A DeviceSummary from the offline index has no live status. */
export function DeviceOverview({ device, titleVariant }: Props): ReactElement {
  const headerProps = {
    title: device.serialNo,
    titleVariant,
    subtitle: joinDetails(device.companyName, device.model),
  };

  if (!('online' in device)) {
    return (
      <CardHeader
        {...headerProps}
        icon="speedometer"
        accessory={<AttentionChip device={device} />}
      />
    );
  }
  return (
    <>
      <CardHeader
        {...headerProps}
        icon="speedometer"
        tone={device.online ? 'info' : 'neutral'}
        accessory={<StatusChip {...CONNECTION_STATUSES[getConnectionStatus(device)]} />}
      />
      <Divider />
      <Row isSpread isWrapping>
        <ReadingsLine device={device} />
        <AttentionChip device={device} />
      </Row>
    </>
  );
}
