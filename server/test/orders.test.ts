import { describe, expect, it } from 'vitest';
import { countOrders } from '../src/modules/orders/repository.ts';
import {
  createAdminClient,
  createCustomer,
  createDevice,
  createSalesAccount,
  createSignedInClient,
  getItemIds,
} from './support/factories.ts';
import { openOrder, updateCustomer } from './support/sales.ts';
import { context } from './support/server.ts';

const admin = await createAdminClient();
const engineer = await createSignedInClient();
const colleague = await createSignedInClient();

const startOrder = (client, order) => client.post(`/service-orders/${order.id}/start`);
const closeOrder = (client, order, note = 'Replaced the seal') =>
  client.post(`/service-orders/${order.id}/close`).send({ note });
const updateDevice = (device, changes) =>
  admin.patch(`/admin/devices/${device.id}`).send(changes).expect(200);

async function listOrderIds(client, query = {}) {
  return getItemIds(await client.get('/service-orders').query(query).expect(200));
}

describe('search', async () => {
  const customer = await createCustomer({
    companyName: "苏州 100% O'Neill_Air",
    contactPhone: '+86 138-0013-8000',
  });
  const order = await openOrder(
    engineer,
    await createDevice({ serialNo: 'AC-2024-001', customerId: customer.id }),
  );
  const otherCustomer = await createCustomer({ contactPhone: '+1 555 202 4001' });
  await openOrder(engineer, await createDevice({ customerId: otherCustomer.id }));

  it.each(['ac-2024-001', '13800138000', '0086 138 0013 8000', '苏州', '%', '_', "o'neill"])(
    'finds only the matching order by %s',
    async (q) => {
      expect(await listOrderIds(engineer, { q })).toEqual([order.id]);
    },
  );

  it('finds an order by its number', async () => {
    expect(await listOrderIds(engineer, { q: order.orderNo })).toEqual([order.id]);
  });

  it.each([
    ['companyName', 'Renamed Works'],
    ['contactPhone', '+33 1 23 45 67 89'],
  ])("follows a change of the customer's %s", async (field, value) => {
    const account = await createSalesAccount();
    const { id } = await openOrder(engineer, account.device);

    await updateCustomer(account.customer, { [field]: value });

    expect(await listOrderIds(engineer, { q: value })).toEqual([id]);
  });

  it('follows a corrected serial number', async () => {
    const device = await createDevice();
    const { id } = await openOrder(engineer, device);

    await updateDevice(device, { serialNo: 'CORRECTED-1' });

    expect(await listOrderIds(engineer, { q: 'corrected-1' })).toEqual([id]);
  });
});

describe('filters', () => {
  it('select by device and status', async () => {
    const device = await createDevice();
    const order = await openOrder(engineer, device);
    await closeOrder(engineer, await openOrder(engineer, device)).expect(200);

    expect(await listOrderIds(engineer, { deviceId: device.id, status: 'open' })).toEqual([
      order.id,
    ]);
  });

  it('count an order as mine until a colleague starts it', async () => {
    const author = await createSignedInClient();
    const device = await createDevice();
    const unassignedOrder = await openOrder(author, device);
    await startOrder(colleague, await openOrder(author, device)).expect(200);

    expect(await listOrderIds(author, { filter: 'mine' })).toEqual([unassignedOrder.id]);
  });
});

describe('opening', () => {
  it('gives ten simultaneous orders ten numbers', async () => {
    const device = await createDevice();

    const orders = await Promise.all(Array.from({ length: 10 }, () => openOrder(engineer, device)));

    expect(new Set(orders.map((order) => order.orderNo)).size).toBe(10);
  });

  it('returns the first order for a repeat', async () => {
    const device = await createDevice();
    const order = await openOrder(engineer, device);

    expect(await openOrder(engineer, device, { id: order.id })).toEqual(order);
  });

  it('answers 404 for an unknown device', async () => {
    const order = { id: crypto.randomUUID(), deviceId: crypto.randomUUID(), fault: 'Oil leak' };

    expect((await engineer.post('/service-orders').send(order)).status).toBe(404);
  });
});

describe('starting', () => {
  it('assigns the order to the engineer', async () => {
    const order = await openOrder(colleague, await createDevice());

    expect((await startOrder(engineer, order)).body).toMatchObject({
      status: 'in_progress',
      engineerName: engineer.user.name,
      startedAt: expect.any(String),
    });
  });

  it('changes nothing on a repeat', async () => {
    const order = await openOrder(engineer, await createDevice());
    const firstResponse = await startOrder(engineer, order).expect(200);

    expect((await startOrder(engineer, order)).body).toEqual(firstResponse.body);
  });

  it('succeeds for only one of two simultaneous engineers', async () => {
    const order = await openOrder(engineer, await createDevice());

    const responses = await Promise.all([
      startOrder(engineer, order),
      startOrder(colleague, order),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('does not reopen a closed order', async () => {
    const order = await openOrder(engineer, await createDevice());
    await closeOrder(engineer, order).expect(200);

    expect((await startOrder(engineer, order)).body.code).toBe('order_already_closed');
  });
});

describe('closing', () => {
  it('records who closed the order and keeps its engineer', async () => {
    const order = await openOrder(engineer, await createDevice());
    await startOrder(engineer, order).expect(200);

    expect((await closeOrder(colleague, order, 'Tightened the hose')).body).toMatchObject({
      status: 'closed',
      closingNote: 'Tightened the hose',
      closedByName: colleague.user.name,
      engineerName: engineer.user.name,
    });
  });

  it('changes nothing on a repeat', async () => {
    const order = await openOrder(engineer, await createDevice());
    const firstResponse = await closeOrder(engineer, order).expect(200);

    expect((await closeOrder(engineer, order)).body).toEqual(firstResponse.body);
  });

  it('refuses to replace the note of a closed order', async () => {
    const order = await openOrder(engineer, await createDevice());
    await closeOrder(engineer, order).expect(200);

    expect((await closeOrder(engineer, order, 'Other note')).status).toBe(409);
  });
});

describe('scope', () => {
  it('keeps an order with its stored customer when the device is resold', async () => {
    const seller = await createSalesAccount();
    const buyer = await createSalesAccount();
    const order = await openOrder(engineer, seller.device);

    await updateDevice(seller.device, { customerId: buyer.customer.id });

    expect(await listOrderIds(seller.sales)).toEqual([order.id]);
    expect(await listOrderIds(buyer.sales, { deviceId: seller.device.id })).toEqual([]);
  });

  it("answers 404 for the order of another user's customer", async () => {
    const order = await openOrder(engineer, (await createSalesAccount()).device);
    const { sales } = await createSalesAccount();

    expect((await sales.get(`/service-orders/${order.id}`)).status).toBe(404);
  });

  it("counts only the unclosed orders of the user's customers", async () => {
    const { sales, device } = await createSalesAccount();
    await openOrder(engineer, device);
    await startOrder(engineer, await openOrder(engineer, device)).expect(200);
    await closeOrder(engineer, await openOrder(engineer, device)).expect(200);

    expect(await countOrders(context.database, sales.user)).toEqual({ open: 1, inProgress: 1 });
  });

  it('counts nothing for a user without the permission', async () => {
    await openOrder(engineer, await createDevice());
    const { user } = await createSignedInClient({ roles: ['inspector'] });

    expect(await countOrders(context.database, user)).toEqual({ open: 0, inProgress: 0 });
  });
});
