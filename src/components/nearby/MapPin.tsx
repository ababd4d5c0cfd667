import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, tones } from '../../theme';
import { mapTheme } from '../../theme/map';
import type { IconName } from '../../types/presentation';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

export type PinStatus = 'alert' | 'online' | 'offline';

const PIN_STYLES: Record<PinStatus, { icon: IconName; color: string }> = {
  alert: { icon: 'warning', color: tones.error.solid },
  online: { icon: 'checkmark', color: tones.success.solid },
  offline: { icon: 'cloud-offline', color: tones.neutral.text },
};

type Props = { status: PinStatus; deviceCount: number; isSelected: boolean };

/** One device's status icon, or a cluster's count with a badge if one of its devices has an alert. */
export function MapPin({ status, deviceCount, isSelected }: Props): ReactElement {
  const { icon, color } = PIN_STYLES[status];
  const isCluster = deviceCount > 1;
  const size = isSelected ? mapTheme.selectedPinSize : mapTheme.pinSize;
  const backgroundColor = isCluster ? colors.primaryDark : color;

  return (
    <View collapsable={false} style={styles.marker}>
      <View style={[styles.pin, { width: size, height: size, backgroundColor }]}>
        {isCluster ? (
          <AppText variant="label" color={colors.textInverse} allowFontScaling={false}>
            {deviceCount}
          </AppText>
        ) : (
          <Icon name={icon} size={isSelected ? 'regular' : 'small'} color={colors.textInverse} />
        )}
      </View>
      {isCluster && status === 'alert' && (
        <View style={styles.badge}>
          <Icon name="alert" size="chip" color={colors.textInverse} />
        </View>
      )}
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  marker: { ...centered, width: mapTheme.markerSize, height: mapTheme.markerSize },
  pin: {
    ...centered,
    borderRadius: radii.round,
    borderWidth: mapTheme.pinBorderWidth,
    borderColor: colors.surface,
    boxShadow: shadows.control,
  },
  badge: {
    ...centered,
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.countBadge,
    height: sizes.countBadge,
    borderRadius: radii.round,
    backgroundColor: colors.badge,
  },
});
