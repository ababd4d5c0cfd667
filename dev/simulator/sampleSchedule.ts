import type { Sample } from '../../src/types/api';
import { computeSample } from './compressorModel';
import { DAY_MS, MINUTE_MS, SECOND_MS } from './durations';
import {
  DATA_GAP,
  DISCONNECT_OFFSETS,
  SCRIPTED_INCIDENTS,
  type SimulatedDevice,
  TEMPERATURE_SPIKE,
} from './scenario';

export const LIVE_INTERVAL_MS = 5 * SECOND_MS;
export const HISTORY_DURATION_MS = 30 * DAY_MS;

const SPACINGS = [
  { maxAgeMs: HISTORY_DURATION_MS, intervalMs: 30 * MINUTE_MS },
  { maxAgeMs: DAY_MS, intervalMs: 5 * MINUTE_MS },
  { maxAgeMs: 15 * MINUTE_MS, intervalMs: LIVE_INTERVAL_MS },
];

// Alert timers restart after a 2-minute gap, so a past incident needs dense samples at both ends.
const INCIDENT_MARGIN_MS = 25 * MINUTE_MS;
const INCIDENT_INTERVAL_MS = 10 * SECOND_MS;

/** The period after `startTime` and up to `endTime`, in epoch milliseconds. */
export type Period = { startTime: number; endTime: number };
type Grid = Period & { intervalMs: number };

/** Lists the multiples of the grid's interval that lie in both `grid` and `period`. */
function listGridTimes({ startTime, endTime, intervalMs }: Grid, period: Period): number[] {
  const firstIndex = Math.floor(Math.max(startTime, period.startTime) / intervalMs) + 1;
  const lastIndex = Math.floor(Math.min(endTime, period.endTime) / intervalMs);
  return Array.from(
    { length: Math.max(0, lastIndex - firstIndex + 1) },
    (_, index) => (firstIndex + index) * intervalMs,
  );
}

function listSampleTimes(device: SimulatedDevice, period: Period, originTime: number): number[] {
  const disconnectTime = originTime + (DISCONNECT_OFFSETS.get(device.index) ?? Infinity);
  const endTime = Math.min(period.endTime, disconnectTime);

  const ageGrids = SPACINGS.map(({ maxAgeMs, intervalMs }) => ({
    startTime: endTime - maxAgeMs,
    endTime,
    intervalMs,
  }));
  const incidentGrids = SCRIPTED_INCIDENTS.filter(({ deviceIndex }) => deviceIndex === device.index)
    .flatMap(({ startOffset, durationMs }) => [startOffset, startOffset + durationMs])
    .filter(Number.isFinite)
    .map((offset) => ({
      startTime: originTime + offset - INCIDENT_MARGIN_MS,
      endTime: originTime + offset + INCIDENT_MARGIN_MS,
      intervalMs: INCIDENT_INTERVAL_MS,
    }));

  const times = [...ageGrids, ...incidentGrids].flatMap((grid) =>
    listGridTimes(grid, { ...period, endTime }),
  );
  return [...new Set(times)].sort((a, b) => a - b);
}

function isInDataGap({ index }: SimulatedDevice, offset: number): boolean {
  const { deviceIndex, startOffset, endOffset } = DATA_GAP;
  return index === deviceIndex && offset > startOffset && offset < endOffset;
}

/** Returns the device's samples in `period`, oldest first. Older samples are farther apart. */
export function listSamples(device: SimulatedDevice, period: Period, originTime: number): Sample[] {
  const times = listSampleTimes(device, period, originTime).filter(
    (time) => !isInDataGap(device, time - originTime),
  );
  const spikeTime =
    device.index === TEMPERATURE_SPIKE.deviceIndex
      ? times.findLast((time) => time <= originTime + TEMPERATURE_SPIKE.offset)
      : undefined;

  return times.map((time) => {
    const sample = computeSample(device, time, originTime);
    return time === spikeTime ? { ...sample, tempC: TEMPERATURE_SPIKE.tempC } : sample;
  });
}
