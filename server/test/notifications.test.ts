import { describe, expect, it } from 'vitest';
import { createAdminClient, createSignedInClient, getItemIds } from './support/factories.ts';

async function sendNotice(overrides = {}) {
  const admin = await createAdminClient();
  return admin.post('/admin/notices').send({
    category: 'system',
    title: 'Planned downtime',
    body: 'The server restarts on Sunday.',
    roles: ['engineer'],
    ...overrides,
  });
}

async function listNotifications(client, query = {}) {
  return (await client.get('/notifications').query(query).expect(200)).body.items;
}

async function getUnreadCounts(client) {
  return (await client.get('/notifications/unread-counts').expect(200)).body;
}

describe('notices', () => {
  it('reaches a user with two of the chosen roles once', async () => {
    const client = await createSignedInClient({ roles: ['engineer', 'sales'] });

    await sendNotice({ roles: ['engineer', 'sales'], targetRoute: '/filings' });

    expect(await listNotifications(client)).toMatchObject([
      { category: 'system', title: 'Planned downtime', targetRoute: '/filings', read: false },
    ]);
  });

  it('does not reach other roles', async () => {
    const sales = await createSignedInClient({ roles: ['sales'] });

    await sendNotice({ roles: ['engineer'] });

    expect(await listNotifications(sales)).toEqual([]);
  });

  it('counts only active users as recipients', async () => {
    await createSignedInClient({ roles: ['inspector'] });
    const { user } = await createSignedInClient({ roles: ['inspector'] });
    const admin = await createAdminClient();
    await admin.patch(`/admin/users/${user.id}`).send({ isActive: false }).expect(200);

    const response = await sendNotice({ roles: ['inspector'] });

    expect(response.body).toEqual({ recipientCount: 1 });
  });

  it.each([
    ['targetRoute', 'https://example.com'],
    ['targetRoute', '//example.com'],
    ['category', 'alert'],
    ['roles', []],
    ['title', ' '],
  ])('rejects %s %j', async (path, value) => {
    const response = await sendNotice({ [path]: value });

    expect(response.body).toMatchObject({ status: 422, errors: [{ path }] });
  });
});

describe('notification list', () => {
  it('filters by category', async () => {
    const client = await createSignedInClient();
    await sendNotice({ category: 'system' });
    await sendNotice({ category: 'campaign' });

    const notifications = await listNotifications(client, { category: 'campaign' });

    expect(notifications).toMatchObject([{ category: 'campaign' }]);
  });

  it('continues on the next page with the older notification', async () => {
    const client = await createSignedInClient();
    await sendNotice();
    const [olderNotification] = await listNotifications(client);
    await sendNotice();

    const { nextCursor } = (await client.get('/notifications').query({ limit: 1 })).body;
    const response = await client.get('/notifications').query({ cursor: nextCursor });

    expect(getItemIds(response)).toEqual([olderNotification.id]);
  });
});

describe('marking as read', () => {
  it('lowers the unread count', async () => {
    const client = await createSignedInClient();
    await sendNotice();
    await sendNotice();
    const [notification] = await listNotifications(client);

    await client.post(`/notifications/${notification.id}/read`).expect(200);

    expect(await getUnreadCounts(client)).toEqual({ alert: 0, campaign: 0, filing: 0, system: 1 });
  });

  it("answers 404 for another user's notification", async () => {
    const recipient = await createSignedInClient();
    const otherClient = await createSignedInClient();
    await sendNotice();
    const [notification] = await listNotifications(recipient);

    const response = await otherClient.post(`/notifications/${notification.id}/read`);

    expect(response.status).toBe(404);
  });

  it('marks only the given category', async () => {
    const client = await createSignedInClient();
    await sendNotice({ category: 'system' });
    await sendNotice({ category: 'campaign' });

    await client.post('/notifications/read').query({ category: 'system' }).expect(204);

    expect(await getUnreadCounts(client)).toMatchObject({ campaign: 1, system: 0 });
  });

  it("marks all of the user's notifications and none of another user's", async () => {
    const client = await createSignedInClient();
    const otherClient = await createSignedInClient();
    await sendNotice();

    await client.post('/notifications/read').expect(204);

    expect((await getUnreadCounts(client)).system).toBe(0);
    expect((await getUnreadCounts(otherClient)).system).toBe(1);
  });
});
