import { expect, it } from 'vitest';
import {
  createAdminClient,
  createCustomer,
  createDevice,
  createSignedInClient,
} from './support/factories.ts';
import { createReport } from './support/reports.ts';
import { createDeviceWithLimits, sendSamples } from './support/telemetry.ts';

const READINGS = { pressureBar: 7.43, tempC: 82, currentA: 118, freqHz: 48.5, runHours: 9000.4 };

const engineer = await createSignedInClient();

function sendReadings(device, ageSeconds, readings = READINGS) {
  const ts = new Date(Date.now() - ageSeconds * 1000).toISOString();
  return sendSamples([{ serialNo: device.serialNo, ts, ...readings }]);
}

async function fetchPrefill(device) {
  return (await engineer.get(`/devices/${device.id}/report-prefill`).expect(200)).body;
}

it('takes the contact phone and the ratings on a first visit', async () => {
  const customer = await createCustomer({ contactPhone: '+1 555 0100 200' });
  const device = await createDeviceWithLimits({ ratedPowerKw: 55 }, { customerId: customer.id });

  expect((await fetchPrefill(device)).values).toEqual([
    { key: 'siteContactPhone', value: '+1 555 0100 200', source: 'customer' },
    { key: 'ratedPowerKw', value: 55, source: 'model' },
  ]);
});

it('prefills 21 items on a repeat visit', async () => {
  const device = await createDevice();
  await createReport(engineer, device);
  await sendReadings(device, 5);

  expect((await fetchPrefill(device)).values).toHaveLength(21);
});

it("starts from the previous visit's final pressure setting", async () => {
  const device = await createDevice();
  await createReport(engineer, device, { answers: { pressureSetpointAfterBar: 6.8 } });

  expect((await fetchPrefill(device)).values).toContainEqual({
    key: 'pressureSetpointBeforeBar',
    value: 6.8,
    source: 'previous',
  });
});

it('derives the next service from the live run hours', async () => {
  const device = await createDevice();
  await sendReadings(device, 5);

  expect((await fetchPrefill(device)).values).toContainEqual({
    key: 'nextServiceRunHours',
    value: 11_000,
    source: 'derived',
  });
});

it('ignores telemetry older than 2 minutes', async () => {
  const device = await createDevice();
  await sendReadings(device, 121);

  expect(await fetchPrefill(device)).toMatchObject({ values: [], telemetryAt: null });
});

it('skips a reading that the item does not accept', async () => {
  const device = await createDevice();
  await sendReadings(device, 5, { tempC: -4 });

  expect((await fetchPrefill(device)).values).toEqual([]);
});

it("takes nothing from the reports of a resold device's previous customer", async () => {
  const device = await createDevice({ customerId: (await createCustomer()).id });
  await createReport(engineer, device);
  const admin = await createAdminClient();
  const buyer = await createCustomer();
  await admin.patch(`/admin/devices/${device.id}`).send({ customerId: buyer.id }).expect(200);

  expect(await fetchPrefill(device)).toEqual({
    companyName: buyer.companyName,
    values: [],
    telemetryAt: null,
  });
});
