import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { alertJobs } from '../src/modules/alerts/jobs.ts';
import { createCustomer, createDevice, createSignedInClient } from './support/factories.ts';
import { context, setCurrentTime } from './support/server.ts';
import {
  buildSample,
  buildSeries,
  connectToSecondServer,
  createDeviceWithLimits,
  fetchAlerts,
  fetchDevice,
  fleetGateway,
  getTimestamp,
  sendSamples,
} from './support/telemetry.ts';

const LIMITS = { highTempC: 100, minPressureBar: 6.1, ratedCurrentA: 100, minFreqHz: 30 };
const HOT = { tempC: 110 };

describe('timers', () => {
  it.each([
    [120, 1],
    [121, 0],
  ])('with hot samples %i s apart raises %i alerts', async (gapSeconds, expectedCount) => {
    const device = await createDevice();

    await sendSamples([buildSample(device, 0, HOT), buildSample(device, gapSeconds, HOT)]);

    expect(await fetchAlerts(device)).toHaveLength(expectedCount);
  });

  it('restarts after a gap in its own input while other metrics continue', async () => {
    const device = await createDevice();

    await sendSamples([
      buildSample(device, 0, HOT),
      ...buildSeries(device, 5, 195, { pressureBar: 7 }),
      buildSample(device, 200, HOT),
    ]);

    expect(await fetchAlerts(device)).toEqual([]);
  });

  it('restarts at a normal sample', async () => {
    const device = await createDevice();

    await sendSamples([...buildSeries(device, 0, 20, HOT), buildSample(device, 7, { tempC: 80 })]);

    expect(await fetchAlerts(device)).toMatchObject([{ raisedAt: getTimestamp(20) }]);
  });

  it('ignores samples older than lastSeenAt', async () => {
    const device = await createDevice();
    await sendSamples([buildSample(device, 600)]);

    await sendSamples(buildSeries(device, 0, 60, { ...HOT, faultCode: 'E12' }));

    expect(await fetchAlerts(device)).toEqual([]);
  });
});

describe('faults', () => {
  function buildFaultSamples(device, faultCodes) {
    return faultCodes.map((faultCode, index) => buildSample(device, index * 5, { faultCode }));
  }

  it.each([
    [null, 'cleared'],
    [0, 'cleared'],
    ['0', 'cleared'],
    ['', 'cleared'],
    [undefined, 'open'],
  ])('leaves a fault followed by the code %j %s', async (faultCode, status) => {
    const device = await createDevice();

    await sendSamples(buildFaultSamples(device, ['E12', faultCode]));

    expect(await fetchAlerts(device)).toMatchObject([{ faultCode: 'E12', status }]);
  });

  it('replaces the alert when another code is reported', async () => {
    const device = await createDevice();

    await sendSamples(buildFaultSamples(device, ['E12', 'E12', 7]));

    expect(await fetchAlerts(device)).toMatchObject([
      { faultCode: 'E12', status: 'cleared' },
      { faultCode: '7', status: 'open' },
    ]);
  });

  it('raises nothing again when a gateway with a fast clock resends a batch', async () => {
    const device = await createDevice();
    const samples = buildFaultSamples(device, ['E12', null]);
    setCurrentTime(getTimestamp(-180));

    await sendSamples(samples);
    await sendSamples(samples);

    expect(await fetchAlerts(device)).toHaveLength(1);
  });
});

describe('run hours', () => {
  async function createDeviceDueAt(nextServiceRunHours) {
    const device = await createDevice();
    await context.database
      .updateTable('devices')
      .set({ nextServiceRunHours })
      .where('id', '=', device.id)
      .execute();
    return device;
  }

  it('raises a maintenance alert 200 h before the next service', async () => {
    const device = await createDeviceDueAt(4000);

    await sendSamples([buildSample(device, 0, { runHours: 3799.9 })]);
    await sendSamples([buildSample(device, 5, { runHours: 3800 })]);

    expect(await fetchAlerts(device)).toMatchObject([
      { type: 'maintenance', status: 'open', measuredValue: 3800, limitValue: 4000 },
    ]);
  });

  it('keeps the alert when the gateway stops reporting run hours', async () => {
    const device = await createDeviceDueAt(4000);
    await sendSamples([buildSample(device, 0, { runHours: 3900 })]);

    await sendSamples([buildSample(device, 600, { tempC: 80 })]);
    await alertJobs[0].run(context);

    expect(await fetchAlerts(device)).toMatchObject([{ status: 'open' }]);
  });

  it('clears the alert when a wrong reading is corrected', async () => {
    const device = await createDeviceDueAt(4000);

    await sendSamples([buildSample(device, 0, { runHours: 65_535 })]);
    await sendSamples([buildSample(device, 5, { runHours: 2100 })]);

    expect(await fetchAlerts(device)).toMatchObject([{ status: 'cleared' }]);
  });
});

