import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createDevice, createSalesAccount, createSignedInClient } from './support/factories.ts';
import { context } from './support/server.ts';

const engineer = await createSignedInClient();

it('holds the whole fleet for an engineer', async () => {
  const { qrCode } = await createDevice();

  const { body } = await engineer.get('/devices/index');

  expect(body.isComplete).toBe(true);
  expect(body.devices).toContainEqual(expect.objectContaining({ qrCode }));
});

it("holds only the own customers' devices for sales", async () => {
  const { sales, device } = await createSalesAccount();
  await createDevice();

  const { body } = await sales.get('/devices/index');

  expect(body).toMatchObject({ isComplete: false, devices: [{ id: device.id }] });
});

it('answers 304 to the ETag of an unchanged index', async () => {
  const { etag } = (await engineer.get('/devices/index')).headers;

  expect((await engineer.get('/devices/index').set('If-None-Match', etag)).status).toBe(304);
});

it('answers 200 to the ETag of an outdated index', async () => {
  const { etag } = (await engineer.get('/devices/index')).headers;
  await createDevice();

  expect((await engineer.get('/devices/index').set('If-None-Match', etag)).status).toBe(200);
});

it("is cut at 20,000 devices, with the user's own first", async () => {
  const ownDevice = await createDevice({
    serialNo: 'ZZ-1',
    responsibleEngineerId: engineer.user.id,
  });
  await sql`
    INSERT INTO devices (serial_no, qr_code, model)
    SELECT 'AA-' || n, 'AA-' || n, ${ownDevice.model} FROM generate_series(1, 20000) AS n
  `.execute(context.database);

  const { body } = await engineer.get('/devices/index');

  expect([body.isComplete, body.devices.length, body.devices[0].id]).toEqual([
    false,
    20_000,
    ownDevice.id,
  ]);
});
