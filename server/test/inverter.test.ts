import { expect, it } from 'vitest';
import { createDevice, createSignedInClient } from './support/factories.ts';
import { createGatewayClient, fleetGateway } from './support/telemetry.ts';

const FREQUENCY = { code: 'U0-00', name: 'Output frequency', value: '48.20', unit: 'Hz' };
const VOLTAGE = { code: 'U0-02', name: 'DC bus voltage', value: '541', unit: 'V' };

function sendParams(device, params, gateway = fleetGateway) {
  return gateway.post('/ingest/inverter-params').send({ serialNo: device.serialNo, params });
}

async function listParams(device, roles = ['engineer']) {
  const client = await createSignedInClient({ roles });
  return (await client.get(`/devices/${device.id}/inverter-params`)).body;
}

it('lists the parameters by code with the time of their update', async () => {
  const device = await createDevice({ isNewSeries: true });

  await sendParams(device, [VOLTAGE, FREQUENCY]).expect(204);

  expect((await listParams(device)).items).toEqual([
    { ...FREQUENCY, updatedAt: expect.any(String) },
    { ...VOLTAGE, updatedAt: expect.any(String) },
  ]);
});

it('updates the codes that are sent and keeps the others', async () => {
  const device = await createDevice({ isNewSeries: true });
  await sendParams(device, [FREQUENCY, VOLTAGE]);

  await sendParams(device, [{ ...FREQUENCY, value: '50.00' }]);

  expect((await listParams(device)).items).toMatchObject([{ value: '50.00' }, VOLTAGE]);
});

it('stores a numeric value without a unit as text', async () => {
  const device = await createDevice({ isNewSeries: true });

  await sendParams(device, [{ code: 'P0-01', name: 'Control mode', value: 2 }]);

  expect((await listParams(device)).items).toMatchObject([{ value: '2', unit: '' }]);
});

it('refuses a request that repeats a code', async () => {
  const device = await createDevice({ isNewSeries: true });

  expect((await sendParams(device, [FREQUENCY, FREQUENCY])).status).toBe(422);
});

it('refuses parameters of a device that is not of the new series', async () => {
  const response = await sendParams(await createDevice(), [FREQUENCY]);

  expect(response.body).toMatchObject({ status: 422, code: 'not_new_series' });
});

it('has no list for a device that is not of the new series', async () => {
  expect(await listParams(await createDevice())).toMatchObject({
    status: 404,
    code: 'not_new_series',
  });
});

it("refuses a device outside the gateway's scope", async () => {
  const device = await createDevice({ isNewSeries: true });
  const gateway = await createGatewayClient({ serialNos: ['OTHER'] });

  const response = await sendParams(device, [FREQUENCY], gateway);

  expect(response.body).toMatchObject({ status: 404, code: 'device_out_of_scope' });
});

it("hides another customer's parameters from a sales user", async () => {
  const device = await createDevice({ isNewSeries: true });

  expect(await listParams(device, ['sales'])).toMatchObject({ status: 404, code: 'not_found' });
});
