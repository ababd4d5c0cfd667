import { describe, expect, it } from 'vitest';
import {
  buildSeries,
  createDeviceWithLimits,
  fetchAlerts,
  getTimestamp,
  sendSamples,
} from './support/telemetry.ts';

const LIMITS = { highTempC: 100, minPressureBar: 6.1, ratedCurrentA: 100, minFreqHz: 30 };

// Each value is the last one on its side of the threshold.
const RULE_CASES = [
  {
    type: 'high_temp',
    input: 'tempC',
    raise: { value: 100, missValue: 99.9, seconds: 10 },
    clear: { value: 95, missValue: 95.1, seconds: 60 },
  },
  {
    type: 'low_air',
    input: 'pressureBar',
    raise: { value: 6.09, missValue: 6.1, seconds: 300 },
    clear: { value: 6.4, missValue: 6.39, seconds: 60 },
  },
  {
    type: 'overcurrent',
    input: 'currentA',
    raise: { value: 120, missValue: 119.9, seconds: 10 },
    clear: { value: 105, missValue: 105.1, seconds: 60 },
  },
  {
    type: 'overload',
    input: 'currentA',
    raise: { value: 110, missValue: 109.9, seconds: 300 },
    clear: { value: 100, missValue: 100.1, seconds: 300 },
  },
  {
    type: 'low_freq',
    input: 'freqHz',
    raise: { value: 26.9, missValue: 27, seconds: 60 },
    clear: { value: 30, missValue: 29.9, seconds: 60 },
  },
  {
    type: 'inverter_overheat',
    input: 'inverterTempC',
    raise: { value: 80, missValue: 79.9, seconds: 30 },
    clear: { value: 75, missValue: 75.1, seconds: 60 },
  },
  {
    type: 'filter_block',
    input: 'isAirFilterBlocked',
    raise: { value: true, missValue: false, seconds: 60 },
    clear: { value: false, missValue: true, seconds: 60 },
  },
];

describe.each(RULE_CASES)('$type', ({ type, input, raise, clear }) => {
  /** Reports each value for 1,000 s on a running device, one request per value. */
  async function reportValues(values) {
    const device = await createDeviceWithLimits(LIMITS);
    for (const [index, value] of values.entries()) {
      const metrics = { currentA: 50, [input]: value };
      await sendSamples(buildSeries(device, index * 1000, index * 1000 + 995, metrics));
    }
    return fetchAlerts(device, type);
  }

  it('is raised and cleared by the samples that complete the durations', async () => {
    expect(await reportValues([raise.value, clear.value])).toMatchObject([
      { raisedAt: getTimestamp(raise.seconds), clearedAt: getTimestamp(1000 + clear.seconds) },
    ]);
  });

  it('is not raised just short of the threshold', async () => {
    expect(await reportValues([raise.missValue])).toEqual([]);
  });

  it('is not cleared just short of the threshold', async () => {
    expect(await reportValues([raise.value, clear.missValue])).toMatchObject([{ status: 'open' }]);
  });

  it('is not cleared by samples without its input', async () => {
    expect(await reportValues([raise.value, undefined])).toMatchObject([{ status: 'open' }]);
  });
});

describe('conditions', () => {
  it('stores the measured value and the threshold', async () => {
    const device = await createDeviceWithLimits(LIMITS);

    await sendSamples(buildSeries(device, 0, 10, { currentA: 131.7 }));

    expect(await fetchAlerts(device)).toMatchObject([{ measuredValue: 131.7, limitValue: 120 }]);
  });

  it.each([
    ['stopped', 0.9],
    ['unknown', undefined],
  ])(
    'raises nothing for zero pressure and frequency while the motor is %s',
    async (_, currentA) => {
      const device = await createDeviceWithLimits(LIMITS);

      await sendSamples(buildSeries(device, 0, 600, { currentA, pressureBar: 0, freqHz: 0 }));

      expect(await fetchAlerts(device)).toEqual([]);
    },
  );

  it('clears low_freq but not low_air when the motor stops', async () => {
    const device = await createDeviceWithLimits(LIMITS);
    await sendSamples(buildSeries(device, 0, 300, { currentA: 50, pressureBar: 4, freqHz: 10 }));

    await sendSamples(buildSeries(device, 305, 365, { currentA: 0, pressureBar: 0 }));

    expect(await fetchAlerts(device)).toMatchObject([
      { type: 'low_freq', status: 'cleared' },
      { type: 'low_air', status: 'open' },
    ]);
  });

  it('combines current and pressure from separate samples', async () => {
    const device = await createDeviceWithLimits(LIMITS);

    await sendSamples([
      ...buildSeries(device, 0, 300, { currentA: 50 }),
      ...buildSeries(device, 1, 301, { pressureBar: 4 }),
    ]);

    expect(await fetchAlerts(device)).toMatchObject([
      { type: 'low_air', raisedAt: getTimestamp(301) },
    ]);
  });

  it('runs no rule whose limit is not set', async () => {
    const device = await createDeviceWithLimits({ highTempC: null });

    await sendSamples(
      buildSeries(device, 0, 600, { tempC: 200, currentA: 900, pressureBar: 0, freqHz: 0 }),
    );

    expect(await fetchAlerts(device)).toEqual([]);
  });
});
