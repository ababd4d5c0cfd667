import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/RuntimeContext';
import { useCameraPermission } from '../../hooks/scanner/useCameraPermission';
import { useScannedCode } from '../../hooks/scanner/useScannedCode';
import { colors } from '../../theme';
import { Icon } from '../display/Icon';
import { HeaderBar } from '../layout/HeaderBar';
import { Screen } from '../layout/Screen';
import { type LookupRenderers, LookupResult } from './LookupResult';
import { ScanFrame } from './ScanFrame';
import { ScanPrompt } from './ScanPrompt';
import { SerialEntrySheet } from './SerialEntrySheet';
import { TorchButton } from './TorchButton';

type Props = LookupRenderers & { title: string; onBack?: () => void };

/** A full screen that identifies a device by its QR label or a typed serial number. */
export function DeviceScanner({ title, onBack, ...renderers }: Props): ReactElement {
  const { scanner } = usePlatform();
  const isFocused = useIsFocused();
  const isPermissionGranted = useCameraPermission();
  const { code, acceptPayload, acceptSerialNo, clearCode } = useScannedCode();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [hasCameraError, setHasCameraError] = useState(false);
  const isCameraActive = isFocused && isPermissionGranted === true && !hasCameraError && !isTyping;

  function handleSerialNo(serialNo: string): void {
    setIsTyping(false);
    acceptSerialNo(serialNo);
  }

  return (
    <Screen statusBarStyle="light" backgroundColor={colors.cameraBackground}>
      {isCameraActive && (
        <scanner.Preview
          isTorchOn={isTorchOn}
          onScan={acceptPayload}
          onError={() => setHasCameraError(true)}
        />
      )}
      <View style={styles.header}>
        <HeaderBar
          title={title}
          color={colors.textInverse}
          onBack={onBack}
          actions={isCameraActive && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
        />
      </View>
      <View style={styles.viewfinder}>
        {isCameraActive && <ScanFrame />}
        {(isPermissionGranted === false || hasCameraError) && (
          <Icon
            name="videocam-off-outline"
            size="illustration"
            color={colors.textInverseSecondary}
          />
        )}
      </View>
      {code && <LookupResult code={code} onScanAgain={clearCode} {...renderers} />}
      {!code && !isTyping && (
        <ScanPrompt
          isPermissionDenied={isPermissionGranted === false}
          hasCameraError={hasCameraError}
          onTypeSerialNo={() => setIsTyping(true)}
        />
      )}
      {isTyping && (
        <SerialEntrySheet onSubmit={handleSerialNo} onClose={() => setIsTyping(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.backdrop },
  viewfinder: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
