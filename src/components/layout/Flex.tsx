import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';

type ColumnProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
};

type RowProps = ColumnProps & {
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
  isWrapping?: boolean;
};

export function Column({
  gap = 'sm',
  align,
  isFlexible = false,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align }, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

export function Row({
  align = 'center',
  isSpread = false,
  isWrapping = false,
  style,
  ...columnProps
}: RowProps): ReactElement {
  return (
    <Column
      align={align}
      style={[styles.row, isSpread && styles.spread, isWrapping && styles.wrapping, style]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
});
