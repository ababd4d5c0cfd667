import { describe, expect, it } from 'vitest';
import { createDevice } from './support/factories.ts';
import { context, overrideConfig, setCurrentTime } from './support/server.ts';
import {
  buildSample,
  buildSeries,
  connectToSecondServer,
  createGatewayClient,
  fetchAlerts,
  fetchDevice,
  fetchTelemetry,
  fleetGateway,
  getTimestamp,
  sendSamples,
} from './support/telemetry.ts';

const DAY_SECONDS = 86_400;

async function countRollupSamples(device, range) {
  const { buckets } = await fetchTelemetry(device, { range });
  return buckets.reduce((total, bucket) => total + bucket.sampleCount, 0);
}

describe('validation', () => {
  it('stores unusual but real readings unchanged', async () => {
    const device = await createDevice();
    const metrics = {
      pressureBar: -0.03,
      tempC: -25.5,
      currentA: 0,
      freqHz: 600,
      runHours: 123_456.789,
      inverterTempC: 41.2,
    };

    await sendSamples([buildSample(device, 0.123, metrics)]);

    const { samples } = await fetchTelemetry(device);
    expect(samples).toEqual([{ ts: getTimestamp(0.123), ...metrics }]);
  });

  it.each([
    ['a metric as text', { tempC: '80' }, /^tempC: /],
    ['a number beyond the real type', { pressureBar: 1e300 }, /^pressureBar: /],
    ['an impossible date', { ts: '2027-02-30T10:00:00Z' }, /^ts: /],
    ['a timestamp without an offset', { ts: '2027-01-09T10:00:00' }, /^ts: /],
    ['a NUL character', { faultCode: 'E\u000012' }, /^faultCode: /],
    ['an unknown serial number', { serialNo: 'UNKNOWN' }, /No device is registered/],
    ['a timestamp over 5 minutes ahead', { ts: getTimestamp(301) }, /5 minutes ahead/],
    ['a timestamp over 35 days old', { ts: getTimestamp(-35 * DAY_SECONDS - 1) }, /35 days/],
  ])('rejects only the sample with %s', async (_name, fields, expectedReason) => {
    const device = await createDevice();
    setCurrentTime(getTimestamp(0));

    const result = await sendSamples([
      buildSample(device, -10),
      buildSample(device, -5, fields),
      buildSample(device, 0),
    ]);

    expect(result).toEqual({
      acceptedCount: 2,
      duplicateCount: 0,
      rejectedSamples: [{ index: 1, reason: expect.stringMatching(expectedReason) }],
    });
  });

  it('rejects entries that are not objects', async () => {
    const { rejectedSamples } = await sendSamples([null, 7, []]);

    expect(rejectedSamples.map(({ index }) => index)).toEqual([0, 1, 2]);
  });

  it('rejects a sample that is older than the retention period', async () => {
    overrideConfig({ telemetryRetentionDays: 7 });

    const result = await sendSamples([buildSample(await createDevice(), -8 * DAY_SECONDS)]);

    expect(result.rejectedSamples).toEqual([{ index: 0, reason: 'ts: Older than 7 days' }]);
  });

  it('stores a value that underflows the real type as 0', async () => {
    const device = await createDevice();

    await sendSamples([buildSample(device, 0, { currentA: 1e-300 })]);

    expect((await fetchDevice(device)).readings.currentA).toBe(0);
  });

  it.each([
    [5000, 200],
    [5001, 422],
  ])('answers a batch of %i samples with %i', async (sampleCount, expectedStatus) => {
    const samples = buildSeries(await createDevice(), -5 * (sampleCount - 1), 0);

    const response = await fleetGateway.post('/ingest/telemetry').send({ samples });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('duplicates', () => {
  it('stores a new and a late sample once each, and shows the newer one', async () => {
    const device = await createDevice();
    const newSample = buildSample(device, 3610, { tempC: 80 });
    const lateSample = buildSample(device, 0, { tempC: 115 });

    for (const sample of [newSample, newSample, lateSample, lateSample]) {
      await sendSamples([sample]);
    }

    expect((await fetchTelemetry(device, { since: getTimestamp(-1) })).samples).toHaveLength(2);
    expect((await fetchDevice(device)).readings.tempC).toBe(80);
    expect(await fetchAlerts(device)).toEqual([]);
  });

  it('keeps the first value of a timestamp that a batch repeats', async () => {
    const device = await createDevice();

    const result = await sendSamples([
      buildSample(device, 0, { tempC: 80 }),
      buildSample(device, 0, { tempC: 90, serialNo: device.serialNo.toLowerCase() }),
    ]);

    expect(result).toMatchObject({ acceptedCount: 1, duplicateCount: 1 });
    expect((await fetchTelemetry(device)).samples).toMatchObject([{ tempC: 80 }]);
  });

  it('leaves the rollups unchanged when a batch is resent', async () => {
    const device = await createDevice();
    const samples = buildSeries(device, 0, 45);
    await sendSamples(samples);

    const result = await sendSamples(samples);

    expect(result).toMatchObject({ acceptedCount: 0, duplicateCount: 10 });
    expect(await countRollupSamples(device, '24h')).toBe(10);
  });

  it('adds only the missing metrics to a stored sample', async () => {
    const device = await createDevice();
    await sendSamples([buildSample(device, 0, { tempC: 80 })]);

    await sendSamples([buildSample(device, 0, { tempC: 90, pressureBar: 7 })]);

    expect((await fetchTelemetry(device)).samples).toMatchObject([{ tempC: 80, pressureBar: 7 }]);
    expect((await fetchTelemetry(device, { range: '24h' })).buckets).toMatchObject([
      { sampleCount: 1, tempC: { max: 80 }, pressureBar: { avg: 7 } },
    ]);
  });
});

describe('live readings', () => {
  it('combines metrics that arrive in separate samples', async () => {
    const device = await createDevice();

    await sendSamples([buildSample(device, 0, { tempC: 80 })]);
    await sendSamples([buildSample(device, 1, { pressureBar: 7.2 })]);

    expect((await fetchDevice(device)).readings).toEqual({
      tempC: 80,
      pressureBar: 7.2,
      currentA: null,
      freqHz: null,
      runHours: null,
    });
  });

  it.each([
    [120, 80],
    [121, null],
  ])('shows a metric last reported %i s before the newest sample as %s', async (age, expected) => {
    const device = await createDevice();

    await sendSamples([buildSample(device, 0, { tempC: 80 })]);
    await sendSamples([buildSample(device, 60, { pressureBar: 7 })]);
    await sendSamples([buildSample(device, age, { pressureBar: 7 })]);

    expect((await fetchDevice(device)).readings.tempC).toBe(expected);
  });

  it('shows the newest sample of an unsorted batch', async () => {
    const device = await createDevice();

    await sendSamples([buildSample(device, 5, { tempC: 82 }), buildSample(device, 0)]);

    expect((await fetchDevice(device)).readings.tempC).toBe(82);
  });

  it('caps lastSeenAt at the arrival time', async () => {
    const device = await createDevice();
    setCurrentTime(getTimestamp(0));

    await sendSamples([buildSample(device, 240)]);

    expect((await fetchDevice(device)).lastSeenAt).toBe(getTimestamp(0));
  });

  it('follows a gateway whose fast clock is set back', async () => {
    const device = await createDevice();
    setCurrentTime(getTimestamp(0));
    await sendSamples([buildSample(device, 240, { tempC: 80 })]);
    setCurrentTime(getTimestamp(5));

    await sendSamples([buildSample(device, 5, { tempC: 85 })]);

    expect((await fetchDevice(device)).readings.tempC).toBe(85);
  });
});

describe('concurrency', () => {
  it('stores overlapping batches from two servers exactly once', async () => {
    const gateways = [fleetGateway, await connectToSecondServer()];
    const devices = await Promise.all(Array.from({ length: 10 }, () => createDevice()));
    const batches = Array.from({ length: 12 }, (_, index) =>
      devices.flatMap((device) => buildSeries(device, index * 50, index * 50 + 95)),
    );

    const results = await Promise.all(
      batches.map((batch, index) =>
        sendSamples(index % 2 === 0 ? batch : batch.toReversed(), gateways[index % 2]),
      ),
    );

    expect(results.reduce((total, result) => total + result.acceptedCount, 0)).toBe(1300);
    for (const device of devices) expect(await countRollupSamples(device, '30d')).toBe(130);
  });

  it('creates the partitions that two servers need at the same time', async () => {
    const gateways = [fleetGateway, await connectToSecondServer()];
    const devices = [await createDevice(), await createDevice()];
    const offsets = Array.from({ length: 20 }, (_, index) => -(index + 10) * DAY_SECONDS);
    const batches = devices.map((device) => offsets.map((offset) => buildSample(device, offset)));

    const results = await Promise.all(
      batches.map((batch, index) => sendSamples(batch, gateways[index])),
    );

    expect(results).toMatchObject([{ acceptedCount: 20 }, { acceptedCount: 20 }]);
  });

  it('applies its own scope to each of many simultaneous requests', async () => {
    const device = await createDevice();
    const gateways = [fleetGateway, await createGatewayClient({ serialNos: ['OTHER'] })];
    const samples = buildSeries(device, 0, 195);

    const results = await Promise.all(
      samples.map((sample, index) => sendSamples([sample], gateways[index % 2])),
    );

    const expectedCounts = samples.map((_, index) => (index % 2 === 0 ? 1 : 0));
    expect(results.map((result) => result.acceptedCount)).toEqual(expectedCounts);
  });

  it('answers 503 with Retry-After when over 50,000 samples wait for the database', async () => {
    const samples = buildSeries(await createDevice(), -5 * 4999, 0);
    const lockHolder = await context.pool.connect();
    await lockHolder.query('BEGIN; LOCK TABLE device_state');

    const requests = Array.from({ length: 11 }, () =>
      fleetGateway.post('/ingest/telemetry').send({ samples }),
    );
    const firstResponse = await Promise.race(requests);
    await lockHolder.query('ROLLBACK');
    lockHolder.release();
    await Promise.all(requests);

    expect(firstResponse.status).toBe(503);
    expect(firstResponse.headers['retry-after']).toBe('2');
  });
});
