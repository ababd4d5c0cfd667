import { describe, expect, it } from 'vitest';
import {
  createAdminClient,
  createCustomer,
  createDevice,
  createSalesAccount,
  createSignedInClient,
  getDateFromToday,
  getItemIds,
} from './support/factories.ts';
import { createFollowUp, updateCustomer } from './support/sales.ts';

/** Creates a sales user with the given customer and a second one that no test searches for. */
async function createSearchFixture(overrides) {
  const { sales } = await createSalesAccount();
  const customer = await createCustomer({ ownerUserId: sales.user.id, ...overrides });
  const searchIds = async (q) => getItemIds(await sales.get('/customers').query({ q }).expect(200));
  return { customer, searchIds };
}

describe('GET /customers', () => {
  it("lists only the user's own customers", async () => {
    const { sales, customer } = await createSalesAccount();
    await createSalesAccount();

    expect(getItemIds(await sales.get('/customers'))).toEqual([customer.id]);
  });

  it('continues in name order on the next page', async () => {
    const sales = await createSignedInClient({ roles: ['sales'] });
    const last = await createCustomer({ companyName: 'Zinc Works', ownerUserId: sales.user.id });
    await createCustomer({ companyName: 'alloy Works', ownerUserId: sales.user.id });
    const { nextCursor } = (await sales.get('/customers').query({ limit: 1 })).body;

    const response = await sales.get('/customers').query({ cursor: nextCursor });

    expect(getItemIds(response)).toEqual([last.id]);
  });

  it.each([
    ['+86 138-0013-8000', '13800138000'],
    ['+86 138-0013-8000', '138 0013 8000'],
    ['+86 138-0013-8000', '１３８００１３８０００'],
    ['+86 138-0013-8000', '8000'],
    ['138 0013 8000', '+86 138 0013 8000'],
    ['+33 1 23 45 67 89', '0033123456789'],
    ['+33 1 23 45 67 89', '01 23 45 67 89'],
    ['+33 1 23 45 67 89', '011 33 1 23 45 67 89'],
    ['01 23 45 67 89', '+33 1 23 45 67 89'],
    ['+44 (0)20 7946 0958', '+44 20 7946 0958'],
    ['+7 495 123-45-67', '8 (495) 123-45-67'],
  ])('finds the phone number %s by %s', async (contactPhone, searchText) => {
    const { customer, searchIds } = await createSearchFixture({ contactPhone });

    expect(await searchIds(searchText)).toEqual([customer.id]);
  });

  it.each(['Acme', 'AC-138', '+', '(0)', '138%', '139 0013 8000'])(
    'does not find the phone number +86 138-0013-8000 by %s',
    async (searchText) => {
      const { searchIds } = await createSearchFixture({ contactPhone: '+86 138-0013-8000' });

      expect(await searchIds(searchText)).toEqual([]);
    },
  );

  it.each([
    ['100% Air', '%'],
    ['Air_Tech', '_'],
    ['O\'Neill "Tools"', '\'neill "'],
    ['苏州精密机械有限公司', '精密'],
  ])('finds only %s by the literal text %s', async (companyName, searchText) => {
    const { customer, searchIds } = await createSearchFixture({ companyName });

    expect(await searchIds(searchText)).toEqual([customer.id]);
  });

  it("does not find another user's customer by phone", async () => {
    await createSearchFixture({ contactPhone: '+49 30 901820' });
    const { searchIds } = await createSearchFixture();

    expect(await searchIds('030 901820')).toEqual([]);
  });

  it('filters by a due follow-up', async () => {
    const { sales, customer } = await createSalesAccount();
    const laterCustomer = await createCustomer({ ownerUserId: sales.user.id });
    await createFollowUp(sales, customer, { nextDate: getDateFromToday(0) });
    await createFollowUp(sales, laterCustomer, { nextDate: getDateFromToday(1) });

    const response = await sales.get('/customers').query({ filter: 'follow_up_due' });

    expect(getItemIds(response)).toEqual([customer.id]);
  });
});

describe('GET /customers/:id', () => {
  it('counts the devices and those due for service', async () => {
    const { sales, customer } = await createSalesAccount();
    await createDevice({ customerId: customer.id, lastMaintenanceAt: getDateFromToday(-170) });

    const response = await sales.get(`/customers/${customer.id}`);

    expect(response.body).toMatchObject({ deviceCount: 2, serviceDueCount: 1 });
  });

  it("answers 404 for another user's customer", async () => {
    const { customer } = await createSalesAccount();
    const { sales } = await createSalesAccount();

    expect((await sales.get(`/customers/${customer.id}`)).status).toBe(404);
  });
});

describe('favourites', () => {
  async function createFavourite() {
    const { sales, customer } = await createSalesAccount();
    await createCustomer({ ownerUserId: sales.user.id });
    await sales.put(`/customers/${customer.id}/favourite`).expect(204);
    return { sales, customer };
  }

  async function listFavouriteIds(client) {
    return getItemIds(await client.get('/customers').query({ filter: 'favourites' }));
  }

  it('lists a customer once after it is added twice', async () => {
    const { sales, customer } = await createFavourite();

    await sales.put(`/customers/${customer.id}/favourite`).expect(204);

    expect(await listFavouriteIds(sales)).toEqual([customer.id]);
  });

  it('removes a favourite', async () => {
    const { sales, customer } = await createFavourite();

    await sales.delete(`/customers/${customer.id}/favourite`).expect(204);

    expect(await listFavouriteIds(sales)).toEqual([]);
  });

  it('keeps favourites per user', async () => {
    await createFavourite();

    expect(await listFavouriteIds(await createAdminClient())).toEqual([]);
  });

  it('hides a favourite that was reassigned', async () => {
    const { sales, customer } = await createFavourite();

    await updateCustomer(customer, { ownerUserId: null });

    expect(await listFavouriteIds(sales)).toEqual([]);
  });

  it("answers 404 for another user's customer", async () => {
    const { customer } = await createSalesAccount();
    const { sales } = await createSalesAccount();

    expect((await sales.put(`/customers/${customer.id}/favourite`)).status).toBe(404);
  });
});
