import { METRICS } from '../telemetry/metrics.ts';
import type { Sample } from './schemas.ts';

export const NO_FAULT = '';

/** A sample in its stored form. A null field was not reported. */
export type Measurement = {
  /** Epoch milliseconds. */
  time: number;
  pressureBar: number | null;
  tempC: number | null;
  currentA: number | null;
  freqHz: number | null;
  runHours: number | null;
  inverterTempC: number | null;
  isAirFilterBlocked: boolean | null;
  faultCode: string | null;
};

export const MEASUREMENT_FIELDS = [
  ...METRICS,
  { key: 'isAirFilterBlocked', column: 'is_air_filter_blocked', sqlType: 'boolean' },
  { key: 'faultCode', column: 'fault_code', sqlType: 'text' },
] as const;

function normalizeFaultCode(faultCode: Sample['faultCode']): string | null {
  if (faultCode === undefined) return null;
  return !faultCode || faultCode === '0' ? NO_FAULT : String(faultCode);
}

export function buildMeasurement(sample: Sample): Measurement {
  const isAirFilterBlocked = sample.isAirFilterBlocked ?? null;
  return {
    time: Date.parse(sample.ts),
    pressureBar: sample.pressureBar ?? null,
    tempC: sample.tempC ?? null,
    currentA: sample.currentA ?? null,
    freqHz: sample.freqHz ?? null,
    runHours: sample.runHours ?? null,
    inverterTempC: sample.inverterTempC ?? null,
    isAirFilterBlocked: isAirFilterBlocked === null ? null : Boolean(isAirFilterBlocked),
    faultCode: normalizeFaultCode(sample.faultCode),
  };
}

/** Returns the fields of `measurement` that `stored` lacks, or null if there are none. */
export function subtractMeasurement(
  measurement: Measurement,
  stored: Measurement,
): Measurement | null {
  const difference = { ...measurement };
  for (const { key } of MEASUREMENT_FIELDS) {
    if (stored[key] !== null) difference[key] = null;
  }
  return MEASUREMENT_FIELDS.some(({ key }) => difference[key] !== null) ? difference : null;
}

/** Returns `first` with its null fields filled from `second`. */
export function mergeMeasurements(first: Measurement, second: Measurement): Measurement {
  const fields = MEASUREMENT_FIELDS.map(({ key }) => [key, first[key] ?? second[key]] as const);
  return { ...first, ...Object.fromEntries(fields) };
}
