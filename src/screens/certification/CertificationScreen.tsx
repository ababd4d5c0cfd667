import type { ReactElement } from 'react';
import { CertificationPanel } from '../../components/devices/CertificationPanel';
import { DeviceScanner } from '../../components/scanner/DeviceScanner';

export function CertificationScreen(): ReactElement {
  return (
    <DeviceScanner
      title="Maintenance certification"
      renderDevice={(found, scanAgain) => (
        <CertificationPanel found={found} onScanAgain={scanAgain} />
      )}
    />
  );
}
