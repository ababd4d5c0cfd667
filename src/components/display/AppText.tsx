import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { colors, MAX_FONT_SCALE, type TextVariant, typography } from '../../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
};

export function AppText({
  variant = 'body',
  color = colors.text,
  align,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color, textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
