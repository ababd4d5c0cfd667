import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { brandGradient, colors, spacing } from '../../theme';
import { AppText } from '../display/AppText';
import { Column, Row } from './Flex';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';

// A longer title, such as a company name, is set smaller so that it fits in three lines.
const MAX_LARGE_TITLE_LENGTH = 24;

type Props = Omit<HeaderBarProps, 'color'> & {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A status chip beside the title. */
  accessory?: ReactNode;
};

/** The header of a detail screen. Use it inside `<Screen statusBarStyle="light">`. */
export function GradientHeader({
  title,
  subtitle,
  leading,
  accessory,
  ...barProps
}: Props): ReactElement {
  return (
    <LinearGradient {...brandGradient}>
      <HeaderBar {...barProps} color={colors.textInverse} />
      <Row gap="lg" style={styles.content}>
        {leading}
        <Column gap="xs" isFlexible>
          <Row isSpread isWrapping>
            <AppText
              role="heading"
              variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'}
              color={colors.textInverse}
              numberOfLines={3}
            >
              {title}
            </AppText>
            {accessory}
          </Row>
          {Boolean(subtitle) && (
            <AppText color={colors.textInverse} numberOfLines={3} style={styles.subtitle}>
              {subtitle}
            </AppText>
          )}
        </Column>
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  // Keeps white text off the gradient's light corner.
  subtitle: { maxWidth: '85%' },
});
