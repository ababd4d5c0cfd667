// Importing this module gives the test file its own database, media directory and HTTP server.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, afterEach, inject, vi } from 'vitest';
import { createApiServer } from '../../src/app.ts';
import { loadConfig } from '../../src/config.ts';
import { createContext } from '../../src/context.ts';
import { executeOnServer, getDatabaseUrl } from './postgres.ts';

const databaseName = `${inject('templateName')}_${randomUUID().slice(0, 8)}`;
await executeOnServer(`CREATE DATABASE ${databaseName} TEMPLATE ${inject('templateName')}`);

export const environment = {
  DATABASE_URL: getDatabaseUrl(databaseName),
  MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'plenum-media-')),
  LOG_LEVEL: 'error',
};
export const context = createContext(loadConfig(environment));
export const server = createApiServer(context).listen(0, '127.0.0.1');
await once(server, 'listening');

export function createClient(token) {
  const client = supertest.agent(server);
  return token ? client.auth(token, { type: 'bearer' }) : client;
}

/** Freezes the server's clock until the test ends. */
export function setCurrentTime(timestamp) {
  vi.useFakeTimers({ toFake: ['Date'] });
  vi.setSystemTime(new Date(timestamp));
}

/** Overrides configuration values until the test ends. */
export function overrideConfig(overrides) {
  Object.assign(context.config, overrides);
}

afterEach(() => {
  vi.useRealTimers();
  overrideConfig(loadConfig(environment));
});

afterAll(async () => {
  server.close();
  await context.pool.end();
  await executeOnServer(`DROP DATABASE ${databaseName} WITH (FORCE)`);
  await rm(environment.MEDIA_DIRECTORY, { recursive: true, force: true });
});
