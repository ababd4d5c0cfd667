import type { MemoryResource } from '../types';

export type DefectRecords = Record<never, never>;

export const defectResource: MemoryResource<DefectRecords> = {
  createRecords: () => ({}),
  handlers: {},
};
