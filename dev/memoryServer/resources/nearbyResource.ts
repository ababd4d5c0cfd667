import type { CommissioningOption } from '../../../src/types/api';
import { getDistanceKm, hasPosition } from '../../../src/utils/geography';
import { buildPage, getById, matchesSearch } from '../responses';
import type { MemoryResource } from '../types';

export type NearbyRecords = {
  customerOptions: CommissioningOption[];
  engineerOptions: CommissioningOption[];
};

function searchOptions(options: CommissioningOption[], searchText?: string): CommissioningOption[] {
  return options.filter(({ name }) => matchesSearch(searchText, name));
}

export const nearbyResource: MemoryResource<NearbyRecords> = {
  createRecords: () => ({ customerOptions: [], engineerOptions: [] }),
  handlers: {
    listNearbyDevices: ({ records, query }) => {
      const devices = records.devices
        .filter(hasPosition)
        .map((device) => ({ ...device, distanceKm: getDistanceKm(query, device) }))
        .filter(({ distanceKm }) => distanceKm <= query.radiusKm)
        .sort((a, b) => a.distanceKm - b.distanceKm);
      return buildPage(devices, query);
    },
    listCommissioningCustomers: ({ records, query }) =>
      buildPage(searchOptions(records.customerOptions, query.q), query),
    listCommissioningEngineers: ({ records, query }) =>
      buildPage(searchOptions(records.engineerOptions, query.q), query),
    commissionDevice: ({ records, params, body }) =>
      Object.assign(getById(records.devices, params.id), body),
  },
};
