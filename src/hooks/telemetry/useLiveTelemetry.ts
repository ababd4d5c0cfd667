import { type QueryFunctionContext, type QueryKey, useQuery } from '@tanstack/react-query';
import { fetchSamples } from '../../services/telemetryService';
import { VOLATILE_KEY } from '../../sync/cache/queryCache';
import type { TelemetrySamples } from '../../types/api';
import { type ConnectionStatus, getConnectionStatus } from '../../utils/deviceStatus';
import { appendSamples, LIVE_WINDOW_MS } from '../../utils/liveTelemetry';
import { type Resource, useResource } from '../useResource';

const POLL_INTERVAL_MS = 5000;

/** `receivedAt` is on the phone's clock, in epoch milliseconds. */
export type LiveTelemetry = TelemetrySamples & { receivedAt: number };

type LiveQuery = {
  queryKey: QueryKey;
  queryFn: (context: QueryFunctionContext) => Promise<LiveTelemetry>;
  gcTime: number;
};

function buildLiveQuery(deviceId: string): LiveQuery {
  return {
    // Volatile, because persisting the curve would rewrite AsyncStorage on every poll.
    queryKey: [VOLATILE_KEY, 'liveTelemetry', deviceId],
    queryFn: async ({ client, queryKey }) => {
      const previous = client.getQueryData<LiveTelemetry>(queryKey);
      // After a long pause, continuing from the newest sample would download the whole pause.
      const isRecent = previous && Date.now() - previous.receivedAt < LIVE_WINDOW_MS;
      const knownSamples = isRecent ? previous.samples : [];
      const response = await fetchSamples(deviceId, { since: knownSamples.at(-1)?.ts });
      const samples = appendSamples(knownSamples, response.samples);
      return { ...response, samples, receivedAt: Date.now() };
    },
    gcTime: LIVE_WINDOW_MS,
  };
}

/** The samples of the last 10 minutes. Polls for new ones while the screen is focused. */
export function useLiveTelemetry(deviceId: string): Resource<LiveTelemetry> {
  return useResource({ ...buildLiveQuery(deviceId), refetchInterval: POLL_INTERVAL_MS });
}

/** Observes the polls of `useLiveTelemetry`, and re-renders only when the status changes. */
export function useLiveConnectionStatus(deviceId: string): ConnectionStatus | undefined {
  return useQuery({ ...buildLiveQuery(deviceId), enabled: false, select: getConnectionStatus })
    .data;
}
