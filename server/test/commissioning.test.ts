import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createAdminClient,
  createCustomer,
  createDevice,
  createSignedInClient,
  getDateFromToday,
} from './support/factories.ts';

const engineer = await createSignedInClient();
const commissioning = {
  customerId: (await createCustomer()).id,
  lat: -33.86,
  lng: 151.2,
  responsibleEngineerId: engineer.user.id,
  inspectionDueAt: getDateFromToday(365),
};

function commissionDevice(device, overrides = {}) {
  return engineer
    .put(`/devices/${device.id}/commissioning`)
    .send({ ...commissioning, ...overrides });
}

describe('PUT /devices/:id/commissioning', () => {
  it('stores the customer, position, engineer and inspection date', async () => {
    const response = await commissionDevice(await createDevice()).expect(200);

    expect(response.body).toMatchObject(commissioning);
  });

  it('ignores the fields that only an administrator may change', async () => {
    const device = await createDevice();

    const response = await commissionDevice(device, { serialNo: 'CHANGED' });

    expect(response.body.serialNo).toBe(device.serialNo);
  });

  it.each([
    ['customerId', randomUUID()],
    ['responsibleEngineerId', randomUUID()],
    ['lat', -90.5],
    ['inspectionDueAt', '2027-02-30'],
  ])('rejects an invalid %s', async (path, value) => {
    const response = await commissionDevice(await createDevice(), { [path]: value }).expect(422);

    expect(response.body.errors).toMatchObject([{ path }]);
  });

  it('answers 404 for an unknown device', async () => {
    expect((await commissionDevice({ id: randomUUID() })).status).toBe(404);
  });
});

describe('commissioning options', () => {
  it("gives engineers only a customer's id and name", async () => {
    const { id } = await createCustomer({ companyName: 'Acme Metal', contactPhone: '5550100200' });

    const response = await engineer.get('/commissioning/customers').query({ q: 'acme' });

    expect(response.body.items).toEqual([{ id, name: 'Acme Metal' }]);
  });

  it('does not let sales search all customers', async () => {
    const sales = await createSignedInClient({ roles: ['sales'] });

    expect((await sales.get('/commissioning/customers')).status).toBe(403);
  });

  it('lists active engineers only', async () => {
    const { user } = await createSignedInClient({ name: 'Ada Reyes' });
    const inactive = await createSignedInClient({ name: 'Ben Reyes' });
    await createSignedInClient({ name: 'Cy Reyes', roles: ['sales'] });
    const admin = await createAdminClient();
    await admin.patch(`/admin/users/${inactive.user.id}`).send({ isActive: false });

    const response = await engineer.get('/commissioning/engineers').query({ q: 'reyes' });

    expect(response.body.items).toEqual([{ id: user.id, name: 'Ada Reyes' }]);
  });
});
