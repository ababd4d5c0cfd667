import type {
  ApiQuery,
  InverterParam,
  TelemetryHistory,
  TelemetryRange,
  TelemetrySamples,
} from '../types/api';
import { buildPath, requestJson } from './apiClient';
import { fetchAllPages } from './pagination';

export function fetchSamples(
  deviceId: string,
  query: Omit<ApiQuery<'getTelemetry'>, 'range'>,
): Promise<TelemetrySamples> {
  return requestJson({ url: buildPath`/devices/${deviceId}/telemetry`, params: query });
}

export function fetchHistory(deviceId: string, range: TelemetryRange): Promise<TelemetryHistory> {
  return requestJson({ url: buildPath`/devices/${deviceId}/telemetry`, params: { range } });
}

export function fetchInverterParams(deviceId: string): Promise<InverterParam[]> {
  return fetchAllPages(buildPath`/devices/${deviceId}/inverter-params`);
}
