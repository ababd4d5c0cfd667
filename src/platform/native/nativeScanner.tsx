import { Camera, CameraView } from 'expo-camera';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Scanner, ScannerPreviewProps } from '../scanner';

function ScannerPreview({ isTorchOn, onScan, onError }: ScannerPreviewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android, `data` is a display form of the payload and `raw` is the payload itself.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
      onMountError={onError}
    />
  );
}

export const nativeScanner: Scanner = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Preview: ScannerPreview,
  playScanFeedback: () => void notificationAsync(NotificationFeedbackType.Success),
};
