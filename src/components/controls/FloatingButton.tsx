import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import type { IconName } from '../../types/presentation';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

type Props = { icon?: IconName; accessibilityLabel: string; onPress: () => void };

export function FloatingButton({ icon = 'add', accessibilityLabel, onPress }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, { bottom: insets.bottom + spacing.xl }]}
    >
      <Icon name={icon} size="large" color={colors.textInverse} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.xl,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
