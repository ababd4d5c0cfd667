import { type Readings, readingsSchema } from '../devices/schemas.ts';
import type { Measurement } from './measurements.ts';

const MAX_READING_AGE_MS = 2 * 60 * 1000;
const READING_KEYS = readingsSchema.keyof().options;

export type LiveReadings = Readings & {
  /** Epoch milliseconds; 0 for a device that has never connected. */
  lastSeenTime: number;
  /** The time of each reading that is older than `lastSeenTime`. */
  readingTimes: Partial<Record<keyof Readings, number>>;
};

/**
 * Applies a sample to the values on the live cards. A gateway may send metrics in separate
 * samples, so an absent metric keeps its value for MAX_READING_AGE_MS and then becomes unknown.
 */
export function updateLiveReadings(
  previous: LiveReadings,
  measurement: Measurement,
  arrivalTime: number,
): LiveReadings {
  const { time, pressureBar, tempC, currentA, freqHz, runHours } = measurement;
  const lastSeenTime = Math.max(previous.lastSeenTime, Math.min(time, arrivalTime));
  const readings: LiveReadings = {
    pressureBar,
    tempC,
    currentA,
    freqHz,
    runHours,
    lastSeenTime,
    readingTimes: {},
  };

  for (const key of READING_KEYS) {
    if (readings[key] !== null || previous[key] === null) continue;
    const readingTime = previous.readingTimes[key] ?? previous.lastSeenTime;
    if (lastSeenTime - readingTime <= MAX_READING_AGE_MS) {
      readings[key] = previous[key];
      readings.readingTimes[key] = readingTime;
    }
  }
  return readings;
}
