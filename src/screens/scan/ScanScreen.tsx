import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { DeviceActionsPanel } from '../../components/devices/DeviceActionsPanel';
import { DeviceScanner } from '../../components/scanner/DeviceScanner';
import { usePermission } from '../../context/AccountContext';
import type { ScreenProps } from '../../navigation/types';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactElement {
  const canRegister = usePermission('quality.write');
  return (
    <DeviceScanner
      title="Scan a compressor"
      renderDevice={(found, scanAgain) => (
        <DeviceActionsPanel found={found} onScanAgain={scanAgain} />
      )}
      renderUnknownAction={(code) =>
        canRegister && (
          <Button
            label="Register"
            icon="add"
            onPress={() => navigation.navigate('QualityRegistration', code)}
          />
        )
      }
    />
  );
}
