import { fetchDevice, fetchDevices } from '../../services/deviceService';
import type { ApiQuery, Device } from '../../types/api';
import { useListedRecord } from '../useListedRecord';
import { type PagedResource, type Resource, usePagedResource, useResource } from '../useResource';

const LIST_QUERY_KEY = ['devices', 'list'];
const REFRESH_INTERVAL_MS = 30_000;

export function getDeviceQueryKey(deviceId: string): string[] {
  return ['devices', 'detail', deviceId];
}

export function useDevices({ q, ...filters }: ApiQuery<'listDevices'>): PagedResource<Device> {
  return usePagedResource({
    queryKey: [...LIST_QUERY_KEY, filters],
    searchText: q,
    fetchPage: (cursor) => fetchDevices({ ...filters, q, cursor }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useDevice(deviceId: string): Resource<Device> {
  return useResource({
    queryKey: getDeviceQueryKey(deviceId),
    queryFn: () => fetchDevice(deviceId),
    refetchInterval: REFRESH_INTERVAL_MS,
    ...useListedRecord<Device>(LIST_QUERY_KEY, deviceId),
  });
}
