import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme';

type Props = ScrollViewProps & { ref?: Ref<ScrollView>; onRefresh?: () => Promise<unknown> };

/** The scrolling column of cards on a detail screen. */
export function ScrollBody({ onRefresh, ...scrollViewProps }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
