import { expect, it } from 'vitest';
import { createDevice, createSignedInClient } from './support/factories.ts';
import { fillPathTemplate, operations } from './support/openapi.ts';
import {
  ACCOUNT_PHONE,
  ACCOUNT_POSITION,
  createPopulatedAccount,
} from './support/populated-account.ts';
import { buildFollowUp, createFiling } from './support/sales.ts';

const otherSales = await createSignedInClient({ roles: ['sales'] });
const readOperations = operations.filter(({ method }) => method === 'get');
const collectionOperations = readOperations.filter(({ path }) => !path.includes('{'));
const NEARBY_QUERY = { ...ACCOUNT_POSITION, radiusKm: 50 };

// Creates the model, which every user may read, before the baseline is recorded.
await createDevice();

const emptyBodiesByPath = new Map();
for (const { path } of collectionOperations) {
  emptyBodiesByPath.set(path, (await otherSales.get(path).query(NEARBY_QUERY)).body);
}

const { sales: owner, customer, device, ids } = await createPopulatedAccount();

const QUERIES = [
  ...[device.serialNo, customer.companyName, ACCOUNT_PHONE].map((q) => ({ q })),
  { deviceId: device.id },
  { customerId: customer.id },
  { qrCode: device.qrCode },
  { serialNo: device.serialNo },
];

/** Returns the ids of the owner's records that `client` finds at `path` with any query. */
async function findOwnerIds(client, path) {
  const responses = await Promise.all(
    QUERIES.map((query) => client.get(path).query({ ...NEARBY_QUERY, ...query })),
  );
  const text = responses.map((response) => response.text).join();
  return Object.values(ids).filter((id) => text.includes(id));
}

it.each([
  '/devices',
  '/devices/nearby',
  '/customers',
  '/alerts',
  '/reports',
  '/service-orders',
  '/home',
])('the owner finds own records at %s', async (path) => {
  expect(await findOwnerIds(owner, path)).not.toEqual([]);
});

it.each(collectionOperations)('$path is unchanged for another sales user', async ({ path }) => {
  const response = await otherSales.get(path).query(NEARBY_QUERY);

  expect(response.body).toEqual(emptyBodiesByPath.get(path));
});

it.each(collectionOperations)("no query of $path finds the owner's records", async ({ path }) => {
  expect(await findOwnerIds(otherSales, path)).toEqual([]);
});

it.each(operations.filter(({ path }) => path.includes('{id}')))(
  "$method $path refuses each of the owner's ids",
  async ({ method, path }) => {
    const responses = await Promise.all(
      Object.values(ids).map((id) =>
        otherSales[method](fillPathTemplate(path, () => id)).send(
          method === 'post' ? buildFollowUp() : undefined,
        ),
      ),
    );

    expect(
      responses.map(({ status }) => status).filter((status) => status !== 403 && status !== 404),
    ).toEqual([]);
  },
);

it('a duplicate filing does not reveal the customer or its owner', async () => {
  const filer = await createSignedInClient({ roles: ['sales'] });

  const filing = await createFiling(filer, { company: customer.companyName });

  expect(JSON.stringify(filing)).not.toMatch(
    new RegExp(`${customer.id}|${owner.user.id}|${owner.user.name}`),
  );
});
