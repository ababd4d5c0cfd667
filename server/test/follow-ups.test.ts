import { describe, expect, it } from 'vitest';
import { listDueFollowUps } from '../src/modules/follow-ups/repository.ts';
import {
  createCustomer,
  createSalesAccount,
  createSignedInClient,
  getDateFromToday,
  getItemIds,
} from './support/factories.ts';
import { buildFollowUp, createFollowUp, updateCustomer } from './support/sales.ts';
import { context } from './support/server.ts';

const TODAY = getDateFromToday(0);
const LAST_WEEK = getDateFromToday(-7);

const getLogPath = (customer) => `/customers/${customer.id}/follow-ups`;

async function listDueIds(user, limit = 10) {
  const { followUps } = await listDueFollowUps(context.database, user, TODAY, limit);
  return followUps.map((followUp) => followUp.id);
}

async function createDueFollowUp() {
  const { sales, customer } = await createSalesAccount();
  const followUp = await createFollowUp(sales, customer, { date: LAST_WEEK, nextDate: TODAY });
  return { sales, customer, followUp };
}

describe('the follow-up log', () => {
  it('is ordered by date, not by arrival', async () => {
    const { sales, customer } = await createSalesAccount();
    const later = await createFollowUp(sales, customer);
    const earlier = await createFollowUp(sales, customer, { date: LAST_WEEK });

    expect(getItemIds(await sales.get(getLogPath(customer)))).toEqual([later.id, earlier.id]);
  });

  it('stores a follow-up once when it is sent twice at once', async () => {
    const { sales, customer } = await createSalesAccount();
    const followUp = buildFollowUp();

    await Promise.all([
      createFollowUp(sales, customer, followUp),
      createFollowUp(sales, customer, followUp),
    ]);

    expect(getItemIds(await sales.get(getLogPath(customer)))).toEqual([followUp.id]);
  });

  it('answers 409 when an id is reused for another customer', async () => {
    const { sales, customer } = await createSalesAccount();
    const otherCustomer = await createCustomer({ ownerUserId: sales.user.id });
    const followUp = buildFollowUp();
    await createFollowUp(sales, customer, followUp);

    expect((await sales.post(getLogPath(otherCustomer)).send(followUp)).status).toBe(409);
  });

  it.each([
    ['note', '  '],
    ['date', getDateFromToday(2)],
    ['nextDate', LAST_WEEK],
  ])('rejects the %s "%s"', async (path, value) => {
    const { sales, customer } = await createSalesAccount();

    const response = await sales.post(getLogPath(customer)).send(buildFollowUp({ [path]: value }));

    expect(response.body).toMatchObject({ status: 422, errors: [{ path }] });
  });
});

describe('due follow-ups', () => {
  it('include one whose next action is today', async () => {
    const { sales, followUp } = await createDueFollowUp();

    expect(await listDueIds(sales.user)).toEqual([followUp.id]);
  });

  it('exclude one that has a later follow-up', async () => {
    const { sales, customer } = await createDueFollowUp();

    await createFollowUp(sales, customer);

    expect(await listDueIds(sales.user)).toEqual([]);
  });

  it('are unchanged by a backdated follow-up', async () => {
    const { sales, customer, followUp } = await createDueFollowUp();

    await createFollowUp(sales, customer, { date: getDateFromToday(-30) });

    expect(await listDueIds(sales.user)).toEqual([followUp.id]);
  });

  it('are limited to the most overdue, and counted in full', async () => {
    const { sales } = await createDueFollowUp();
    const customer = await createCustomer({ ownerUserId: sales.user.id });
    const overdue = await createFollowUp(sales, customer, { date: LAST_WEEK, nextDate: LAST_WEEK });

    expect(await listDueIds(sales.user, 1)).toEqual([overdue.id]);
    expect((await listDueFollowUps(context.database, sales.user, TODAY, 1)).dueCount).toBe(2);
  });

  it('are hidden from an owner who lost the sales role', async () => {
    const { sales } = await createDueFollowUp();

    expect(await listDueIds({ ...sales.user, roles: ['engineer'] })).toEqual([]);
  });
});

describe('a reassigned customer', () => {
  async function reassignCustomer() {
    const { sales: formerOwner, customer, followUp } = await createDueFollowUp();
    const newOwner = await createSignedInClient({ roles: ['sales'] });
    await updateCustomer(customer, { ownerUserId: newOwner.user.id });
    return { formerOwner, newOwner, customer, followUp };
  }

  it('moves its log to the new owner', async () => {
    const { formerOwner, newOwner, customer, followUp } = await reassignCustomer();

    expect((await formerOwner.get(getLogPath(customer))).status).toBe(404);
    expect(getItemIds(await newOwner.get(getLogPath(customer)))).toEqual([followUp.id]);
  });

  it('moves its reminder to the new owner', async () => {
    const { formerOwner, newOwner, followUp } = await reassignCustomer();

    expect(await listDueIds(formerOwner.user)).toEqual([]);
    expect(await listDueIds(newOwner.user)).toEqual([followUp.id]);
  });

  it("refuses the former owner's follow-up", async () => {
    const { formerOwner, customer } = await reassignCustomer();

    expect((await formerOwner.post(getLogPath(customer)).send(buildFollowUp())).status).toBe(404);
  });
});
