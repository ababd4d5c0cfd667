const NO_READINGS = {
  pressureBar: null,
  tempC: null,
  currentA: null,
  freqHz: null,
  runHours: null,
  inverterTempC: null,
};
const HOUR_MS = 3_600_000;

export function getPastTimestamp(ageSeconds) {
  return new Date(Date.now() - ageSeconds * 1000).toISOString();
}

export function buildSample(ageSeconds, readings) {
  return { ts: getPastTimestamp(ageSeconds), ...NO_READINGS, ...readings };
}

/** One hourly bucket per element of `buckets`. A null element is an hour without data. */
export function buildHistory(buckets) {
  const startTime = Date.now() - buckets.length * HOUR_MS;
  const getTimestamp = (index) => new Date(startTime + index * HOUR_MS).toISOString();
  return {
    from: getTimestamp(0),
    to: getTimestamp(buckets.length),
    bucketSeconds: HOUR_MS / 1000,
    buckets: buckets.flatMap((bucket, index) =>
      bucket ? { ts: getTimestamp(index), sampleCount: 1, ...NO_READINGS, ...bucket } : [],
    ),
  };
}

export function buildModel(overrides = {}) {
  return {
    model: 'PM-75',
    ratedPowerKw: 75,
    ratedPressureBar: 8,
    ratedFlowM3PerMin: 12.5,
    ratedCurrentA: 140,
    minPressureBar: 6,
    minFreqHz: 20,
    highTempC: 100,
    ...overrides,
  };
}

export function buildInverterParam(overrides = {}) {
  return {
    code: 'U0-00',
    name: 'Output frequency',
    value: '48.5',
    unit: 'Hz',
    updatedAt: getPastTimestamp(0),
    ...overrides,
  };
}
