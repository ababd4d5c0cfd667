import { expect, it } from 'vitest';
import { createAdminClient, createDevice } from './support/factories.ts';
import {
  buildSample,
  createGatewayClient,
  fleetGateway,
  sendSamples,
} from './support/telemetry.ts';

it('accepts only the serial numbers in its scope, in any letter case', async () => {
  const ownDevice = await createDevice();
  const otherDevice = await createDevice();
  const gateway = await createGatewayClient({ serialNos: [ownDevice.serialNo.toLowerCase()] });

  const result = await sendSamples(
    [buildSample(otherDevice, 0), buildSample(ownDevice, 0)],
    gateway,
  );

  expect(result).toEqual({
    acceptedCount: 1,
    duplicateCount: 0,
    rejectedSamples: [{ index: 0, reason: "serialNo: Outside the gateway's scope" }],
  });
});

it('covers a device that is registered after the gateway', async () => {
  const gateway = await createGatewayClient({ serialNos: ['LATER-1'] });
  const device = await createDevice({ serialNo: 'LATER-1' });

  expect((await sendSamples([buildSample(device, 0)], gateway)).acceptedCount).toBe(1);
});

it.each([{}, { serialNos: [] }, { isFleetWide: false }, { isFleetWide: true, serialNos: ['A'] }])(
  'refuses the scope %j',
  async (scope) => {
    const admin = await createAdminClient();

    const response = await admin.post('/admin/gateways').send({ name: 'Hall 1', ...scope });

    expect(response.body).toMatchObject({ status: 422, errors: [{ path: 'serialNos' }] });
  },
);

it('lists a gateway without its token', async () => {
  const admin = await createAdminClient();
  const gateway = await createGatewayClient({ name: 'Hall 2', serialNos: ['B-2', 'A-1', 'a-1'] });

  const response = await admin.get('/admin/gateways');

  expect(response.body.items).toContainEqual({
    id: gateway.id,
    name: 'Hall 2',
    isFleetWide: false,
    serialNos: ['A-1', 'B-2'],
    createdAt: expect.any(String),
    revokedAt: null,
  });
});

it('refuses a revoked token on its next request', async () => {
  const admin = await createAdminClient();
  const gateway = await createGatewayClient();
  await sendSamples([], gateway);

  await admin.delete(`/admin/gateways/${gateway.id}`).expect(204);

  expect((await gateway.post('/ingest/telemetry').send({ samples: [] })).status).toBe(401);
});

it('answers 404 when revoking an unknown gateway', async () => {
  const admin = await createAdminClient();

  expect((await admin.delete(`/admin/gateways/${crypto.randomUUID()}`)).status).toBe(404);
});

it('refuses a user token for ingest', async () => {
  const admin = await createAdminClient();

  expect((await admin.post('/ingest/telemetry').send({ samples: [] })).status).toBe(401);
});

it('refuses a gateway token for reading', async () => {
  expect((await fleetGateway.get('/devices')).status).toBe(401);
});
