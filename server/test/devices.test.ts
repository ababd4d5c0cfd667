import { describe, expect, it } from 'vitest';
import {
  buildDevice,
  createAdminClient,
  createCustomer,
  createDevice,
  createSalesAccount,
  createSignedInClient,
  getDateFromToday,
  getItemIds,
} from './support/factories.ts';
import { overrideConfig, setCurrentTime } from './support/server.ts';

const admin = await createAdminClient();
const engineer = await createSignedInClient({ roles: ['engineer'] });

describe('maintenance status', () => {
  it.each([
    ['2027-01-04', 'valid'],
    ['2027-01-05', 'due_soon'],
    ['2027-01-19', 'due_soon'],
    ['2027-01-20', 'overdue'],
  ])('on %s is %s for a device due 2027-01-19', async (today, expectedStatus) => {
    setCurrentTime(`${today}T12:00:00Z`);

    const device = await createDevice({ lastMaintenanceAt: '2026-07-23' });

    expect(device).toMatchObject({ nextMaintenanceAt: '2027-01-19', dueStatus: expectedStatus });
  });

  it('is unknown without a maintenance date', async () => {
    expect(await createDevice()).toMatchObject({ nextMaintenanceAt: null, dueStatus: 'unknown' });
  });

  it.each(['Pacific/Honolulu', 'America/New_York', 'Asia/Shanghai'])(
    'has the same due date in %s',
    async (timeZone) => {
      overrideConfig({ timeZone });

      const device = await createDevice({ lastMaintenanceAt: '2026-03-01' });

      expect(device.nextMaintenanceAt).toBe('2026-08-28');
    },
  );

  it('changes at midnight in TIME_ZONE', async () => {
    overrideConfig({ timeZone: 'Asia/Shanghai' });
    setCurrentTime('2027-01-19T16:00:00Z');

    expect((await createDevice({ lastMaintenanceAt: '2026-07-23' })).dueStatus).toBe('overdue');
  });
});

describe('search', async () => {
  const customer = await createCustomer({ companyName: `苏州 Kühler "100%" O'Neil` });
  const device = await createDevice({ serialNo: 'AC-2024_001', customerId: customer.id });
  await createDevice({ serialNo: 'AC-2024-001' });

  it.each(['ac-2024_0', 'KÜHLER', '苏州', '%', '％', '_', `" o'neil`])(
    'treats %s as literal text',
    async (q) => {
      expect(getItemIds(await engineer.get('/devices').query({ q }))).toEqual([device.id]);
    },
  );

  it('follows a renamed customer', async () => {
    const { id: customerId } = await createCustomer();
    const { id } = await createDevice({ customerId });

    await admin.patch(`/admin/customers/${customerId}`).send({ companyName: 'Orion Glass' });

    expect(getItemIds(await engineer.get('/devices?q=orion'))).toEqual([id]);
  });
});

describe('list', () => {
  it('continues from the cursor', async () => {
    const { id: customerId } = await createCustomer();
    await createDevice({ customerId });
    const secondDevice = await createDevice({ customerId });
    const { nextCursor } = (await engineer.get('/devices').query({ customerId, limit: 1 })).body;

    const response = await engineer.get('/devices').query({ customerId, cursor: nextCursor });

    expect(response.body).toMatchObject({ items: [{ id: secondDevice.id }], nextCursor: null });
  });

  it('filters by service due', async () => {
    const { id: customerId } = await createCustomer();
    const dueDevice = await createDevice({ customerId, lastMaintenanceAt: getDateFromToday(-170) });
    await createDevice({ customerId, lastMaintenanceAt: getDateFromToday(-10) });

    const response = await engineer.get('/devices').query({ customerId, filter: 'service_due' });

    expect(getItemIds(response)).toEqual([dueDevice.id]);
  });
});

describe('lookup', () => {
  it('ignores whitespace and control characters around a QR payload', async () => {
    const device = await createDevice({ qrCode: 'https://example.com/d?id=1' });

    const response = await engineer
      .get('/devices/lookup')
      .query({ qrCode: `\u0002 ${device.qrCode}\r\n\0` });

    expect(response.body.id).toBe(device.id);
  });

  it('matches a serial number in any letter case', async () => {
    const device = await createDevice();

    const response = await engineer.get(
      `/devices/lookup?serialNo=${device.serialNo.toLowerCase()}`,
    );

    expect(response.body.id).toBe(device.id);
  });

  it('reports an unknown code as not registered', async () => {
    const response = await engineer.get('/devices/lookup?qrCode=unknown');

    expect(response.body).toMatchObject({ status: 404, code: 'device_not_registered' });
  });
});

describe('sales scope', async () => {
  const { sales, device: ownDevice } = await createSalesAccount();
  const { device: otherDevice } = await createSalesAccount();

  it("lists only the own customers' devices", async () => {
    expect(getItemIds(await sales.get('/devices'))).toEqual([ownDevice.id]);
  });

  it("counts only the own customers' devices on Home", async () => {
    expect((await sales.get('/home')).body.deviceCounts.total).toBe(1);
  });

  it("answers 404 for another customer's device", async () => {
    expect((await sales.get(`/devices/${otherDevice.id}`)).status).toBe(404);
  });

  it("distinguishes a scan of another customer's device from an unknown code", async () => {
    const response = await sales.get('/devices/lookup').query({ qrCode: otherDevice.qrCode });

    expect(response.body).toMatchObject({ status: 404, code: 'device_out_of_scope' });
  });
});

describe('administration', () => {
  it.each([
    ['lng', { lat: 31.3 }],
    ['lastMaintenanceAt', { lastMaintenanceAt: '2199-01-01' }],
    ['lastMaintenanceAt', { lastMaintenanceAt: '2026-02-30' }],
    ['customerId', { customerId: crypto.randomUUID() }],
    ['responsibleEngineerId', { responsibleEngineerId: crypto.randomUUID() }],
  ])('reports an error at %s for %o', async (path, overrides) => {
    const response = await admin.post('/admin/devices').send(buildDevice(overrides));

    expect(response.body).toMatchObject({ status: 422, errors: [{ path }] });
  });

  it('refuses a serial number that is in use', async () => {
    const { serialNo } = await createDevice();

    const response = await admin.post('/admin/devices').send(buildDevice({ serialNo }));

    expect(response.body).toMatchObject({ status: 409, errors: [{ path: 'serialNo' }] });
  });

  it('corrects the maintenance date backwards', async () => {
    const { id } = await createDevice({ lastMaintenanceAt: '2026-06-01' });

    const response = await admin
      .patch(`/admin/devices/${id}`)
      .send({ lastMaintenanceAt: '2026-03-01' });

    expect(response.body.lastMaintenanceAt).toBe('2026-03-01');
  });
});
