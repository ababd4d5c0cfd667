import type { ReactElement, ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useEntryAnimation } from '../../hooks/useEntryAnimation';
import { colors, radii, sizes, spacing } from '../../theme';

type Props = { children: ReactNode };

/** The white rounded surface of a sheet. On its own it is non-modal, as over the camera or map. */
export function SheetPanel({ children }: Props): ReactElement {
  const bottomInset = useBottomInset();
  const translateY = useEntryAnimation(sizes.bottomClearance, 0);

  return (
    <Animated.View style={[styles.panel, { transform: [{ translateY }] }]}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
});
