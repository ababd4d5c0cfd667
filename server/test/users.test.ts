import { expect, it } from 'vitest';
import {
  buildUser,
  createAdminClient,
  createSignedInClient,
  PASSWORD,
} from './support/factories.ts';
import { createClient } from './support/server.ts';

const admin = await createAdminClient();

it('creates a user without returning the password', async () => {
  const { password, ...details } = buildUser();

  const response = await admin.post('/admin/users').send({ ...details, password });

  expect(response.body).toEqual({
    ...details,
    id: expect.any(String),
    isActive: true,
    createdAt: expect.any(String),
  });
});

it('refuses an e-mail address that differs from another only in case', async () => {
  const email = admin.user.email.toUpperCase();

  const response = await admin.post('/admin/users').send(buildUser({ email }));

  expect(response.body).toMatchObject({ status: 409, errors: [{ path: 'email' }] });
});

it('applies a role change to the next request', async () => {
  const client = await createSignedInClient({ roles: ['engineer'] });

  await admin.patch(`/admin/users/${client.user.id}`).send({ roles: ['inspector'] });

  expect((await client.get('/alerts')).status).toBe(403);
});

it.each([{ isActive: false }, { password: 'a new password' }])(
  'revokes sessions on the change %o',
  async (changes) => {
    const client = await createSignedInClient();

    await admin.patch(`/admin/users/${client.user.id}`).send(changes);

    expect((await client.get('/auth/me')).status).toBe(401);
  },
);

it('refuses the sign-in of a deactivated user', async () => {
  const { user } = await createSignedInClient();
  await admin.patch(`/admin/users/${user.id}`).send({ isActive: false });

  const response = await createClient()
    .post('/auth/login')
    .send({ identifier: user.email, password: PASSWORD });

  expect(response.status).toBe(401);
});
