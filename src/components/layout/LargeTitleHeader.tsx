import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { AppText } from '../display/AppText';
import { Column } from './Flex';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';

type Props = Omit<HeaderBarProps, 'color'> & {
  title: string;
  subtitle?: string;
  /** Controls that stay above the list, such as a search field and filters. */
  children?: ReactNode;
};

export function LargeTitleHeader({ title, subtitle, children, ...barProps }: Props): ReactElement {
  return (
    <View>
      <HeaderBar {...barProps} />
      <Column style={styles.content}>
        <Column gap="xxs" style={styles.titles}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText color={colors.textSecondary} numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  titles: { marginBottom: spacing.xs },
});
