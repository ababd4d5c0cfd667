import type { ApiQuery, NearbyDevice, Page } from '../types/api';
import { requestJson } from './apiClient';

export function fetchNearbyDevices(
  query: ApiQuery<'listNearbyDevices'>,
): Promise<Page<NearbyDevice>> {
  return requestJson({ url: '/devices/nearby', params: query });
}
