import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes, spacing, tones } from '../../theme';
import type { IconName } from '../../types/presentation';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: colors.primary, content: colors.textInverse },
  secondary: { background: tones.info.tint, content: tones.info.text },
  destructive: { background: tones.error.tint, content: tones.error.text },
  plain: { background: colors.transparent, content: colors.primary },
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
}: Props): ReactElement {
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor: background },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={content} />}
      {!isBusy && icon && <Icon name={icon} size="small" color={content} />}
      <AppText variant={isCompact ? 'label' : 'row'} color={content} align="center">
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size="small" color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget },
  disabled: { opacity: opacities.disabled },
});
