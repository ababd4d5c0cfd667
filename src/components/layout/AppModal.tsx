import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Animated, Modal, Platform, StyleSheet } from 'react-native';
import { useEntryAnimation } from '../../hooks/useEntryAnimation';

type Props = {
  accessibilityLabel: string;
  /** Called by Android's back button. */
  onClose: () => void;
  /** Fills the window, including the system bars, and draws its own background. */
  children: ReactNode;
};

function FadeIn({ children }: { children: ReactNode }): ReactElement {
  const opacity = useEntryAnimation(0, 1);
  return <Animated.View style={[styles.fill, { opacity }]}>{children}</Animated.View>;
}

/** The base of every modal. It is open while it is mounted and its screen is focused. */
export function AppModal({ accessibilityLabel, onClose, children }: Props): ReactElement {
  // A modal would otherwise cover the screen that a link or a notification opens.
  const isFocused = useIsFocused();
  // iOS refuses to present a modal or a picker during the native animation of a closing modal.
  const hasNativeAnimation = Platform.OS !== 'ios';

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={hasNativeAnimation ? 'fade' : 'none'}
      aria-modal
      aria-label={accessibilityLabel}
      onRequestClose={onClose}
    >
      {hasNativeAnimation ? children : <FadeIn>{children}</FadeIn>}
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
