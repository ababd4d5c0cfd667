import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { createDevice } from './support/factories.ts';
import { fetchAlerts, fetchTelemetry, fleetGateway, getTimestamp } from './support/telemetry.ts';

function buildMetric(device, offsetSeconds, fields) {
  return {
    name: 'modbus',
    tags: { host: 'gateway-1', serialNo: device.serialNo },
    timestamp: Date.parse(getTimestamp(offsetSeconds)) / 1000,
    fields,
  };
}

async function sendTelegrafBody(body) {
  return (await fleetGateway.post('/ingest/telegraf').send(body).expect(200)).body;
}

it('merges the metrics of one serial number and timestamp into one sample', async () => {
  const device = await createDevice();

  const result = await sendTelegrafBody({
    metrics: [buildMetric(device, 0, { tempC: 81.5 }), buildMetric(device, 0, { pressureBar: 7 })],
  });

  expect(result).toEqual({ acceptedCount: 1, duplicateCount: 0, rejectedSamples: [] });
  expect((await fetchTelemetry(device)).samples).toMatchObject([
    { ts: getTimestamp(0), tempC: 81.5, pressureBar: 7 },
  ]);
});

it('applies the alert rules to single metrics that share a timestamp across requests', async () => {
  const device = await createDevice();

  for (const offsetSeconds of [0, 60]) {
    await sendTelegrafBody(buildMetric(device, offsetSeconds, { tempC: 80 }));
    await sendTelegrafBody(buildMetric(device, offsetSeconds, { isAirFilterBlocked: true }));
  }

  expect(await fetchAlerts(device)).toMatchObject([{ type: 'filter_block' }]);
});

it('reads 1 and 0 as booleans', async () => {
  const device = await createDevice();

  await sendTelegrafBody({
    metrics: [1, 1, 0, 0].map((isAirFilterBlocked, index) =>
      buildMetric(device, index * 60, { isAirFilterBlocked }),
    ),
  });

  expect(await fetchAlerts(device)).toMatchObject([{ type: 'filter_block', status: 'cleared' }]);
});

it('reads a gzip body', async () => {
  const body = { metrics: [buildMetric(await createDevice(), 0, { tempC: 80 })] };

  const response = await fleetGateway
    .post('/ingest/telegraf')
    .type('text/plain')
    .set('Content-Encoding', 'gzip')
    .send(gzipSync(JSON.stringify(body)));

  expect(response.body.acceptedCount).toBe(1);
});

it.each([
  ['no serialNo tag', { tags: {} }, /^tags\.serialNo: /],
  ['a timestamp in milliseconds', { timestamp: Date.now() }, /json_timestamp_units/],
  ['a timestamp in nanoseconds', { timestamp: Date.now() * 1e6 }, /json_timestamp_units/],
  ['no known field', { fields: { usage_idle: 98 } }, /^fields: Expected at least one of/],
  ['a field of the wrong type', { fields: { tempC: 'hot' } }, /^tempC: /],
])('rejects only the metric with %s', async (_name, overrides, expectedReason) => {
  const device = await createDevice();

  const result = await sendTelegrafBody({
    metrics: [
      buildMetric(device, 0, { tempC: 80 }),
      buildMetric(device, 0, { currentA: 90 }),
      { ...buildMetric(device, 0, { pressureBar: 7 }), ...overrides },
    ],
  });

  expect(result).toMatchObject({
    acceptedCount: 1,
    rejectedSamples: [{ index: 2, reason: expect.stringMatching(expectedReason) }],
  });
});

it('refuses a body that is neither a batch nor a metric', async () => {
  const response = await fleetGateway.post('/ingest/telegraf').send({ samples: [] });

  expect(response.body).toMatchObject({ status: 422, errors: [{ path: 'metrics' }] });
});
