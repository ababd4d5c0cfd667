import { useQuery } from '@tanstack/react-query';
import { deviceIndexQuery } from '../../sync/reference/deviceReference';
import type { Device, DeviceSummary } from '../../types/api';
import { useDevices } from '../devices/useDevices';
import { useOfflineMatches } from '../useOfflineMatches';
import type { PagedResource } from '../useResource';

/** Falls back to the device index, which identifies a customer by its unique `companyName`. */
export function useCustomerDevices(
  customerId: string,
  companyName: string | undefined,
): PagedResource<Device | DeviceSummary> {
  const { data: index, dataUpdatedAt } = useQuery(deviceIndexQuery);
  return useOfflineMatches<Device | DeviceSummary>(useDevices({ customerId }), {
    cachedList: { data: index && { items: index.devices, nextCursor: null }, dataUpdatedAt },
    isSubset: !index?.isComplete,
    isMatch: (device) => device.companyName === companyName,
  });
}
