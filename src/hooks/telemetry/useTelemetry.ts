import { useQuery } from '@tanstack/react-query';
import { fetchHistory, fetchInverterParams, fetchSamples } from '../../services/telemetryService';
import { modelsQuery } from '../../sync/reference/deviceReference';
import type {
  DeviceModel,
  InverterParam,
  TelemetryHistory,
  TelemetryRange,
  TelemetrySamples,
} from '../../types/api';
import type { TimeSpan } from '../../utils/chartSeries';
import { type Resource, useResource } from '../useResource';

// The length of the shortest bucket.
const HISTORY_REFRESH_INTERVAL_MS = 5 * 60_000;
const REFRESH_INTERVAL_MS = 30_000;

export function useHistory(deviceId: string, range: TelemetryRange): Resource<TelemetryHistory> {
  return useResource({
    queryKey: ['telemetry', 'history', deviceId, range],
    queryFn: () => fetchHistory(deviceId, range),
    refetchInterval: HISTORY_REFRESH_INTERVAL_MS,
  });
}

/** The samples within `span`. Refreshes until the span has ended. */
export function useSamples(deviceId: string, span: TimeSpan): Resource<TelemetrySamples> {
  const since = new Date(span.startTime).toISOString();
  const until = new Date(span.endTime).toISOString();
  return useResource({
    queryKey: ['telemetry', 'samples', deviceId, since, until],
    queryFn: () => fetchSamples(deviceId, { since, until }),
    refetchInterval: () => Date.now() < span.endTime && REFRESH_INTERVAL_MS,
  });
}

export function useInverterParams(deviceId: string): Resource<InverterParam[]> {
  return useResource({
    queryKey: ['telemetry', 'inverterParams', deviceId],
    queryFn: () => fetchInverterParams(deviceId),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useDeviceModel(modelName: string): DeviceModel | undefined {
  return useQuery(modelsQuery).data?.find(({ model }) => model === modelName);
}
