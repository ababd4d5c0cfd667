import type { ReactElement } from 'react';
import { usePlatform } from '../../context/RuntimeContext';
import { Button } from '../controls/Button';
import { ScanNotice } from './ScanNotice';

type Props = { isPermissionDenied: boolean; hasCameraError: boolean; onTypeSerialNo: () => void };

/** The panel below the camera before a scan: instructions, or why the camera is unavailable. */
export function ScanPrompt({
  isPermissionDenied,
  hasCameraError,
  onTypeSerialNo,
}: Props): ReactElement {
  const { links } = usePlatform();
  const typeButton = (
    <Button
      label="Type the serial number"
      icon="keypad-outline"
      variant="secondary"
      onPress={onTypeSerialNo}
    />
  );

  if (isPermissionDenied) {
    return (
      <ScanNotice
        icon="camera"
        tone="warning"
        title="Camera access is off"
        message="Plenum needs the camera to read the QR label. Allow it in Settings, or type the serial number."
      >
        {typeButton}
        <Button label="Open settings" onPress={() => void links.openSettings()} />
      </ScanNotice>
    );
  }
  if (hasCameraError) {
    return (
      <ScanNotice
        icon="camera"
        tone="error"
        title="The camera didn't start"
        message="Close other apps that use the camera, or type the serial number."
      >
        {typeButton}
      </ScanNotice>
    );
  }
  return (
    <ScanNotice
      icon="qr-code"
      tone="info"
      title="Scan the QR label"
      message="It is beside the compressor's nameplate."
    >
      {typeButton}
    </ScanNotice>
  );
}
