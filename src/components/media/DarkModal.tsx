import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { AppModal } from '../layout/AppModal';
import { Row } from '../layout/Flex';

type Props = { title: string; action?: ReactNode; onClose: () => void; children: ReactNode };

/** The full-screen frame of the gallery and the recorder. It is open while it is mounted. */
export function DarkModal({ title, action, onClose, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <AppModal accessibilityLabel={title} onClose={onClose}>
      {/* On Android a modal is its own window, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.frame, { paddingTop: top, paddingBottom: bottom }]}>
        <StatusBar style="light" />
        <Row gap="xs" style={styles.bar}>
          <IconButton
            icon="close"
            accessibilityLabel="Close"
            color={colors.textInverse}
            onPress={onClose}
          />
          <AppText
            role="heading"
            variant="row"
            color={colors.textInverse}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
          {action}
        </Row>
        {children}
      </GestureHandlerRootView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.cameraBackground },
  bar: { minHeight: sizes.headerBar, paddingHorizontal: spacing.sm },
  title: { flex: 1 },
});
