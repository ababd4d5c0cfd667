import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAdminClient,
  createCustomer,
  createSalesAccount,
  createSignedInClient,
  getItemIds,
} from './support/factories.ts';
import { buildFiling, createFiling, updateCustomer } from './support/sales.ts';
import { context } from './support/server.ts';

const admin = await createAdminClient();
let sales;

beforeEach(async () => {
  sales = await createSignedInClient({ roles: ['sales'] });
});

const approveFiling = (filing) => admin.post(`/admin/filings/${filing.id}/approve`);
const rejectFiling = (filing, reason = 'Served by a distributor') =>
  admin.post(`/admin/filings/${filing.id}/reject`).send({ reason });

function listNotifications(client) {
  return context.database
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', client.user.id)
    .execute();
}

describe('POST /filings', () => {
  it.each([
    ['Acme Metal', 'acme metal'],
    ['Harbor Foods', ' Harbor \u00a0 Foods '],
    ['Orion Glass', 'ＯＲＩＯＮ　Ｇｌａｓｓ'],
    ['Großmann Guss', 'GROSSMANN GUSS'],
  ])('marks the customer %s as duplicate when filed as "%s"', async (companyName, company) => {
    await createCustomer({ companyName });

    expect((await createFiling(sales, { company })).status).toBe('duplicate');
  });

  it("submits a name that only contains a customer's name", async () => {
    await createCustomer({ companyName: 'Delta' });

    expect((await createFiling(sales, { company: 'Delta Textiles' })).status).toBe('submitted');
  });

  it('marks the company of a rejected filing as duplicate', async () => {
    const filing = await createFiling(sales);
    await rejectFiling(filing).expect(200);

    expect((await createFiling(sales, { company: filing.company })).status).toBe('duplicate');
  });

  it('submits exactly one of several simultaneous filings of a company', async () => {
    const filings = await Promise.all(
      Array.from({ length: 8 }, () => createFiling(sales, { company: 'Summit Plastics' })),
    );

    expect(filings.filter((filing) => filing.status === 'submitted')).toHaveLength(1);
  });

  it('does not mark a resent filing as a duplicate of itself', async () => {
    const filing = buildFiling();
    await createFiling(sales, filing);

    await createFiling(sales, filing);

    expect((await sales.get('/filings')).body.items).toMatchObject([{ status: 'submitted' }]);
  });

  it('does not reveal who holds a duplicate company', async () => {
    const { sales: owner, customer } = await createSalesAccount();

    const values = Object.values(await createFiling(sales, { company: customer.companyName }));

    expect(values).not.toContain(customer.id);
    expect(values).not.toContain(owner.user.id);
    expect(values).not.toContain(owner.user.name);
  });

  it("answers 409 for the id of another user's filing", async () => {
    const filing = buildFiling();
    await createFiling(await createSignedInClient({ roles: ['sales'] }), filing);

    expect((await sales.post('/filings').send(filing)).status).toBe(409);
  });

  it.each([
    ['123 456', 422],
    ['123 4567', 201],
    ['+123 456 789 012 345', 201],
    ['1234 5678 9012 3456', 422],
    ['call 1234567', 422],
  ])('answers the phone number %s with %i', async (phone, expectedStatus) => {
    expect((await sales.post('/filings').send(buildFiling({ phone }))).status).toBe(expectedStatus);
  });
});

describe('listing filings', () => {
  it('shows a user only their own', async () => {
    const otherFiling = await createFiling(await createSignedInClient({ roles: ['sales'] }));
    const filing = await createFiling(sales);

    const response = await sales.get('/filings').query({ userId: otherFiling.userId });

    expect(getItemIds(response)).toEqual([filing.id]);
  });

  it('lets an administrator filter by status', async () => {
    const filing = await createFiling(sales);
    await rejectFiling(await createFiling(sales)).expect(200);

    const response = await admin
      .get('/admin/filings')
      .query({ status: 'submitted', userId: sales.user.id });

    expect(getItemIds(response)).toEqual([filing.id]);
  });
});

describe('approval', () => {
  it('creates one customer and one notification when sent twice at once', async () => {
    const filing = await createFiling(sales);

    const [{ body }] = await Promise.all([
      approveFiling(filing).expect(200),
      approveFiling(filing).expect(200),
    ]);

    expect((await sales.get('/customers')).body.items).toMatchObject([
      { id: body.customerId, companyName: filing.company, contactPhone: filing.phone },
    ]);
    expect(await listNotifications(sales)).toMatchObject([
      { category: 'filing', targetRoute: `/customers/${body.customerId}` },
    ]);
  });

  it('marks the filing as duplicate if the company became a customer in the meantime', async () => {
    const filing = await createFiling(sales);
    await createCustomer({ companyName: filing.company });

    expect((await approveFiling(filing)).body).toMatchObject({
      status: 'duplicate',
      customerId: null,
    });
  });

  it('answers 409 for a rejected filing', async () => {
    const filing = await createFiling(sales);
    await rejectFiling(filing).expect(200);

    expect((await approveFiling(filing)).body).toMatchObject({
      status: 409,
      code: 'filing_not_submitted',
    });
  });

  it('answers 422 if the filer was deactivated', async () => {
    const filing = await createFiling(sales);
    await admin.patch(`/admin/users/${sales.user.id}`).send({ isActive: false }).expect(200);

    expect((await approveFiling(filing)).status).toBe(422);
  });

  it('no longer links to the customer after a reassignment', async () => {
    const { customerId } = (await approveFiling(await createFiling(sales))).body;

    await updateCustomer({ id: customerId }, { ownerUserId: null });

    expect((await sales.get('/filings')).body.items).toMatchObject([{ customerId: null }]);
  });
});

describe('rejection', () => {
  it('notifies the filer with the reason', async () => {
    const filing = await createFiling(sales);

    await rejectFiling(filing, 'Outside our region').expect(200);

    expect(await listNotifications(sales)).toMatchObject([
      { body: `${filing.company}: Outside our region`, targetRoute: '/filings' },
    ]);
  });

  it('requires a reason', async () => {
    expect((await rejectFiling(await createFiling(sales), ' ')).status).toBe(422);
  });
});
