import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { Button } from '../../components/controls/Button';
import { DeviceScanner } from '../../components/scanner/DeviceScanner';
import { useKnownDevices } from '../../hooks/quality/useKnownDevices';
import type { RootNavigation, ScreenProps } from '../../navigation/types';
import type { DeviceCode } from '../../sync/deviceIndex';

function FileRedirect({ qrCode }: { qrCode: string }): null {
  const navigation = useNavigation<RootNavigation>();
  useEffect(() => navigation.replace('QualityFile', { qrCode }), [navigation, qrCode]);
  return null;
}

export function QualityScanScreen({ navigation }: ScreenProps<'QualityScan'>): ReactElement {
  const { findDevice } = useKnownDevices();

  function renderUnknownAction(code: DeviceCode): ReactElement {
    // The scanner does not know a machine whose registration is still unsent.
    const device = findDevice(code);
    if (device) return <FileRedirect qrCode={device.qrCode} />;
    return (
      <Button
        label="Register machine"
        icon="add"
        onPress={() => navigation.replace('QualityRegistration', code)}
      />
    );
  }

  return (
    <DeviceScanner
      title="Quality file"
      renderDevice={({ device }) => <FileRedirect qrCode={device.qrCode} />}
      renderUnknownAction={renderUnknownAction}
    />
  );
}
