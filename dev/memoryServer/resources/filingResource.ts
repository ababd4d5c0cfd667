import type { MemoryResource } from '../types';

export type FilingRecords = Record<never, never>;

export const filingResource: MemoryResource<FilingRecords> = {
  createRecords: () => ({}),
  handlers: {},
};
