import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { fetchDevices } from '../../services/deviceService';
import { fetchNearbyDevices } from '../../services/nearbyService';
import type { Device, Page } from '../../types/api';
import { getDistanceKm, hasPosition, type Position } from '../../utils/geography';
import { containsAllWords } from '../../utils/wordSearch';
import { useCachedList, useOfflineMatches } from '../useOfflineMatches';
import { type PagedResource, usePagedResource } from '../useResource';

export const DEFAULT_RADIUS_KM = 5;

const PAGE_SIZE = 100;
const REFRESH_INTERVAL_MS = 30_000;
const REFETCH_DISTANCE_KM = 0.05;
// The position is not part of the key, so that the last result stays available offline after a move.
const RADIUS_QUERY_KEY = ['nearby', 'radius'];
const SEARCH_QUERY_KEY = ['nearby', 'search'];

/** `distanceKm` is null if the device's or the user's position is unknown. */
export type NearbyItem = Device & { distanceKm: number | null };

type NearbyFilter = { position: Position | null; radiusKm: number; searchText: string };

function sortByDistance(devices: Device[], position: Position | null): NearbyItem[] {
  return devices
    .map((device) => ({
      ...device,
      distanceKm: position && hasPosition(device) ? getDistanceKm(position, device) : null,
    }))
    .sort((a, b) => (a.distanceKm ?? Number.MAX_VALUE) - (b.distanceKm ?? Number.MAX_VALUE));
}

function useRefetchOnMove(position: Position | null): void {
  const queryClient = useQueryClient();
  const fetchedPositionRef = useRef(position);

  useEffect(() => {
    if (position === null) return;
    fetchedPositionRef.current ??= position;
    if (getDistanceKm(fetchedPositionRef.current, position) < REFETCH_DISTANCE_KM) return;

    fetchedPositionRef.current = position;
    // Invalidating alone would reuse a first request that is still running for the old position.
    const filters = { queryKey: RADIUS_QUERY_KEY };
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  }, [position, queryClient]);
}

/** Lists the matches of `searchText` anywhere, or else the devices in the radius; nearest first. */
export function useNearbyDevices({
  position,
  radiusKm,
  searchText,
}: NearbyFilter): PagedResource<NearbyItem> {
  const isEnabled = searchText !== '' || position !== null;

  function fetchPage(cursor: string | undefined): Promise<Page<Device>> {
    const pageQuery = { cursor, limit: PAGE_SIZE };
    return position && searchText === ''
      ? fetchNearbyDevices({ ...pageQuery, lat: position.lat, lng: position.lng, radiusKm })
      : fetchDevices({ ...pageQuery, q: searchText });
  }

  function isMatch(device: Device): boolean {
    if (searchText !== '')
      return containsAllWords([device.serialNo, device.companyName ?? ''], searchText);
    return position !== null && hasPosition(device) && getDistanceKm(position, device) <= radiusKm;
  }

  const list = usePagedResource({
    queryKey: searchText === '' ? [...RADIUS_QUERY_KEY, radiusKm] : SEARCH_QUERY_KEY,
    searchText,
    fetchPage,
    enabled: isEnabled,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  // The screen opens on the default radius, whose result includes that of any smaller one.
  const cachedRadiusKm = Math.max(radiusKm, DEFAULT_RADIUS_KM);
  const devices = useOfflineMatches(list, {
    cachedList: useCachedList<Device>([...RADIUS_QUERY_KEY, cachedRadiusKm]),
    isSubset: true,
    searchText,
    isMatch,
  });
  useRefetchOnMove(position);

  const data = useMemo(
    () => (isEnabled && devices.data ? sortByDistance(devices.data, position) : undefined),
    [isEnabled, devices.data, position],
  );
  return { ...devices, data };
}
