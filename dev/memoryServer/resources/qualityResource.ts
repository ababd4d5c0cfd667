import type { MemoryResource } from '../types';

export type QualityRecords = Record<never, never>;

export const qualityResource: MemoryResource<QualityRecords> = {
  createRecords: () => ({}),
  handlers: {},
};
