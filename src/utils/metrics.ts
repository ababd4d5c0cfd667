import type { Readings } from '../types/api';
import { formatNumber } from './numbers';

export type Metric = keyof Readings;

export const METRICS: Record<Metric, { label: string; unit: string; decimalCount: number }> = {
  pressureBar: { label: 'Pressure', unit: 'bar', decimalCount: 1 },
  tempC: { label: 'Discharge temperature', unit: '°C', decimalCount: 0 },
  currentA: { label: 'Current', unit: 'A', decimalCount: 1 },
  freqHz: { label: 'Frequency', unit: 'Hz', decimalCount: 1 },
  runHours: { label: 'Run hours', unit: 'h', decimalCount: 0 },
};

/** Formats a reading without its unit. A metric that the device does not report is a dash. */
export function formatReading(metric: Metric, value: number | null | undefined): string {
  return typeof value === 'number' ? formatNumber(value, METRICS[metric].decimalCount) : '–';
}
