import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { colors, radii, sizes, spacing } from '../../theme';

const ENTRY_DURATION_MS = 200;

type Props = { children: ReactNode };

/** The white rounded surface of a sheet. On its own it is non-modal, as over the camera or map. */
export function SheetPanel({ children }: Props): ReactElement {
  const bottomInset = useBottomInset();
  const [translateY] = useState(() => new Animated.Value(sizes.bottomClearance));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRY_DURATION_MS,
      easing: Easing.out(Easing.poly(3)),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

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
