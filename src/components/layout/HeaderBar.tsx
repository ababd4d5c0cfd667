import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { StaleChip } from '../states/StaleChip';
import { Row } from './Flex';

export type HeaderBarProps = {
  title?: string;
  /** Controls at the trailing edge. */
  actions?: ReactNode;
  staleSince?: number | null;
  color?: string;
  onBack?: () => void;
};

/** The back button with an optional inline title, below the status bar. */
export function HeaderBar({
  title,
  actions,
  staleSince = null,
  color = colors.text,
  onBack,
}: HeaderBarProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Row gap="xs" style={[styles.bar, { marginTop: insets.top }]}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel="Go back"
        color={color}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="row" color={color} numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      <StaleChip staleSince={staleSince} />
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.headerBar, paddingLeft: spacing.xs, paddingRight: spacing.md },
  title: { flex: 1 },
});
