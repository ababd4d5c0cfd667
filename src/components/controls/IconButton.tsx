import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import type { IconName } from '../../types/presentation';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: string;
  backgroundColor?: string;
  badgeCount?: number;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = colors.text,
  backgroundColor,
  badgeCount = 0,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} size={backgroundColor ? 'regular' : 'large'} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="chip" color={colors.textInverse} allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: sizes.countBadge,
    height: sizes.countBadge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.badge,
  },
});
