import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { borderWidths, colors, radii, sizes, spacing, tones } from '../../theme';
import type { ReportChoiceItem } from '../../types/api';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';

/** The total length of the option labels that fit in one row. */
const MAX_ROW_CHARACTER_COUNTS = { narrow: 23, regular: 25 };

type Props = { item: ReportChoiceItem; value: string; onChange: (value: string) => void };

/** Short options in one segmented row, and longer ones in two columns. */
export function ChoiceInput({ item: { label, options }, value, onChange }: Props): ReactElement {
  const maxCharacterCount = MAX_ROW_CHARACTER_COUNTS[useIsNarrowScreen() ? 'narrow' : 'regular'];
  if (options.map((option) => option.label).join('').length <= maxCharacterCount) {
    return (
      <SegmentedControl
        accessibilityLabel={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected ? colors.primaryDark : tones.neutral.text}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
    borderWidth: borderWidths.regular,
    borderColor: colors.transparent,
    backgroundColor: tones.neutral.tint,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.surface },
});
