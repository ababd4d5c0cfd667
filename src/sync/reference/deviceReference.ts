import { type QueryClient, queryOptions } from '@tanstack/react-query';
import { fetchDeviceIndex } from '../../services/deviceService';
import { fetchModels } from '../../services/modelService';
import type { DeviceIndex } from '../../types/api';
import { REFERENCE_KEY } from '../cache/queryCache';

export const deviceIndexQuery = queryOptions({
  queryKey: [REFERENCE_KEY, 'deviceIndex'],
  queryFn: ({ client, queryKey }) => fetchDeviceIndex(client.getQueryData<DeviceIndex>(queryKey)),
  // Comparing 20,000 devices would block the UI, and the version already detects changes.
  structuralSharing: false,
});

export const modelsQuery = queryOptions({
  queryKey: [REFERENCE_KEY, 'models'],
  queryFn: fetchModels,
});

export async function prefetchDeviceReference(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.prefetchQuery(deviceIndexQuery),
    queryClient.prefetchQuery(modelsQuery),
  ]);
}
