import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import {
  borderWidths,
  colors,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme';
import type { IconName } from '../../types/presentation';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

export type InputBoxProps = Omit<TextInputProps, 'style'> & {
  icon?: IconName;
  unit?: string;
  /** A button at the trailing edge. */
  accessory?: ReactNode;
};

type Props = InputBoxProps & { ref?: Ref<TextInput>; borderColor?: string };

export function InputBox({
  icon,
  unit,
  accessory,
  borderColor,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const defaultBorderColor = isFocused ? colors.primary : colors.inputBorder;

  return (
    <View style={[inputStyles.box, { borderColor: borderColor ?? defaultBorderColor }]}>
      {icon && <Icon name={icon} size="small" color={colors.textSecondary} />}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[inputStyles.input, inputProps.multiline && inputStyles.multilineInput]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {Boolean(unit) && (
        <AppText color={colors.textSecondary} style={inputStyles.unit}>
          {unit}
        </AppText>
      )}
      {accessory}
    </View>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: borderWidths.regular,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  // No lineHeight: iOS misaligns a single-line input that has one. The box's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: sizes.textArea,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  unit: { paddingRight: spacing.md },
});
