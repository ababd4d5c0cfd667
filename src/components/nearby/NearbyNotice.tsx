import type { ReactElement } from 'react';
import type { NearbyItem } from '../../hooks/nearby/useNearbyDevices';
import type { Resource } from '../../hooks/useResource';
import { describeError } from '../../utils/errorMessages';
import { Button } from '../controls/Button';
import { CardHeader } from '../display/CardHeader';
import { SheetPanel } from '../layout/SheetPanel';
import { type NearbyFilters, RADII_KM } from './NearbyControls';

type Props = { devices: Resource<NearbyItem[]>; filters: NearbyFilters };

/** Says why there is nothing to list, in a panel that leaves the map visible. */
export function NearbyNotice({ devices, filters }: Props): ReactElement {
  const { search, radiusKm, setRadiusKm } = filters;

  if (devices.error) {
    return (
      <SheetPanel>
        <CardHeader
          icon="cloud-offline"
          tone="error"
          title="Couldn't load the compressors"
          subtitle={describeError(devices.error)}
        />
        <Button label="Retry" icon="refresh" onPress={() => void devices.refetch()} />
      </SheetPanel>
    );
  }
  if (search.query) {
    return (
      <SheetPanel>
        <CardHeader
          icon="search"
          tone="neutral"
          title="No results"
          subtitle={`Nothing matches “${search.query}”.`}
        />
        <Button label="Clear search" variant="secondary" onPress={() => search.setText('')} />
      </SheetPanel>
    );
  }
  if (devices.data === undefined) {
    return (
      <SheetPanel>
        <CardHeader
          icon="search"
          title="Search for a compressor"
          subtitle="Type a serial number or a company to see where it is."
        />
      </SheetPanel>
    );
  }

  const widerRadiusKm = RADII_KM.find((candidate) => candidate > radiusKm);
  return (
    <SheetPanel>
      <CardHeader
        icon="navigate"
        tone="teal"
        title={`No compressors within ${radiusKm} km`}
        subtitle="A search by serial number or company looks everywhere."
      />
      {widerRadiusKm !== undefined && (
        <Button label={`Widen to ${widerRadiusKm} km`} onPress={() => setRadiusKm(widerRadiusKm)} />
      )}
    </SheetPanel>
  );
}
