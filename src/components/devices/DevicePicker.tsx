import { type ReactElement, useState } from 'react';
import { useDeviceSearch } from '../../hooks/devices/useDeviceIndex';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useSearch } from '../../hooks/useSearch';
import type { DeviceSummary } from '../../types/api';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { SearchField } from '../controls/SearchField';
import { BottomBar } from '../layout/BottomBar';
import { LargeTitleHeader } from '../layout/LargeTitleHeader';
import { Screen } from '../layout/Screen';
import { SheetPanel } from '../layout/SheetPanel';
import { DeviceScanner } from '../scanner/DeviceScanner';
import { ResourceList } from '../states/ResourceList';
import { DeviceCard } from './DeviceCard';
import { DeviceOverview } from './DeviceOverview';
import { NO_DEVICES_STATE } from './emptyStates';

type Props = {
  /** What the device is chosen for, such as "New maintenance report". */
  purpose: string;
  onSelect: (device: DeviceSummary) => void;
};

/** A full screen on which the user searches for or scans a device. It works offline. */
export function DevicePicker({ purpose, onSelect }: Props): ReactElement {
  const search = useSearch();
  const devices = useDeviceSearch(search.query);
  const [isScanning, setIsScanning] = useState(false);

  useAndroidBackButton(() => {
    setIsScanning(false);
    return isScanning;
  });

  if (isScanning) {
    return (
      <DeviceScanner
        title={purpose}
        onBack={() => setIsScanning(false)}
        renderDevice={({ device }, scanAgain) => (
          <SheetPanel>
            <DeviceOverview device={device} titleVariant="section" />
            <ButtonRow>
              <Button label="Scan again" icon="scan" variant="secondary" onPress={scanAgain} />
              <Button label="Continue" onPress={() => onSelect(device)} />
            </ButtonRow>
          </SheetPanel>
        )}
      />
    );
  }

  return (
    <Screen>
      <LargeTitleHeader title="Choose a device" subtitle={purpose} staleSince={devices.staleSince}>
        <SearchField search={search} placeholder="Serial number or company" />
      </LargeTitleHeader>
      <ResourceList
        resource={devices}
        search={search}
        getKey={(device) => device.id}
        renderItem={(device) => <DeviceCard device={device} onPress={() => onSelect(device)} />}
        emptyState={NO_DEVICES_STATE}
      />
      <BottomBar>
        <Button label="Scan the QR label" icon="scan" onPress={() => setIsScanning(true)} />
      </BottomBar>
    </Screen>
  );
}
