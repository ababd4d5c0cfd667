import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getTelemetryHistory } from '../src/modules/telemetry/history.ts';
import { telemetryJobs } from '../src/modules/telemetry/jobs.ts';
import { createDevice, createSalesAccount, createSignedInClient } from './support/factories.ts';
import { context, overrideConfig, setCurrentTime } from './support/server.ts';
import {
  buildSample,
  buildSeries,
  fetchTelemetry,
  getTimestamp,
  sendSamples,
} from './support/telemetry.ts';

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 86_400;
const RANGES = ['24h', '7d', '30d'];

async function createDeviceWithSamples(offsets) {
  const device = await createDevice();
  await sendSamples(offsets.map((offsetSeconds) => buildSample(device, offsetSeconds)));
  return device;
}

function getTimestamps(rows) {
  return rows.map((row) => row.ts);
}

/** Computes the expected buckets of `samples`, which must have distinct timestamps. */
function summarizeTemperatures(samples, bucketSeconds) {
  const getBucketTs = ({ ts }) =>
    new Date(Date.parse(ts) - (Date.parse(ts) % (bucketSeconds * 1000))).toISOString();
  return [...new Set(samples.map(getBucketTs))].sort().map((ts) => {
    const values = samples.filter((sample) => getBucketTs(sample) === ts).map(({ tempC }) => tempC);
    const average = values.reduce((sum, value) => sum + value) / values.length;
    return {
      ts,
      sampleCount: values.length,
      tempC: {
        min: Math.min(...values),
        avg: expect.closeTo(average, 4),
        max: Math.max(...values),
      },
    };
  });
}

describe('samples', () => {
  it('returns the samples after since and up to until, oldest first', async () => {
    const device = await createDeviceWithSamples([0, 5, 10, 15]);

    const { samples } = await fetchTelemetry(device, {
      since: getTimestamp(0),
      until: getTimestamp(10),
    });

    expect(getTimestamps(samples)).toEqual([5, 10].map(getTimestamp));
  });

  it('reads a since whose local date is a day after its UTC date', async () => {
    const device = await createDevice();
    const timestamps = ['2027-01-08T23:59:55.000Z', '2027-01-09T00:00:00.000Z'];
    setCurrentTime('2027-01-09T00:00:01Z');
    await sendSamples(timestamps.map((ts) => ({ serialNo: device.serialNo, ts, tempC: 80 })));

    const { samples } = await fetchTelemetry(device, { since: '2027-01-09T07:59:50+08:00' });

    expect(getTimestamps(samples)).toEqual(timestamps);
  });

  it('returns a sample from a gateway whose clock is ahead', async () => {
    setCurrentTime(getTimestamp(0));
    const device = await createDeviceWithSamples([240]);

    const { samples } = await fetchTelemetry(device, { since: getTimestamp(0) });

    expect(getTimestamps(samples)).toEqual([getTimestamp(240)]);
  });

  it('defaults to the 10 minutes up to lastSeenAt', async () => {
    const device = await createDeviceWithSamples([0, 5, 600]);

    const { samples } = await fetchTelemetry(device);

    expect(getTimestamps(samples)).toEqual([5, 600].map(getTimestamp));
  });

  it('returns the newest 5,000 samples of a larger window', async () => {
    const device = await createDeviceWithSamples([5]);
    await sendSamples(buildSeries(device, -5 * 4999, 0));

    const { samples } = await fetchTelemetry(device, { since: getTimestamp(-DAY_SECONDS) });

    expect(samples).toHaveLength(5000);
    expect(samples.at(-1).ts).toBe(getTimestamp(5));
  });

  it.each([
    [119, true],
    [120, false],
  ])('reports %i s after the last sample that online is %s', async (ageSeconds, online) => {
    const device = await createDeviceWithSamples([0]);
    setCurrentTime(getTimestamp(ageSeconds));

    expect(await fetchTelemetry(device)).toMatchObject({
      online,
      lastSeenAt: getTimestamp(0),
      serverTime: getTimestamp(ageSeconds),
    });
  });

  it('has no lastSeenAt for a device that has never connected', async () => {
    expect(await fetchTelemetry(await createDevice())).toMatchObject({
      samples: [],
      lastSeenAt: null,
      online: false,
    });
  });
});

