import { type ReactElement, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { borderWidths, colors, radii, sizes, spacing } from '../../theme';
import type { Option } from '../../utils/options';
import { AppText } from '../display/AppText';
import { Touchable } from './Touchable';

type Props<Value> = {
  accessibilityLabel: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A single-choice row that scrolls to the screen edges from inside the standard padding. */
export function FilterChips<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const offset = layout.x + layout.width + spacing.xxxl - windowWidth;
    if (offset > 0) scrollViewRef.current?.scrollTo({ x: offset, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={accessibilityLabel} style={styles.row}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={isSelected ? revealChip : undefined}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <AppText variant="label" color={isSelected ? colors.textInverse : colors.text}>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primaryDark, backgroundColor: colors.primaryDark },
});
