import type { MemoryResource } from '../types';

export type OrderRecords = Record<never, never>;

export const orderResource: MemoryResource<OrderRecords> = {
  createRecords: () => ({}),
  handlers: {},
};
