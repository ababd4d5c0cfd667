import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { type DeviceLookup, useDeviceLookup } from '../../hooks/devices/useDeviceLookup';
import type { DeviceCode } from '../../sync/deviceIndex';
import { colors } from '../../theme';
import { formatShortDateTime } from '../../utils/dates';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Flex';
import { SheetPanel } from '../layout/SheetPanel';
import { ScanNotice } from './ScanNotice';

export type FoundDevice = Extract<DeviceLookup, { outcome: 'found' }>;

export type LookupRenderers = {
  /** Renders the panel for a known device; `scanAgain` returns to the camera. */
  renderDevice: (found: FoundDevice, scanAgain: () => void) => ReactNode;
  /** Renders an additional button for a code that matches no known device. */
  renderUnknownAction?: (code: DeviceCode) => ReactNode;
};

type Props = LookupRenderers & { code: DeviceCode; onScanAgain: () => void };

export function LookupResult({
  code,
  renderDevice,
  renderUnknownAction,
  onScanAgain,
}: Props): ReactNode {
  const lookup = useDeviceLookup(code);
  const codeText = 'qrCode' in code ? code.qrCode : code.serialNo;
  const scanAgainButton = (
    <Button label="Scan again" icon="scan" variant="secondary" onPress={onScanAgain} />
  );

  switch (lookup?.outcome) {
    case undefined:
      return (
        <SheetPanel>
          <Row gap="md">
            <ActivityIndicator aria-label="Loading" color={colors.primary} />
            <AppText variant="row">Checking this code…</AppText>
          </Row>
        </SheetPanel>
      );
    case 'found':
      return renderDevice(lookup, onScanAgain);
    case 'not_registered':
      return (
        <ScanNotice
          icon="help-circle"
          tone="error"
          title="Device not registered"
          subtitle={codeText}
          message={
            lookup.indexedAt === null
              ? 'No compressor in the fleet has this code.'
              : `You're offline. No compressor had this code as of ${formatShortDateTime(lookup.indexedAt)}.`
          }
        >
          {scanAgainButton}
          {renderUnknownAction?.(code)}
        </ScanNotice>
      );
    case 'unverifiable':
      return (
        <ScanNotice
          icon="cloud-offline"
          tone="warning"
          title="Can't check this code offline"
          subtitle={codeText}
          message="It isn't among the devices saved on this phone. Try again when you have signal."
        >
          {scanAgainButton}
          {renderUnknownAction?.(code)}
        </ScanNotice>
      );
    case 'out_of_scope':
      return (
        <ScanNotice
          icon="lock-closed"
          tone="neutral"
          title="Not one of your customers' devices"
          message="You can see only the compressors of the customers assigned to you."
        >
          {scanAgainButton}
        </ScanNotice>
      );
  }
}
