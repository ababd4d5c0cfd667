import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import Toast from 'react-native-root-toast';
import { colors, radii, sizes, spacing, tones } from '../../theme';
import { describeError } from '../../utils/errorMessages';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Flex';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 6000;

// react-native-root-toast measures a negative position from the bottom edge.
const POSITIONS = { top: sizes.headerBar, bottom: -sizes.bottomClearance };

type ToastEdge = keyof typeof POSITIONS;
type ToastAction = { label: string; onPress: () => void };

let hideVisibleToast: (() => void) | undefined;

/** react-native-root-toast ignores a keyboard that is already open. */
function getUncoveredEdge(): ToastEdge {
  return Keyboard.isVisible() ? 'top' : 'bottom';
}

/** Replaces the visible toast, and returns the function that hides the new one. */
export function showToast(
  message: string,
  action?: ToastAction,
  edge = getUncoveredEdge(),
): () => void {
  hideVisibleToast?.();
  AccessibilityInfo.announceForAccessibility(message);

  const toast: unknown = Toast.show(
    <Row gap="lg">
      <AppText color={colors.textInverse}>{message}</AppText>
      {action && (
        <AppText variant="label" color={tones.info.tint} style={styles.action}>
          {action.label}
        </AppText>
      )}
    </Row>,
    {
      duration: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
      position: POSITIONS[edge],
      opacity: 1,
      shadow: false,
      containerStyle: styles.toast,
      onPress: action?.onPress,
      onHidden: hideToast,
    },
  );

  function hideToast(): void {
    Toast.hide(toast);
  }

  hideVisibleToast = hideToast;
  return hideToast;
}

export function showRetryToast(error: unknown, onRetry: () => void, edge?: ToastEdge): () => void {
  return showToast(describeError(error), { label: 'Retry', onPress: onRetry }, edge);
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInverse,
  },
  action: { flexShrink: 0 },
});
