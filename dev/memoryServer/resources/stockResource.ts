import type { MemoryResource } from '../types';

export type StockRecords = Record<never, never>;

export const stockResource: MemoryResource<StockRecords> = {
  createRecords: () => ({}),
  handlers: {},
};
