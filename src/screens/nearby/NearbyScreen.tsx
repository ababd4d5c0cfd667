import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Banner } from '../../components/display/Banner';
import { Column } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { DeviceMap } from '../../components/nearby/DeviceMap';
import { LocationBanner } from '../../components/nearby/LocationBanner';
import { MapOverlay } from '../../components/nearby/MapOverlay';
import { NearbyControls } from '../../components/nearby/NearbyControls';
import { NearbyPanel } from '../../components/nearby/NearbyPanel';
import { StaleChip } from '../../components/states/StaleChip';
import { usePlatform } from '../../context/RuntimeContext';
import { useMapCamera } from '../../hooks/nearby/useMapCamera';
import { useMapSelection } from '../../hooks/nearby/useMapSelection';
import {
  DEFAULT_RADIUS_KM,
  type NearbyItem,
  useNearbyDevices,
} from '../../hooks/nearby/useNearbyDevices';
import { useUserLocation } from '../../hooks/nearby/useUserLocation';
import { useSearch } from '../../hooks/useSearch';
import { mapTheme } from '../../theme/map';
import { getBoundingRegion, getCircleRegion, hasPosition } from '../../utils/geography';

const MIN_SEARCH_RADIUS_KM = 1;

export function NearbyScreen(): ReactElement {
  const { MapView } = usePlatform().map;
  const { height } = useWindowDimensions();
  const [controlsHeight, setControlsHeight] = useState(0);
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const search = useSearch();
  const { position, failure, updatePosition } = useUserLocation();
  const usesRadius = search.query === '' && failure === null;
  const filters = { search, radiusKm, setRadiusKm, usesRadius };

  const devices = useNearbyDevices({ position, radiusKm, searchText: search.query });
  const pinnedDevices = useMemo(() => devices.data?.filter(hasPosition) ?? [], [devices.data]);
  const selection = useMapSelection(devices.data, `${radiusKm}:${search.query}`);

  const radiusRegion = position && getCircleRegion(position, radiusKm);
  const resultsRegion =
    pinnedDevices.length > 0 ? getBoundingRegion(pinnedDevices, MIN_SEARCH_RADIUS_KM) : null;
  const defaultRegion = usesRadius ? radiusRegion : resultsRegion;
  const { targetRegion, showRegion } = useMapCamera(defaultRegion);

  function handleSelect(device: NearbyItem): void {
    selection.selectDevice(device.id);
    if (hasPosition(device)) showRegion({ ...targetRegion, lat: device.lat, lng: device.lng });
  }

  function handleRecenter(): void {
    if (defaultRegion) showRegion(defaultRegion);
    if (usesRadius) updatePosition();
  }

  return (
    <Screen backgroundColor={mapTheme.background}>
      {MapView && (
        <DeviceMap
          MapView={MapView}
          devices={pinnedDevices}
          selection={selection}
          targetRegion={targetRegion}
          insets={{ top: controlsHeight, bottom: height * mapTheme.listHeightFraction }}
          userPosition={position}
          radiusKm={usesRadius ? radiusKm : null}
          onZoom={showRegion}
        />
      )}
      <NearbyControls filters={filters} onHeightChange={setControlsHeight}>
        {failure && (
          <LocationBanner failure={failure} alternative="search instead" onRetry={updatePosition} />
        )}
        {!MapView && (
          <Banner
            icon="map"
            tone="info"
            title="This version of the app has no map"
            message="The list, search and directions still work."
          />
        )}
        {devices.staleSince !== null && (
          <Column align="flex-start">
            <StaleChip staleSince={devices.staleSince} />
          </Column>
        )}
      </NearbyControls>
      {MapView ? (
        <MapOverlay devices={devices} onRecenter={defaultRegion ? handleRecenter : undefined} />
      ) : (
        <Column isFlexible />
      )}
      <NearbyPanel
        devices={devices}
        filters={filters}
        selection={selection}
        hasMap={MapView !== null}
        onSelect={handleSelect}
      />
    </Screen>
  );
}
