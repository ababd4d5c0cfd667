import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../src/utils/dates.ts';
import { createSignedInClient, PASSWORD } from './support/factories.ts';
import { context, createClient, setCurrentTime } from './support/server.ts';

function signIn(identifier, password = PASSWORD) {
  return createClient().post('/auth/login').send({ identifier, password });
}

function failSignIn(identifier, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => signIn(identifier, 'incorrect')));
}

describe('sign-in', async () => {
  const { user } = await createSignedInClient({
    email: 'mei.lin@example.com',
    phone: '+86 138-0013-8000',
  });

  it.each([
    ' Mei.Lin@Example.COM ',
    'mei.lin @example.com',
    '+8613800138000',
    '0086 138 0013 8000',
    '＋８６１３８００１３８０００',
  ])('accepts the identifier "%s"', async (identifier) => {
    const response = await signIn(identifier);

    expect(response.body.user).toMatchObject({ id: user.id, roles: ['engineer'] });
  });

  it('returns a token that authenticates requests', async () => {
    const { body } = await signIn(user.email);

    const response = await createClient(body.token).get('/auth/me');

    expect(response.body.id).toBe(user.id);
  });

  it('answers an incorrect password and an unknown account identically', async () => {
    const incorrectPassword = await signIn(user.email, 'incorrect');
    const unknownAccount = await signIn('nobody@example.com');

    expect(incorrectPassword.status).toBe(401);
    expect(unknownAccount.body).toEqual(incorrectPassword.body);
  });

  it('stores the password as an Argon2id hash', async () => {
    const row = await context.database.selectFrom('users').selectAll().executeTakeFirst();

    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  });
});

describe('attempt limit', () => {
  it('refuses the correct password after 10 failures under another identifier', async () => {
    const { user } = await createSignedInClient();
    await failSignIn(user.email, 10);

    const response = await signIn(user.phone);

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('ends after 15 minutes', async () => {
    const { user } = await createSignedInClient();
    await failSignIn(user.email, 10);
    setCurrentTime(Date.now() + 16 * 60_000);

    expect((await signIn(user.email)).status).toBe(200);
  });
});

describe('session', () => {
  it('identifies each of many simultaneous requests by its own token', async () => {
    const clients = await Promise.all(Array.from({ length: 20 }, () => createSignedInClient()));
    const unknownClient = createClient('unknown');

    const responses = await Promise.all(
      [...clients, unknownClient].map((client) => client.get('/auth/me')),
    );

    const expectedUserIds = [...clients.map(({ user }) => user.id), undefined];
    expect(responses.map(({ body }) => body.id)).toEqual(expectedUserIds);
  });

  it('is revoked by sign-out', async () => {
    const client = await createSignedInClient();

    await client.post('/auth/logout').expect(204);

    expect((await client.get('/auth/me')).status).toBe(401);
  });

  it('expires after 30 days without use', async () => {
    const client = await createSignedInClient();
    setCurrentTime(Date.now() + 31 * DAY_MS);

    expect((await client.get('/auth/me')).status).toBe(401);
  });

  it('is extended by reading the current user', async () => {
    const client = await createSignedInClient();
    setCurrentTime(Date.now() + 20 * DAY_MS);
    await client.get('/auth/me');
    setCurrentTime(Date.now() + 20 * DAY_MS);

    expect((await client.get('/auth/me')).status).toBe(200);
  });
});

describe('password change', () => {
  const change = { currentPassword: PASSWORD, newPassword: 'a different password' };

  it('replaces the password', async () => {
    const client = await createSignedInClient();

    await client.post('/auth/password').send(change).expect(204);

    expect((await signIn(client.user.email, change.newPassword)).status).toBe(200);
  });

  it('revokes only the other sessions', async () => {
    const client = await createSignedInClient();
    const otherClient = createClient((await signIn(client.user.email)).body.token);

    await client.post('/auth/password').send(change);

    expect((await otherClient.get('/auth/me')).status).toBe(401);
    expect((await client.get('/auth/me')).status).toBe(200);
  });

  it('reports an incorrect current password as a field error', async () => {
    const client = await createSignedInClient();

    const response = await client.post('/auth/password').send({ ...change, currentPassword: 'x' });

    expect(response.body).toMatchObject({ status: 422, errors: [{ path: 'currentPassword' }] });
  });
});
