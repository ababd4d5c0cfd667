import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import {
  Animated,
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { colors, opacities, radii, sizes, spacing } from '../../theme';
import { Card } from '../display/Card';
import { Column, Row } from '../layout/Flex';

const PULSE_DURATION_MS = 800;

type BlockProps = { width?: DimensionValue; height?: number };
type SkeletonProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

export function SkeletonBlock({
  width = '100%',
  height = sizes.skeletonLine,
}: BlockProps): ReactElement {
  return <View style={[styles.block, { width, height }]} />;
}

/** Pulses its SkeletonBlock descendants and announces them as one loading indicator. */
export function Skeleton({ children, style }: SkeletonProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([fadeTo(opacities.disabled), fadeTo(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function CardListSkeleton({ cardCount = 5 }: { cardCount?: number }): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: cardCount }, (_value, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} />
            <Column isFlexible>
              <SkeletonBlock width="55%" />
              <SkeletonBlock width="80%" />
            </Column>
          </Row>
          <SkeletonBlock width="40%" />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { borderRadius: radii.small, backgroundColor: colors.skeleton },
  list: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
