import { type ComponentType, type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MapSelection } from '../../hooks/nearby/useMapSelection';
import type { MapMarker, MapViewProps } from '../../platform/mapAdapter';
import { isConditionAlert } from '../../utils/alertTypes';
import {
  buildClusterIndex,
  type DeviceCluster,
  listClusters,
  type PinnedDevice,
} from '../../utils/deviceClusters';
import { getBoundingRegion, type Region } from '../../utils/geography';
import { MapPin, type PinStatus } from './MapPin';

const MIN_CLUSTER_RADIUS_KM = 0.03;

type Props = Omit<MapViewProps, 'markers' | 'onRegionChange'> & {
  MapView: ComponentType<MapViewProps>;
  devices: PinnedDevice[];
  selection: MapSelection;
  onZoom: (region: Region) => void;
};

function getPinStatus(devices: PinnedDevice[]): PinStatus {
  if (devices.some((device) => device.activeAlerts.some(isConditionAlert))) return 'alert';
  return devices.some((device) => device.online) ? 'online' : 'offline';
}

function describePin(devices: PinnedDevice[], status: PinStatus): string {
  if (devices.length === 1) return `Pin: ${devices[0]?.serialNo}, ${status}`;
  return `Pin: ${devices.length} compressors${status === 'alert' ? ', alert' : ''}`;
}

export function DeviceMap({
  MapView,
  devices,
  selection,
  onZoom,
  ...mapProps
}: Props): ReactElement {
  const { width } = useWindowDimensions();
  const [visibleRegion, setVisibleRegion] = useState<Region | null>(null);
  const index = useMemo(() => buildClusterIndex(devices), [devices]);
  const selectedDevice = selection.device ?? selection.siteDevices[0];

  function buildMarker(cluster: DeviceCluster): MapMarker {
    const deviceIds = cluster.devices.map(({ id }) => id);
    const status = getPinStatus(cluster.devices);
    const isSelected = selectedDevice !== undefined && deviceIds.includes(selectedDevice.id);
    return {
      key: [deviceIds[0], deviceIds.length, status, isSelected].join(),
      position: cluster.position,
      accessibilityLabel: describePin(cluster.devices, status),
      content: <MapPin status={status} deviceCount={deviceIds.length} isSelected={isSelected} />,
      onPress: () =>
        cluster.isSeparable
          ? onZoom(getBoundingRegion(cluster.devices, MIN_CLUSTER_RADIUS_KM))
          : selection.selectPin(deviceIds),
    };
  }

  const clusters = listClusters(index, visibleRegion ?? mapProps.targetRegion, width);
  return (
    <MapView {...mapProps} markers={clusters.map(buildMarker)} onRegionChange={setVisibleRegion} />
  );
}
