import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing, tones } from '../../theme';
import type { Option } from '../../utils/options';
import { AppText } from '../display/AppText';
import { Touchable } from './Touchable';

type Props<Value> = {
  accessibilityLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                align="center"
                color={isSelected ? colors.primaryDark : tones.neutral.text}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: tones.neutral.tint,
  },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.control },
});
