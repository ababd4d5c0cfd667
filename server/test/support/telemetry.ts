import { once } from 'node:events';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createApiServer } from '../../src/app.ts';
import { loadConfig } from '../../src/config.ts';
import { createContext } from '../../src/context.ts';
import { createAdminClient, createDevice, getNextSequenceNumber } from './factories.ts';
import { createClient, environment } from './server.ts';

const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

// 4 to 6 hours ago, on a bucket boundary of every chart range.
const ORIGIN_TIME = (Math.floor(Date.now() / TWO_HOURS_MS) - 2) * TWO_HOURS_MS;

/** Returns the timestamp `offsetSeconds` after the origin that all test samples share. */
export function getTimestamp(offsetSeconds) {
  return new Date(ORIGIN_TIME + offsetSeconds * 1000).toISOString();
}

export function buildSample(device, offsetSeconds, metrics = { tempC: 80 }) {
  return { serialNo: device.serialNo, ts: getTimestamp(offsetSeconds), ...metrics };
}

/** Returns samples 5 s apart from `startSeconds` through `endSeconds`. */
export function buildSeries(device, startSeconds, endSeconds, metrics) {
  return Array.from({ length: (endSeconds - startSeconds) / 5 + 1 }, (_, index) =>
    buildSample(device, startSeconds + index * 5, metrics),
  );
}

/** Creates a gateway and returns a client with `id` and `token` properties. */
export async function createGatewayClient(scope = { isFleetWide: true }) {
  const admin = await createAdminClient();
  const { body } = await admin
    .post('/admin/gateways')
    .send({ name: 'Test gateway', ...scope })
    .expect(201);
  return Object.assign(createClient(body.token), body);
}

export const fleetGateway = await createGatewayClient();

export async function sendSamples(samples, gateway = fleetGateway) {
  return (await gateway.post('/ingest/telemetry').send({ samples }).expect(200)).body;
}

/** Starts a server that shares only the database, and returns a gateway client for it. */
export async function connectToSecondServer() {
  const secondContext = createContext(loadConfig(environment));
  const secondServer = createApiServer(secondContext).listen(0, '127.0.0.1');
  await once(secondServer, 'listening');
  onTestFinished(async () => {
    secondServer.close();
    await secondContext.pool.end();
  });
  return supertest.agent(secondServer).auth(fleetGateway.token, { type: 'bearer' });
}

export async function createDeviceWithLimits(limits, overrides = {}) {
  const admin = await createAdminClient();
  const model = `MODEL-${getNextSequenceNumber()}`;
  await admin.put(`/admin/models/${model}`).send(limits).expect(200);
  return createDevice({ model, ...overrides });
}

async function fetchAsAdmin(path, query = {}) {
  const admin = await createAdminClient();
  return (await admin.get(path).query(query).expect(200)).body;
}

export function fetchDevice(device) {
  return fetchAsAdmin(`/devices/${device.id}`);
}

export function fetchTelemetry(device, query) {
  return fetchAsAdmin(`/devices/${device.id}/telemetry`, query);
}

/** Returns the device's alerts, oldest first. */
export async function fetchAlerts(device, type) {
  const page = await fetchAsAdmin('/alerts', { deviceId: device.id, type, limit: 200 });
  return page.items.reverse();
}
