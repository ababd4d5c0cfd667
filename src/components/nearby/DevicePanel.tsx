import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { NearbyItem } from '../../hooks/nearby/useNearbyDevices';
import { useOpenLink } from '../../hooks/useOpenLink';
import { spacing, tones } from '../../theme';
import { hasPosition } from '../../utils/geography';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { IconButton } from '../controls/IconButton';
import { DeviceOverview } from '../devices/DeviceOverview';
import { Column, Row } from '../layout/Flex';
import { SheetPanel } from '../layout/SheetPanel';
import { DistanceLine } from './DistanceLine';

type Props = { device: NearbyItem; onClose: () => void };

export function DevicePanel({ device, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const { openDirections } = useOpenLink();

  return (
    <SheetPanel>
      <Column gap="md">
        <Row style={styles.header}>
          <Column isFlexible>
            <DistanceLine device={device} />
          </Column>
          <IconButton
            icon="close"
            accessibilityLabel="Close"
            color={tones.neutral.text}
            onPress={onClose}
          />
        </Row>
        <DeviceOverview device={device} titleVariant="section" />
      </Column>
      <ButtonRow>
        <Button
          label="Monitor"
          icon="pulse"
          variant="secondary"
          onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
        />
        {hasPosition(device) && (
          <Button
            label="Navigate"
            icon="navigate"
            onPress={() =>
              openDirections({ ...device, label: device.companyName ?? device.serialNo })
            }
          />
        )}
      </ButtonRow>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
