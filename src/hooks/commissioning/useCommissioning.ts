import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { usePlatform } from '../../context/RuntimeContext';
import type { PositionFix } from '../../platform/locationAdapter';
import {
  commissionDevice,
  fetchCommissioningOptions,
  type OptionKind,
} from '../../services/commissioningService';
import { deviceIndexQuery } from '../../sync/reference/deviceReference';
import type { Commissioning, CommissioningOption, Device } from '../../types/api';
import type { LocationFailure } from '../nearby/useUserLocation';
import { type PagedResource, usePagedResource } from '../useResource';
import { useServerMutation } from '../useServerMutation';

export type { OptionKind };

type FixResult = { fix: PositionFix; failure?: never } | { fix?: never; failure: LocationFailure };

export function useCommissioningOptions(
  kind: OptionKind,
  searchText: string,
): PagedResource<CommissioningOption> {
  return usePagedResource({
    queryKey: ['commissioning', kind],
    searchText,
    fetchPage: (cursor) => fetchCommissioningOptions(kind, { q: searchText, cursor }),
  });
}

export function useCommissionDevice(deviceId: string): (values: Commissioning) => Promise<Device> {
  const queryClient = useQueryClient();

  async function saveCommissioning(values: Commissioning): Promise<Device> {
    const device = await commissionDevice(deviceId, values);
    // The device index holds the customer's name.
    void queryClient.prefetchQuery({ ...deviceIndexQuery, staleTime: 0 });
    return device;
  }

  return useServerMutation(saveCommissioning).mutateAsync;
}

/** Requests a new fix. A recent one is not used, because it may be from the road to the site. */
export function useFixRequest(): UseMutationResult<FixResult, Error, void> {
  const { location } = usePlatform();
  return useMutation({
    mutationFn: async (): Promise<FixResult> => {
      if (!(await location.requestPermission())) return { failure: 'denied' };
      const fix = await location.getCurrentFix();
      return fix ? { fix } : { failure: 'unavailable' };
    },
  });
}
