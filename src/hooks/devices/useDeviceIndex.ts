import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isRejection } from '../../services/apiError';
import { fetchDevice } from '../../services/deviceService';
import { useConnectivityStore } from '../../stores/connectivityStore';
import { searchDeviceIndex } from '../../sync/deviceIndex';
import { deviceIndexQuery } from '../../sync/reference/deviceReference';
import type { Device, DeviceFilter, DeviceSummary } from '../../types/api';
import { useIsResponseSlow } from '../useIsResponseSlow';
import type { PagedResource, Resource } from '../useResource';
import { DEVICE_LIST_KEY, getDeviceQueryKey, useDevices } from './useDevices';

/** Identifies a device without waiting for the network, also if it was never opened on this phone. */
export function useDeviceSummary(deviceId: string | undefined): Resource<DeviceSummary> {
  const index = useQuery(deviceIndexQuery);
  const device = useQuery({
    queryKey: getDeviceQueryKey(deviceId ?? ''),
    queryFn: deviceId ? () => fetchDevice(deviceId) : skipToken,
  });
  const indexedDevice = useMemo(
    () => index.data?.devices.find(({ id }) => id === deviceId),
    [index.data, deviceId],
  );

  const data = isRejection(device.error) ? undefined : (device.data ?? indexedDevice);
  const downloadedAt = device.data ? device.dataUpdatedAt : index.dataUpdatedAt;
  return {
    data,
    error: index.isPending ? null : device.error,
    staleSince: data && device.error ? downloadedAt : null,
    refetch: device.refetch,
  };
}

/** Searches on the server, and in the device index while the server is unreachable or slow. */
export function useDeviceSearch(
  searchText: string,
  filter?: DeviceFilter,
): PagedResource<Device | DeviceSummary> {
  const devices = useDevices({ q: searchText || undefined, filter });
  const { data: index, dataUpdatedAt } = useQuery(deviceIndexQuery);
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const isSlow = useIsResponseSlow(DEVICE_LIST_KEY);

  // The unfiltered list keeps its cached cards, which also show readings.
  const needsIndex = searchText !== '' || devices.data === undefined;
  const usesIndex =
    (isOffline || isSlow || devices.error !== null) && needsIndex && filter === undefined;
  const matches = useMemo(
    () => (usesIndex && index ? searchDeviceIndex(index, searchText) : null),
    [usesIndex, index, searchText],
  );

  if (matches === null) return devices;
  return { ...devices, data: matches, staleSince: dataUpdatedAt, hasMore: false };
}
