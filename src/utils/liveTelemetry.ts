import type { TelemetrySample, TelemetrySamples } from '../types/api';
import type { TimeSpan } from './chartSeries';
import type { Metric } from './metrics';

export const LIVE_WINDOW_MS = 10 * 60_000;

function getNewestTime(samples: TelemetrySample[]): number | undefined {
  const newestSample = samples.at(-1);
  return newestSample && Date.parse(newestSample.ts);
}

/** Drops the samples that are more than LIVE_WINDOW_MS older than the newest one. */
export function appendSamples(
  knownSamples: TelemetrySample[],
  newSamples: TelemetrySample[],
): TelemetrySample[] {
  const samples = [...knownSamples, ...newSamples];
  const startTime = (getNewestTime(samples) ?? 0) - LIVE_WINDOW_MS;
  return samples.filter(({ ts }) => Date.parse(ts) >= startTime);
}

/** Follows the server's clock, not the phone's, and pauses at an offline device's last sample. */
export function getLiveSpan({ samples, online, serverTime }: TelemetrySamples): TimeSpan {
  const now = Date.parse(serverTime);
  const newestTime = getNewestTime(samples) ?? now;
  const endTime = online ? Math.max(now, newestTime) : newestTime;
  return { startTime: endTime - LIVE_WINDOW_MS, endTime };
}

/** A gateway may send its metrics in separate samples, so the newest sample can lack `metric`. */
export function findNewestValue(samples: TelemetrySample[], metric: Metric): number | undefined {
  return samples.flatMap((sample) => sample[metric] ?? []).at(-1);
}