describe.each(RANGES)('%s history', (range) => {
  it('averages each metric over the samples that have it', async () => {
    const device = await createDevice();
    await sendSamples([buildSample(device, 0, { tempC: 80, pressureBar: 7.1 })]);
    await sendSamples([buildSample(device, 5, { tempC: 90 })]);

    expect((await fetchTelemetry(device, { range })).buckets).toMatchObject([
      {
        ts: getTimestamp(0),
        sampleCount: 2,
        tempC: { min: 80, avg: 85, max: 90 },
        pressureBar: { min: 7.1, avg: 7.1, max: 7.1 },
        currentA: null,
      },
    ]);
  });

  it('adds a late sample to a bucket that newer samples follow', async () => {
    const device = await createDeviceWithSamples([0, 2 * HOUR_SECONDS]);

    await sendSamples([buildSample(device, 5, { tempC: 90 })]);

    expect((await fetchTelemetry(device, { range })).buckets).toMatchObject([
      { sampleCount: 2, tempC: { max: 90 } },
      { sampleCount: 1 },
    ]);
  });

  it('equals the samples, whatever their order, batches and repeats', async () => {
    const minuteArbitrary = fc.integer({ min: -240, max: 200 });
    const batchesArbitrary = fc.array(fc.array(minuteArbitrary, { maxLength: 6 }));

    const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
      const device = await createDevice();
      const buildSampleAt = (minute) =>
        buildSample(device, minute * 60, { tempC: 80 + (minute % 17) });
      for (const minutes of batches) await sendSamples(minutes.map(buildSampleAt));

      const { buckets, bucketSeconds } = await fetchTelemetry(device, { range });

      const samples = [...new Set(batches.flat())].map(buildSampleAt);
      expect(buckets).toMatchObject(summarizeTemperatures(samples, bucketSeconds));
    });
    await fc.assert(property, { numRuns: 50, seed: 1 });
  });

  it('keeps a single-sample spike as the maximum', async () => {
    const device = await createDevice();
    await sendSamples([
      ...buildSeries(device, 0, 3600),
      buildSample(device, 901, { tempC: 118.4 }),
    ]);

    const { buckets } = await fetchTelemetry(device, { range });

    expect(Math.max(...buckets.map((bucket) => bucket.tempC.max))).toBe(118.4);
  });

  it('has no buckets for hours without data', async () => {
    const device = await createDeviceWithSamples([-6 * HOUR_SECONDS, 0]);

    const { buckets } = await fetchTelemetry(device, { range });

    expect(getTimestamps(buckets)).toEqual([-6 * HOUR_SECONDS, 0].map(getTimestamp));
  });

  it('covers the window from its start with at most 400 buckets', async () => {
    const device = await createDevice();
    const samples = Array.from({ length: 9000 }, (_, index) => buildSample(device, -300 * index));
    await sendSamples(samples.slice(0, 5000));
    await sendSamples(samples.slice(5000));
    setCurrentTime(getTimestamp(1));

    const { from, to, buckets } = await fetchTelemetry(device, { range });

    expect([from, to]).toEqual([buckets[0].ts, getTimestamp(1)]);
    expect(buckets.length).toBeLessThanOrEqual(400);
  });
});

it('ends a history at endTime', async () => {
  const device = await createDeviceWithSamples([-32 * DAY_SECONDS, 0]);
  const endTime = getTimestamp(-3 * DAY_SECONDS);

  const { buckets } = await getTelemetryHistory(context.pool, device.id, '30d', endTime);

  expect(getTimestamps(buckets)).toEqual([getTimestamp(-32 * DAY_SECONDS)]);
});

describe('requests', () => {
  it.each([{}, { range: '7d' }])("limits %j to a sales user's own devices", async (query) => {
    const { sales, device } = await createSalesAccount();
    const otherDevice = await createDevice();

    expect((await sales.get(`/devices/${device.id}/telemetry`).query(query)).status).toBe(200);
    expect((await sales.get(`/devices/${otherDevice.id}/telemetry`).query(query)).status).toBe(404);
  });

  it.each([
    [{ range: '1y' }, 'range'],
    [{ since: 'yesterday' }, 'since'],
    [{ range: '7d', since: '2027-01-09T10:00:00Z' }, 'range'],
    [{ until: '2027-01-09T10:00:00Z' }, 'until'],
  ])('refuses the query %j', async (query, expectedPath) => {
    const client = await createSignedInClient();
    const device = await createDevice();

    const response = await client.get(`/devices/${device.id}/telemetry`).query(query).expect(422);

    expect(response.body.errors[0].path).toBe(expectedPath);
  });
});

describe('retention', () => {
  const OFFSETS = [-9 * DAY_SECONDS, -7 * DAY_SECONDS, 0];

  async function runRetentionJob(telemetryRetentionDays) {
    setCurrentTime(getTimestamp(0));
    overrideConfig({ telemetryRetentionDays });
    await telemetryJobs[0].run(context);
  }

  it.each([
    [undefined, OFFSETS],
    [7, OFFSETS.slice(1)],
  ])('with a period of %s days keeps the samples at %j', async (dayCount, expectedOffsets) => {
    const device = await createDeviceWithSamples(OFFSETS);

    await runRetentionJob(dayCount);

    const { samples } = await fetchTelemetry(device, { since: getTimestamp(-30 * DAY_SECONDS) });
    expect(getTimestamps(samples)).toEqual(expectedOffsets.map(getTimestamp));
  });

  it('keeps the history of deleted samples', async () => {
    const device = await createDeviceWithSamples(OFFSETS);

    await runRetentionJob(1);

    expect((await fetchTelemetry(device, { range: '30d' })).buckets).toHaveLength(3);
  });
});
