import type {
  InverterParam,
  TelemetryHistory,
  TelemetryRange,
  TelemetrySample,
} from '../../../src/types/api';
import { buildPage, getById } from '../responses';
import type { MemoryResource } from '../types';

/** Each collection is keyed by device id. */
export type TelemetryRecords = {
  samples: Record<string, TelemetrySample[]>;
  histories: Record<string, Partial<Record<TelemetryRange, TelemetryHistory>>>;
  inverterParams: Record<string, InverterParam[]>;
};

export const telemetryResource: MemoryResource<TelemetryRecords> = {
  createRecords: () => ({ samples: {}, histories: {}, inverterParams: {} }),
  handlers: {
    getTelemetry: ({ records, params, query: { range, since, until } }) => {
      const { id, online, lastSeenAt } = getById(records.devices, params.id);
      const serverTime = new Date().toISOString();
      if (range) {
        const emptyHistory = { from: serverTime, to: serverTime, bucketSeconds: 300, buckets: [] };
        return records.histories[id]?.[range] ?? emptyHistory;
      }

      const samples = (records.samples[id] ?? []).filter(
        ({ ts }) => (!since || ts > since) && (!until || ts <= until),
      );
      return { samples, online, lastSeenAt, serverTime };
    },
    listInverterParams: ({ records, params, query }) =>
      buildPage(records.inverterParams[params.id] ?? [], query),
  },
};
