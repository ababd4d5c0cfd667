import { beforeEach, expect, it } from 'vitest';
import { createSignedInClient } from './support/factories.ts';
import { context } from './support/server.ts';

const sales = await createSignedInClient({ roles: ['sales'] });

beforeEach(async () => {
  await context.database.deleteFrom('stockItems').execute();
});

async function loadStock(items) {
  await context.database.insertInto('stockItems').values(items).execute();
}

async function listModels(path) {
  return (await sales.get(path).expect(200)).body.items.map((item) => item.model);
}

it('orders models by their number', async () => {
  await loadStock([
    { category: 'machine', model: 'PM-110' },
    { category: 'machine', model: 'PM-22' },
  ]);

  expect(await listModels('/stock/machines')).toEqual(['PM-22', 'PM-110']);
});

it('totals the machines of each channel', async () => {
  await loadStock([
    { category: 'machine', model: 'PM-22', direct: 1, distributor: 2, public: 3 },
    { category: 'machine', model: 'PM-37', direct: 10, distributor: 20, public: 30 },
    { category: 'tank', model: 'AT-600', direct: 100 },
  ]);

  const response = await sales.get('/stock/machines');

  expect(response.body.totals).toEqual({ direct: 11, distributor: 22, public: 33 });
});

it('keeps machines out of the post-treatment stock', async () => {
  await loadStock([
    { category: 'machine', model: 'PM-22' },
    { category: 'dryer', model: 'RD-65' },
  ]);

  expect(await listModels('/stock/post-treatment')).toEqual(['RD-65']);
});

it('reports a load time only for the stock that was loaded', async () => {
  await loadStock([{ category: 'machine', model: 'PM-22' }]);

  expect((await sales.get('/stock/machines')).body.loadedAt).toEqual(expect.any(String));
  expect((await sales.get('/stock/post-treatment')).body.loadedAt).toBeNull();
});
