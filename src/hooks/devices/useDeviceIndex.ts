import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isRejection } from '../../services/apiError';
import { fetchDevice } from '../../services/deviceService';
import { useConnectivityStore } from '../../stores/connectivityStore';
import { searchDeviceIndex } from '../../sync/deviceIndex';
import { deviceIndexQuery } from '../../sync/reference/deviceReference';
import type { Device, DeviceFilter, DeviceSummary } from '../../types/api';
import { getServiceDueThreshold } from '../../utils/deviceStatus';
import { useIsResponseSlow } from '../useIsResponseSlow';
import { useToday } from '../useNow';
import type { PagedResource, Resource } from '../useResource';
import { getDeviceQueryKey, useDevices } from './useDevices';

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
  const isSlow = useIsResponseSlow();
  const today = useToday();

  // Without a search the list keeps its cached cards, which also show readings.
  const needsIndex = searchText !== '' || devices.data === undefined;
  // The index holds due dates, but no connection status.
  const isIndexSufficient = filter === undefined || filter === 'service_due';
  const maxDueDate = filter === 'service_due' ? getServiceDueThreshold(today) : undefined;
  const usesIndex =
    (isOffline || isSlow || devices.error !== null) && needsIndex && isIndexSufficient;
  const matches = useMemo(
    () => (usesIndex && index ? searchDeviceIndex(index, searchText, maxDueDate) : null),
    [usesIndex, index, searchText, maxDueDate],
  );

  if (matches === null) return devices;
  return { ...devices, data: matches, staleSince: dataUpdatedAt, hasMore: false };
}
