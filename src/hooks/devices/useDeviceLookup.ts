import { keepPreviousData, type QueryClient, useQuery } from '@tanstack/react-query';
import { hasProblemCode, hasStatus } from '../../services/apiError';
import { lookUpDevice } from '../../services/deviceService';
import { useConnectivityStore } from '../../stores/connectivityStore';
import { VOLATILE_KEY } from '../../sync/cache/queryCache';
import { type DeviceCode, findIndexedDevice } from '../../sync/deviceIndex';
import { deviceIndexQuery } from '../../sync/reference/deviceReference';
import type { Device, DeviceSummary } from '../../types/api';
import { useQueueEntries } from '../queue/useQueue';
import { getDeviceQueryKey } from './useDevices';

/** `indexedAt` is the time of the device index if the answer came from it, and otherwise null. */
export type DeviceLookup =
  | { outcome: 'found'; device: Device | DeviceSummary; indexedAt: number | null }
  | { outcome: 'not_registered'; indexedAt: number | null }
  | { outcome: 'out_of_scope' }
  | { outcome: 'unverifiable' };

async function lookUpInIndex(queryClient: QueryClient, code: DeviceCode): Promise<DeviceLookup> {
  const index = await queryClient.ensureQueryData(deviceIndexQuery).catch(() => null);
  if (index === null) return { outcome: 'unverifiable' };

  const indexedAt = queryClient.getQueryState(deviceIndexQuery.queryKey)?.dataUpdatedAt ?? null;
  const device = findIndexedDevice(index, code);
  if (!device) {
    return index.isComplete
      ? { outcome: 'not_registered', indexedAt }
      : { outcome: 'unverifiable' };
  }

  // The device may have been opened, with a newer maintenance date, since the index was downloaded.
  const cached = queryClient.getQueryState<Device>(getDeviceQueryKey(device.id));
  if (cached?.data && cached.dataUpdatedAt > (indexedAt ?? 0)) {
    return { outcome: 'found', device: cached.data, indexedAt: cached.dataUpdatedAt };
  }
  return { outcome: 'found', device, indexedAt };
}

async function resolveDeviceCode(
  queryClient: QueryClient,
  code: DeviceCode,
): Promise<DeviceLookup> {
  try {
    const device = await lookUpDevice(code);
    queryClient.setQueryData(getDeviceQueryKey(device.id), device);
    return { outcome: 'found', device, indexedAt: null };
  } catch (error) {
    if (hasProblemCode(error, 'device_out_of_scope')) return { outcome: 'out_of_scope' };
    // 422 means that the payload is too long to be any device's code.
    if (hasStatus(error, 404, 422)) return { outcome: 'not_registered', indexedAt: null };
    return lookUpInIndex(queryClient, code);
  }
}

/** Resolves a scanned code on the server, or in the device index if the server is unreachable. */
export function useDeviceLookup(code: DeviceCode): DeviceLookup | undefined {
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const unsentReportCount = useQueueEntries('submitReport').length;
  const lookup = useQuery({
    // A report that leaves the queue changes a due date, so the count repeats the lookup.
    queryKey: [VOLATILE_KEY, 'deviceLookup', code, unsentReportCount],
    queryFn: ({ client }) => resolveDeviceCode(client, code),
    placeholderData: keepPreviousData,
  }).data;
  // A phone that is known to be offline shows an indexed device without waiting for the timeout.
  const indexLookup = useQuery({
    queryKey: [VOLATILE_KEY, 'indexLookup', code],
    queryFn: ({ client }) => lookUpInIndex(client, code),
    enabled: isOffline,
  }).data;

  return lookup ?? (indexLookup?.outcome === 'found' ? indexLookup : undefined);
}
