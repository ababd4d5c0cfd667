import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { MAX_CONCURRENT_REQUESTS } from '../src/http/load-shedding.ts';
import { createSignedInClient } from './support/factories.ts';
import { executeOnServer } from './support/postgres.ts';
import { context, environment } from './support/server.ts';

const databaseName = new URL(environment.DATABASE_URL).pathname.slice(1);
const client = await createSignedInClient();
context.logger.level = 'silent';

async function requestDuringOutage(path) {
  await executeOnServer(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  await executeOnServer(
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
    [databaseName],
  );
  const response = await client.get(path);
  await executeOnServer(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
  return response;
}

it.each(['/health', '/devices'])('answers %s with 503 while the database is down', async (path) => {
  const response = await requestDuringOutage(path);

  expect(response.body).toMatchObject({ status: 503, code: 'database_unavailable' });
  expect(response.headers['retry-after']).toBe('5');
});

it('recovers from a database outage without a restart', async () => {
  await requestDuringOutage('/devices');

  expect((await client.get('/devices')).status).toBe(200);
});

it('refuses the request beyond the concurrency limit with Retry-After', async () => {
  let requests;
  const firstResponse = await context.database.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE sessions`.execute(transaction);
    requests = Array.from({ length: MAX_CONCURRENT_REQUESTS + 1 }, () =>
      client.get('/models').then(),
    );
    return Promise.race(requests);
  });
  await Promise.all(requests);

  expect(firstResponse.body).toMatchObject({ status: 503, code: 'overloaded' });
  expect(firstResponse.headers['retry-after']).toBe('2');
});
