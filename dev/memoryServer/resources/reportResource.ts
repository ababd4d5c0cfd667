import type { MemoryResource } from '../types';

export type ReportRecords = Record<never, never>;

export const reportResource: MemoryResource<ReportRecords> = {
  createRecords: () => ({}),
  handlers: {},
};
