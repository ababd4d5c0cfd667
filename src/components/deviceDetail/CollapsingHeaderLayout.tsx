import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { brandGradient, colors, spacing, typography } from '../../theme';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Flex';
import { HeaderBar } from '../layout/HeaderBar';
import { ScrollBody } from '../layout/ScrollBody';

// Horizontal, so that the fixed bar and the scrolling title meet without a seam at any offset.
const GRADIENT = { ...brandGradient, end: { x: 1, y: 0 } };
// The gradient extends this far above the title, to cover the overscroll on iOS.
const OVERSCROLL_HEIGHT = 600;
const SCROLL_THROTTLE_MS = 16;

type Props = {
  title: string;
  subtitle: string;
  /** A status chip. It moves into the bar together with the title. */
  accessory: ReactNode;
  actions: ReactNode;
  staleSince: number | null;
  children: ReactNode;
};

/** A gradient header whose large title scrolls away and reappears in the bar. */
export function CollapsingHeaderLayout({
  title,
  subtitle,
  accessory,
  actions,
  staleSince,
  children,
}: Props): ReactElement {
  const [isCompact, setIsCompact] = useState(false);
  return (
    <>
      <LinearGradient {...GRADIENT}>
        <HeaderBar
          title={isCompact ? title : undefined}
          color={colors.textInverse}
          staleSince={staleSince}
          actions={isCompact ? accessory : actions}
        />
      </LinearGradient>
      <ScrollBody
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) =>
          setIsCompact(nativeEvent.contentOffset.y > typography.title.lineHeight)
        }
      >
        <LinearGradient {...GRADIENT} style={styles.titles}>
          <Row isSpread isWrapping aria-hidden={isCompact}>
            <AppText role="heading" variant="title" color={colors.textInverse}>
              {title}
            </AppText>
            {accessory}
          </Row>
          <AppText color={colors.textInverse} style={styles.subtitle}>
            {subtitle}
          </AppText>
        </LinearGradient>
        {children}
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  titles: {
    gap: spacing.xs,
    marginTop: -OVERSCROLL_HEIGHT - spacing.lg,
    marginHorizontal: -spacing.lg,
    padding: spacing.lg,
    paddingTop: OVERSCROLL_HEIGHT,
  },
  // Keeps white text off the gradient's light end.
  subtitle: { maxWidth: '75%' },
});
