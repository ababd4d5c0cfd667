import type { ReactElement } from 'react';
import type { NearbyItem } from '../../hooks/nearby/useNearbyDevices';
import { tones } from '../../theme';
import { formatDistance, hasPosition } from '../../utils/geography';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Flex';

type Props = { device: NearbyItem };

export function DistanceLine({ device }: Props): ReactElement | null {
  const { distanceKm } = device;
  if (distanceKm === null && hasPosition(device)) return null;

  const color = distanceKm === null ? tones.warning.text : tones.info.text;
  return (
    <Row gap="xs">
      <Icon name={distanceKm === null ? 'help-circle' : 'navigate'} size="chip" color={color} />
      <AppText variant="label" color={color}>
        {distanceKm === null
          ? 'No position, so not on the map'
          : `${formatDistance(distanceKm)} away`}
      </AppText>
    </Row>
  );
}
