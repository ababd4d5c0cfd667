import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../context/AccountContext';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { colors, radii, spacing } from '../../theme';
import type { HomeSummary } from '../../types/api';
import { formatCompactCount } from '../../utils/numbers';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Flex';

type Props = { summary: HomeSummary | undefined };
type CountButtonProps = { label: string; count?: number; totalCount?: number; onPress: () => void };

function CountButton({ label, count, totalCount, onPress }: CountButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <AppText variant="reading" color={colors.textInverse}>
        {count === undefined ? '–' : formatCompactCount(count)}
        {totalCount !== undefined && (
          <AppText
            color={colors.textInverse}
          >{` /\u00A0${formatCompactCount(totalCount)}`}</AppText>
        )}
      </AppText>
      <AppText variant="caption" color={colors.textInverse}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function FleetCounts({ summary }: Props): ReactElement {
  const navigation = useNavigation();
  const canReadAlerts = usePermission('alerts.read');
  const isNarrowScreen = useIsNarrowScreen();
  const deviceCounts = summary?.deviceCounts;

  return (
    <Row align="stretch">
      <CountButton
        label="Online"
        count={deviceCounts?.online}
        totalCount={isNarrowScreen ? undefined : deviceCounts?.total}
        onPress={() => navigation.navigate('DeviceList', { filter: 'online' })}
      />
      {canReadAlerts && (
        <CountButton
          label="Open alerts"
          count={summary?.alertCounts.open}
          onPress={() => navigation.navigate('AlertList')}
        />
      )}
      <CountButton
        label="Service due"
        count={deviceCounts?.serviceDue}
        onPress={() => navigation.navigate('DeviceList', { filter: 'service_due' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.darkOverlay,
  },
});
