import type { ApiQuery, Device, DeviceIndex, Page } from '../types/api';
import { buildPath, requestJson, sendRequest } from './apiClient';

// A scan falls back to the device index, so it does not wait long on a weak signal.
const LOOKUP_TIMEOUT_MS = 4000;
const INDEX_TIMEOUT_MS = 120_000;

export function fetchDevices(query: ApiQuery<'listDevices'>): Promise<Page<Device>> {
  return requestJson({ url: '/devices', params: query });
}

export function fetchDevice(id: string): Promise<Device> {
  return requestJson({ url: buildPath`/devices/${id}` });
}

export function lookUpDevice(query: ApiQuery<'lookUpDevice'>): Promise<Device> {
  return requestJson({ url: '/devices/lookup', params: query, timeout: LOOKUP_TIMEOUT_MS });
}

/** Returns `storedIndex` itself if the server's index is unchanged. */
export async function fetchDeviceIndex(storedIndex?: DeviceIndex): Promise<DeviceIndex> {
  const response = await sendRequest<DeviceIndex>({
    url: '/devices/index',
    headers: storedIndex && { 'If-None-Match': `W/"${storedIndex.version}"` },
    timeout: INDEX_TIMEOUT_MS,
  });
  return storedIndex && response.status === 304 ? storedIndex : response.data;
}
