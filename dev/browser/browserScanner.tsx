import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/display/AppText';
import type { Scanner, ScannerPreviewProps } from '../../src/platform/scanner';
import { colors, iconSizes, sizes, spacing } from '../../src/theme';
import { isPermissionGranted } from './browserPermissions';

/** Treats pasted text as a scanned QR payload. */
function PastePreview({ isTorchOn, onScan }: ScannerPreviewProps): ReactElement {
  useEffect(() => {
    const handlePaste = (event: ClipboardEvent): void =>
      onScan(event.clipboardData?.getData('text') ?? '');
    window.addEventListener('paste', handlePaste);
    return () => window.removeEventListener('paste', handlePaste);
  }, [onScan]);

  return (
    <View testID="scanner-preview" style={[StyleSheet.absoluteFill, isTorchOn && styles.lit]}>
      <View style={styles.hint}>
        <Ionicons
          name="clipboard-outline"
          size={iconSizes.chip}
          color={colors.textInverseSecondary}
          aria-hidden
        />
        <AppText variant="caption" color={colors.textInverseSecondary}>
          Preview: paste a QR payload to scan it
        </AppText>
      </View>
    </View>
  );
}

export const browserScanner: Scanner = {
  hasPermission: async () => isPermissionGranted('camera'),
  requestPermission: async () => isPermissionGranted('camera'),
  Preview: PastePreview,
  playScanFeedback: () => console.debug('Scan feedback'),
};

const styles = StyleSheet.create({
  lit: { backgroundColor: colors.surfaceInverse },
  hint: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: sizes.headerBar,
  },
});
