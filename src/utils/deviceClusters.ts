import Supercluster from 'supercluster';
import type { Device } from '../types/api';
import type { Position, Region } from './geography';

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 38;
// At this zoom CLUSTER_RADIUS spans at most 45 m, so a remaining cluster is one site.
const MAX_ZOOM = 17;

export type PinnedDevice = Device & Position;

export type DeviceCluster = {
  position: Position;
  devices: PinnedDevice[];
  /** False for one device, and for devices that no zoom separates. */
  isSeparable: boolean;
};

type ClusterIndex = Supercluster<{ device: PinnedDevice }, Record<never, never>>;

export function buildClusterIndex(devices: PinnedDevice[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
  });
  return index.load(
    devices.map((device) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [device.lng, device.lat] },
      properties: { device },
    })),
  );
}

/** Lists the clusters in and around `region`, for a map that is `mapWidth` points wide. */
export function listClusters(
  index: ClusterIndex,
  region: Region,
  mapWidth: number,
): DeviceCluster[] {
  const zoom = Math.log2((360 / region.lngDelta) * (mapWidth / TILE_SIZE));
  const margin = 2 * Math.max(region.latDelta, region.lngDelta);
  const features = index.getClusters(
    [region.lng - margin, region.lat - margin, region.lng + margin, region.lat + margin],
    Math.min(zoom, MAX_ZOOM),
  );

  return features.map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const position = { lat, lng };
    if ('device' in properties)
      return { position, devices: [properties.device], isSeparable: false };

    const leaves = index.getLeaves(properties.cluster_id, Infinity);
    return {
      position,
      devices: leaves.map((leaf) => leaf.properties.device),
      isSeparable: index.getClusterExpansionZoom(properties.cluster_id) <= MAX_ZOOM,
    };
  });
}
