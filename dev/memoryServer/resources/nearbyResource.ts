import type { MemoryResource } from '../types';

export type NearbyRecords = Record<never, never>;

export const nearbyResource: MemoryResource<NearbyRecords> = {
  createRecords: () => ({}),
  handlers: {},
};
