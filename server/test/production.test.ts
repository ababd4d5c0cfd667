import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { connect } from 'node:net';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { loadConfig } from '../src/config.ts';
import { createSignedInClient, PASSWORD } from './support/factories.ts';
import { expectOneErrorLine, runScript, spawnScript } from './support/installation.ts';
import { createEmptyDatabase, getDatabaseUrl } from './support/postgres.ts';
import { environment, server as testServer } from './support/server.ts';

const { user } = await createSignedInClient();
const credentials = { identifier: user.email, password: PASSWORD };

/** Runs `npm start` and waits until the server listens. */
async function startServer(variables = {}) {
  const npmProcess = spawnScript('start', [], { LOG_LEVEL: 'info', ...variables });
  const exitCode = once(npmProcess, 'close').then(([code]) => code);
  const logEntries = [];
  createInterface(npmProcess.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));
  npmProcess.stderr.pipe(process.stderr);

  const waitForLogEntry = (message) =>
    vi.waitUntil(() => logEntries.find((entry) => entry.msg === message), { timeout: 45_000 });
  const { pid, address } = await waitForLogEntry('server listening');
  const url = `http://127.0.0.1:${address.port}`;
  return { npmProcess, pid, port: address.port, url, exitCode, logEntries, waitForLogEntry };
}

/** Starts a sign-in on a keep-alive connection, and returns a function that sends its body. */
async function beginSignIn({ url }) {
  const request = createRequest(`${url}/auth/login`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: { Expect: '100-continue' },
  });
  await once(request, 'continue');

  return async () => {
    const [response] = await once(request.end(JSON.stringify(credentials)), 'response');
    return { headers: response.headers, body: await json(response) };
  };
}

describe('startup', () => {
  it('reports health from a compiled build without development dependencies', async () => {
    const { url } = await startServer();

    await supertest(url).get('/health').expect(200, { status: 'ok' });
  });

  it('starts several processes at once on a newly migrated database', async () => {
    const variables = await createEmptyDatabase();
    await runScript('migrate', [], { variables });

    const servers = await Promise.all([1, 2, 3].map(() => startServer(variables)));

    for (const { url } of servers) await supertest(url).get('/health').expect(200);
  });

  it.each([
    ['no DATABASE_URL', { DATABASE_URL: '' }, 'DATABASE_URL: Not set'],
    ['an unknown time zone', { TIME_ZONE: 'Beijing' }, 'TIME_ZONE: Expected an IANA time zone'],
    ['a proxy that is no address', { TRUST_PROXY: 'nginx' }, 'TRUST_PROXY: Expected'],
    ['a missing database', { DATABASE_URL: getDatabaseUrl('absent') }, '"absent" does not exist'],
    ['a file as media directory', { MEDIA_DIRECTORY: 'package.json' }, 'not a writable directory'],
    ['a port in use', { PORT: String(testServer.address().port) }, 'address already in use'],
  ])('refuses to start with %s', async (_case, variables, expectedText) => {
    expectOneErrorLine(await runScript('start', [], { variables }), expectedText);
  });

  it('refuses to start with pending migrations', async () => {
    const variables = await createEmptyDatabase();

    expectOneErrorLine(await runScript('start', [], { variables }), 'npm run migrate');
  });

  it('refuses to migrate a database that is not UTF8', async () => {
    const variables = await createEmptyDatabase('SQL_ASCII');

    expectOneErrorLine(await runScript('migrate', [], { variables }), 'UTF8');
  });

  it('reduces a CORS origin to the form that a browser sends', () => {
    const config = loadConfig({ ...environment, CORS_ORIGINS: 'https://Console.example.com/' });

    expect(config.corsOrigins).toEqual(['https://console.example.com']);
  });
});

it('logs requests as JSON without passwords, tokens or search text', async () => {
  const server = await startServer();
  const { body } = await supertest(server.url).post('/auth/login').send(credentials).expect(200);
  await supertest(server.url).post('/auth/login').send(`{"password": "${PASSWORD}`).expect(400);
  await supertest(server.url).get('/devices?q=Acme').auth(body.token, { type: 'bearer' });

  server.npmProcess.kill('SIGTERM');
  await server.exitCode;

  const loggedPaths = server.logEntries.flatMap((entry) => entry.req?.path ?? []);
  expect(loggedPaths).toEqual(['/auth/login', '/auth/login', '/devices']);
  for (const secret of [PASSWORD, body.token, 'Acme']) {
    expect(JSON.stringify(server.logEntries)).not.toContain(secret);
  }
});

describe('SIGTERM', () => {
  it('answers a request in flight, and closes its keep-alive connection', async () => {
    const server = await startServer();
    const finishSignIn = await beginSignIn(server);

    server.npmProcess.kill('SIGTERM');
    await server.waitForLogEntry('server stopping');

    expect(await finishSignIn()).toMatchObject({
      headers: { connection: 'close' },
      body: { user },
    });
    expect(await server.exitCode).toBe(0);
  });

  it('still answers when the signal arrives both directly and through npm', async () => {
    const server = await startServer();
    const finishSignIn = await beginSignIn(server);

    server.npmProcess.kill('SIGTERM');
    await server.waitForLogEntry('server stopping');
    process.kill(server.pid, 'SIGTERM');

    expect(await finishSignIn()).toMatchObject({ body: { user } });
  });

  it('does not wait for idle connections', async () => {
    const server = await startServer();
    await once(connect(server.port, '127.0.0.1').resume(), 'connect');
    await supertest(server.url)
      .get('/health')
      .agent(new Agent({ keepAlive: true }));

    server.npmProcess.kill('SIGTERM');

    expect(await server.exitCode).toBe(0);
  });
});
