import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NearbyItem } from '../../hooks/nearby/useNearbyDevices';
import type { Resource } from '../../hooks/useResource';
import { colors, radii, sizes, spacing } from '../../theme';
import { mapTheme } from '../../theme/map';
import { DeviceOverview } from '../devices/DeviceOverview';
import { NO_DEVICES_STATE } from '../devices/emptyStates';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { Column, Row } from '../layout/Flex';
import { ResourceList } from '../states/ResourceList';
import { DistanceLine } from './DistanceLine';

type Props = {
  title: string;
  subtitle: string;
  actions: ReactNode;
  devices: Resource<NearbyItem[]>;
  /** The panel shrinks if less than this is available. */
  height: number;
  onSelect: (device: NearbyItem) => void;
};

export function DeviceListPanel({
  title,
  subtitle,
  actions,
  devices,
  height,
  onSelect,
}: Props): ReactElement {
  return (
    <View style={[styles.panel, { height }]}>
      <Row gap="xs" style={styles.header}>
        <Column gap="xxs" isFlexible>
          <AppText role="heading" variant="section" numberOfLines={2}>
            {title}
          </AppText>
          <AppText color={colors.textSecondary} numberOfLines={2}>
            {subtitle}
          </AppText>
        </Column>
        {actions}
      </Row>
      <ResourceList
        resource={devices}
        getKey={(device) => device.id}
        renderItem={(device) => (
          <Card onPress={() => onSelect(device)} style={styles.card}>
            <DistanceLine device={device} />
            <DeviceOverview device={device} />
          </Card>
        )}
        emptyState={NO_DEVICES_STATE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: mapTheme.panelShadow,
  },
  header: {
    minHeight: sizes.headerBar,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
  },
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});
