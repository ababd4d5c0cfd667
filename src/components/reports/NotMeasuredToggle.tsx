import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing, tones } from '../../theme';
import { NOT_MEASURED_LABEL } from '../../utils/reportFields';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

type Props = { itemLabel: string; isChecked: boolean; onPress: () => void };

export function NotMeasuredToggle({ itemLabel, isChecked, onPress }: Props): ReactElement {
  const color = isChecked ? colors.primary : tones.neutral.text;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${NOT_MEASURED_LABEL}: ${itemLabel}`}
      onPress={onPress}
      style={styles.toggle}
    >
      <Icon name={isChecked ? 'checkbox' : 'square-outline'} size="small" color={color} />
      <AppText variant="chip" color={color}>
        {NOT_MEASURED_LABEL}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.touchTarget,
    maxWidth: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
  },
});