describe('one alert per episode', () => {
  it('holds for a value that hovers around its limit and is acknowledged midway', async () => {
    const engineer = await createSignedInClient();
    const device = await createDeviceWithLimits(LIMITS);
    const samples = Array.from({ length: 200 }, (_, index) =>
      buildSample(device, index * 5, { tempC: index % 20 < 4 ? 101 : 98 }),
    );

    await sendSamples(samples.slice(0, 100));
    const [alert] = await fetchAlerts(device);
    await engineer.post(`/alerts/${alert.id}/acknowledge`).send({ note: 'On my way' }).expect(200);
    await sendSamples(samples.slice(100));

    expect(await fetchAlerts(device)).toMatchObject([{ id: alert.id, status: 'acknowledged' }]);
  });

  it('holds when two servers receive the same batch at once', async () => {
    const gateways = [fleetGateway, await connectToSecondServer()];
    const device = await createDevice();
    const samples = [...buildSeries(device, 0, 20, HOT), ...buildSeries(device, 25, 100)];

    await Promise.all([...gateways, ...gateways].map((gateway) => sendSamples(samples, gateway)));

    expect(await fetchAlerts(device)).toMatchObject([{ status: 'cleared' }]);
  });

  it("notifies once a user who is both the engineer and the customer's owner", async () => {
    const client = await createSignedInClient({ roles: ['engineer', 'sales'] });
    const customer = await createCustomer({ ownerUserId: client.user.id });
    const device = await createDevice({
      customerId: customer.id,
      responsibleEngineerId: client.user.id,
    });

    await sendSamples(buildSeries(device, 0, 60, HOT));

    expect((await client.get('/home')).body.unreadNotificationCount).toBe(1);
  });
});

describe('batch boundaries', () => {
  const stepArbitrary = fc.record({
    gapSeconds: fc.constantFrom(0, 5, 30, 60, 100, 120, 121),
    endsBatch: fc.boolean(),
    metrics: fc.record({
      tempC: fc.constantFrom(undefined, 90, 98, 104),
      pressureBar: fc.constantFrom(undefined, 5, 5.5, 5.9, 7),
      currentA: fc.constantFrom(undefined, 0, 90, 112, 125, 130),
      freqHz: fc.constantFrom(undefined, 20, 25, 45),
      inverterTempC: fc.constantFrom(undefined, 60, 85),
      isAirFilterBlocked: fc.constantFrom(undefined, true, false),
      faultCode: fc.constantFrom(undefined, null, 'E12', 'E07'),
    }),
  });

  async function sendSteps(steps, gateways) {
    const device = await createDeviceWithLimits(LIMITS);
    const batches = [[]];
    let offsetSeconds = 0;
    for (const { gapSeconds, endsBatch, metrics } of steps) {
      offsetSeconds += gapSeconds;
      batches.at(-1).push(buildSample(device, offsetSeconds, metrics));
      if (endsBatch) batches.push([]);
    }
    for (const [index, batch] of batches.entries()) {
      await sendSamples(batch, gateways[index % gateways.length]);
    }

    const alerts = (await fetchAlerts(device)).map((alert) =>
      [alert.raisedAt, alert.type, alert.faultCode, alert.measuredValue, alert.clearedAt].join(),
    );
    return { alerts: alerts.sort(), readings: (await fetchDevice(device)).readings };
  }

  it('change neither alerts nor readings, whichever server receives a batch', async () => {
    const gateways = [fleetGateway, await connectToSecondServer()];
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const unsplitSteps = steps.map((step) => ({ ...step, endsBatch: false }));

        expect(await sendSteps(steps, gateways)).toEqual(await sendSteps(unsplitSteps, gateways));
      }),
      { numRuns: 40, seed: 1 },
    );
  });
});
