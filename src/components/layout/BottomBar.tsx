import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { borderWidths, colors, spacing } from '../../theme';

type Props = { children: ReactNode };

/** Holds a screen's main action, inside the safe area and above the keyboard. */
export function BottomBar({ children }: Props): ReactElement {
  const bottomInset = useBottomInset();
  return <View style={[styles.bar, { paddingBottom: bottomInset + spacing.md }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: borderWidths.regular,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
