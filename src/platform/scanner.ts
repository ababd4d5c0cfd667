import type { ComponentType } from 'react';

export type ScannerPreviewProps = {
  isTorchOn: boolean;
  /** Called repeatedly while a QR code is in view. */
  onScan: (payload: string) => void;
  onError: () => void;
};

export type Scanner = {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Fills its parent. Only one may be mounted at a time. */
  Preview: ComponentType<ScannerPreviewProps>;
  playScanFeedback: () => void;
};
