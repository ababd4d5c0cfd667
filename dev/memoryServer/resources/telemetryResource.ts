import type { MemoryResource } from '../types';

export type TelemetryRecords = Record<never, never>;

export const telemetryResource: MemoryResource<TelemetryRecords> = {
  createRecords: () => ({}),
  handlers: {},
};
