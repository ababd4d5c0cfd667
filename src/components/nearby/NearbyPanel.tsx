import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MapSelection } from '../../hooks/nearby/useMapSelection';
import type { NearbyItem } from '../../hooks/nearby/useNearbyDevices';
import type { PagedResource } from '../../hooks/useResource';
import { tones } from '../../theme';
import { mapTheme } from '../../theme/map';
import { hasPosition } from '../../utils/geography';
import { formatCount } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { DeviceListPanel } from './DeviceListPanel';
import { DevicePanel } from './DevicePanel';
import type { NearbyFilters } from './NearbyControls';
import { NearbyNotice } from './NearbyNotice';

type Props = {
  devices: PagedResource<NearbyItem>;
  filters: NearbyFilters;
  selection: MapSelection;
  hasMap: boolean;
  onSelect: (device: NearbyItem) => void;
};

function describeList(
  { data, hasMore }: PagedResource<NearbyItem>,
  { usesRadius, radiusKm }: NearbyFilters,
): { title: string; subtitle: string } {
  const area = usesRadius ? `Within ${radiusKm} km` : 'At any distance';
  if (data === undefined) return { title: usesRadius ? 'Nearby' : 'Searching', subtitle: area };
  if (hasMore)
    return { title: `${usesRadius ? 'Nearest' : 'First'} ${data.length}`, subtitle: area };

  const unpinnedCount = data.filter((device) => !hasPosition(device)).length;
  return {
    title: formatCount(data.length, usesRadius ? 'compressor' : 'result'),
    subtitle: unpinnedCount > 0 ? `${unpinnedCount} without a position` : area,
  };
}

/** The panel below the map: the selected device, the selected cluster, a notice or the whole list. */
export function NearbyPanel({
  devices,
  filters,
  selection,
  hasMap,
  onSelect,
}: Props): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(!hasMap);
  const { siteDevices, device, closePanel } = selection;

  if (device) return <DevicePanel device={device} onClose={closePanel} />;
  if (siteDevices.length > 0) {
    return (
      <DeviceListPanel
        key={siteDevices[0]?.id}
        title={`${formatCount(siteDevices.length, 'compressor')} here`}
        subtitle={joinDetails(...new Set(siteDevices.map(({ companyName }) => companyName)))}
        actions={
          <IconButton
            icon="close"
            accessibilityLabel="Close"
            color={tones.neutral.text}
            onPress={closePanel}
          />
        }
        devices={{ data: siteDevices, error: null, staleSince: null, refetch: devices.refetch }}
        height={windowHeight * mapTheme.siteListHeightFraction}
        onSelect={onSelect}
      />
    );
  }

  const isRequested = filters.usesRadius || filters.search.query !== '';
  const isLoading = isRequested && devices.data === undefined && devices.error === null;
  if (!isLoading && !devices.data?.length)
    return <NearbyNotice devices={devices} filters={filters} />;

  return (
    <DeviceListPanel
      key={`${filters.radiusKm}:${filters.search.query}`}
      {...describeList(devices, filters)}
      actions={
        hasMap && (
          <Button
            label={isExpanded ? 'Map' : 'List'}
            icon={isExpanded ? 'map' : 'list'}
            variant="secondary"
            isCompact
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }
      devices={devices}
      height={isExpanded ? windowHeight : windowHeight * mapTheme.listHeightFraction}
      onSelect={onSelect}
    />
  );
}
