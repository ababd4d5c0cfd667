import type { TelemetryHistory, TelemetrySample } from '../types/api';
import { METRICS } from './metrics';
import { formatNumber } from './numbers';

// The time without a sample after which a device counts as offline.
const MAX_SAMPLE_INTERVAL_MS = 2 * 60_000;

export const CHART_METRICS = {
  ...METRICS,
  inverterTempC: { label: 'Inverter temperature', unit: '°C', decimalCount: 0 },
};
export type ChartMetric = keyof typeof CHART_METRICS;

/** In epoch milliseconds. */
export type TimeSpan = { startTime: number; endTime: number };

/** A bucket, or a sample, whose `min` and `max` equal its `value`. */
export type ChartPoint = { time: number; value: number; min: number; max: number };

export type ChartSeries = TimeSpan & {
  metric: ChartMetric;
  /** Oldest first. */
  points: ChartPoint[];
  /** Points that are further apart have a gap between them. */
  maxIntervalMs: number;
  isAggregated: boolean;
};

type SeriesSummary = { min: number; average: number; max: number };

export function buildSampleSeries(
  samples: TelemetrySample[],
  metric: ChartMetric,
  span: TimeSpan,
): ChartSeries {
  const points = samples.flatMap((sample) => {
    const value = sample[metric];
    const time = Date.parse(sample.ts);
    if (value === null || time < span.startTime) return [];
    return { time, value, min: value, max: value };
  });
  return { ...span, metric, points, maxIntervalMs: MAX_SAMPLE_INTERVAL_MS, isAggregated: false };
}

export function buildHistorySeries(history: TelemetryHistory, metric: ChartMetric): ChartSeries {
  const points = history.buckets.flatMap((bucket) => {
    const summary = bucket[metric];
    if (summary === null) return [];
    const { min, avg: value, max } = summary;
    return { time: Date.parse(bucket.ts), value, min, max };
  });
  return {
    startTime: Date.parse(history.from),
    endTime: Date.parse(history.to),
    metric,
    points,
    maxIntervalMs: history.bucketSeconds * 1000,
    isAggregated: true,
  };
}

/** Splits the points at each gap. */
export function splitIntoSegments({ points, maxIntervalMs }: ChartSeries): ChartPoint[][] {
  const segments: ChartPoint[][] = [];
  let previousTime = -Infinity;
  for (const point of points) {
    if (point.time - previousTime > maxIntervalMs) segments.push([]);
    segments.at(-1)?.push(point);
    previousTime = point.time;
  }
  return segments;
}

/** Lists the spans without data, including those before the first point and after the last. */
export function listGaps({ points, startTime, endTime, maxIntervalMs }: ChartSeries): TimeSpan[] {
  const startTimes = [startTime, ...points.map(({ time }) => time)];
  return startTimes
    .map((time, index) => ({ startTime: time, endTime: startTimes[index + 1] ?? endTime }))
    .filter((span) => span.endTime - span.startTime > maxIntervalMs);
}

export function findNearestPoint(points: ChartPoint[], time: number): ChartPoint | undefined {
  if (points.length === 0) return undefined;
  return points.reduce((nearest, point) =>
    Math.abs(point.time - time) < Math.abs(nearest.time - time) ? point : nearest,
  );
}

/**
 * `points` must not be empty. Buckets weigh equally, so that the average is over time and does not
 * shift when a gateway changes its sample rate.
 */
export function summarizePoints(points: ChartPoint[]): SeriesSummary {
  const valueSum = points.reduce((sum, point) => sum + point.value, 0);
  return {
    min: Math.min(...points.map(({ min }) => min)),
    average: valueSum / points.length,
    max: Math.max(...points.map(({ max }) => max)),
  };
}

/** "7.4 bar" */
export function formatMetricValue(metric: ChartMetric, value: number): string {
  const { decimalCount, unit } = CHART_METRICS[metric];
  return `${formatNumber(value, decimalCount)} ${unit}`;
}
