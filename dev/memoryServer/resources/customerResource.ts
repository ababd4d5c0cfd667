import type { MemoryResource } from '../types';

export type CustomerRecords = Record<never, never>;

export const customerResource: MemoryResource<CustomerRecords> = {
  createRecords: () => ({}),
  handlers: {},
};
