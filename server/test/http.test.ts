import { expect, it } from 'vitest';
import { createSignedInClient } from './support/factories.ts';
import { createClient } from './support/server.ts';

it('reports health when the database answers', async () => {
  expect((await createClient().get('/health')).status).toBe(200);
});

it('answers an unknown route with problem details', async () => {
  const response = await createClient().get('/unknown');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({ status: 404, code: 'route_not_found' });
});

it('refuses malformed JSON', async () => {
  const response = await createClient().post('/auth/login').type('json').send('{"identifier":');

  expect(response.body).toMatchObject({ status: 400, code: 'malformed_request' });
});

it('refuses a body over the size limit', async () => {
  const identifier = 'a'.repeat(300_000);

  const response = await createClient().post('/auth/login').send({ identifier });

  expect(response.body).toMatchObject({ status: 413, code: 'payload_too_large' });
});

it('names the field that holds a NUL character', async () => {
  const client = await createSignedInClient();

  const response = await client.get('/devices').query({ q: 'a\0b' });

  expect(response.body).toMatchObject({ status: 422, errors: [{ path: 'q' }] });
});

it('refuses a cursor that the server did not issue', async () => {
  const client = await createSignedInClient();

  const response = await client.get('/devices').query({ cursor: 'invalid' });

  expect(response.body).toMatchObject({ status: 422, errors: [{ path: 'cursor' }] });
});

it('forbids browsers to run, frame or reinterpret a response', async () => {
  const response = await createClient().get('/health');

  expect(response.headers).toMatchObject({
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
  });
});

it('allows no cross-origin access by default', async () => {
  const response = await createClient().get('/health').set('Origin', 'https://example.com');

  expect(response.headers).not.toHaveProperty('access-control-allow-origin');
});
