import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, tones } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { AppModal } from './AppModal';
import { Row } from './Flex';
import { SheetPanel } from './SheetPanel';

type Props = { title: string; onClose: () => void; children: ReactNode };

/** A modal sheet that is open while it is mounted. The backdrop and Android's back button close it. */
export function BottomSheet({ title, onClose, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <AppModal accessibilityLabel={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.lg }]}
        />
        <SheetPanel>
          <Row isSpread>
            <AppText role="heading" variant="section">
              {title}
            </AppText>
            <IconButton
              icon="close"
              accessibilityLabel="Close"
              color={tones.neutral.text}
              backgroundColor={tones.neutral.tint}
              onPress={onClose}
            />
          </Row>
          {children}
        </SheetPanel>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: colors.backdrop },
  backdrop: { flexGrow: 1 },
});
