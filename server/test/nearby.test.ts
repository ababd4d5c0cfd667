import { describe, expect, it } from 'vitest';
import {
  createDevice,
  createSalesAccount,
  createSignedInClient,
  getItemIds,
} from './support/factories.ts';

const engineer = await createSignedInClient();

function getNearby(query, client = engineer) {
  return client.get('/devices/nearby').query({ radiusKm: 5, ...query });
}

describe('GET /devices/nearby', () => {
  it('lists the nearest device first', async () => {
    const farDevice = await createDevice({ lat: 10.03, lng: 10 });
    const nearDevice = await createDevice({ lat: 10.01, lng: 10 });

    const response = await getNearby({ lat: 10, lng: 10 });

    expect(getItemIds(response)).toEqual([nearDevice.id, farDevice.id]);
  });

  it('returns the device with its great-circle distance', async () => {
    const device = await createDevice({ lat: 48.8566, lng: 2.3522 });

    const response = await getNearby({ lat: 51.5074, lng: -0.1278, radiusKm: 400 });

    expect(response.body.items).toEqual([{ ...device, distanceKm: expect.closeTo(343.56, 1) }]);
  });

  it('omits a device in the corner of the bounding box, outside the radius', async () => {
    await createDevice({ lat: 20.035, lng: 20.035 });

    const response = await getNearby({ lat: 20, lng: 20 });

    expect(response.body).toEqual({ items: [], nextCursor: null });
  });

  it('treats 0 as a coordinate and null as no position', async () => {
    const device = await createDevice({ lat: 0, lng: 0 });
    await createDevice();

    expect(getItemIds(await getNearby({ lat: 0, lng: 0 }))).toEqual([device.id]);
  });

  it.each([
    ['the antimeridian', { lat: 0, lng: 179.99 }, { lat: 0, lng: -179.99 }],
    ['the north pole', { lat: 89.99, lng: 0 }, { lat: 89.99, lng: 180 }],
    ['the south pole', { lat: -89.99, lng: 90 }, { lat: -89.99, lng: -90 }],
  ])('measures across %s', async (_name, origin, position) => {
    const { id } = await createDevice(position);

    const response = await getNearby(origin);

    expect(response.body.items).toMatchObject([{ id, distanceKm: expect.closeTo(2.224, 2) }]);
  });

  it.each([
    ['at one position', 30, [30, 30.01, 30.01, 30.01, 30.01, 30.02, 30.03]],
    ['from near the centre to the edge', 31, [30, 30.001, 30.002, 30.003, 30.004, 30.02, 30.04]],
  ])('pages through devices %s without a gap or a repeat', async (_name, lng, latitudes) => {
    const expectedIds = [];
    for (const lat of latitudes) {
      expectedIds.push((await createDevice({ lat, lng })).id);
    }

    const ids = [];
    let cursor;
    do {
      const response = await getNearby({ lat: 30, lng, limit: 2, cursor });
      ids.push(...getItemIds(response));
      cursor = response.body.nextCursor;
    } while (cursor);

    expect(ids).toEqual(expectedIds);
  });

  it("shows sales only their own customers' devices", async () => {
    const position = { lat: 40, lng: 40 };
    await createDevice(position);
    const { sales, device } = await createSalesAccount(position);

    expect(getItemIds(await getNearby(position, sales))).toEqual([device.id]);
  });

  it('does not widen the scope of a sales user who is also an inspector', async () => {
    const position = { lat: -40, lng: -40 };
    await createDevice(position);
    const client = await createSignedInClient({ roles: ['sales', 'inspector'] });

    expect(getItemIds(await getNearby(position, client))).toEqual([]);
  });

  it.each([
    ['lat', ''],
    ['lat', 91],
    ['lng', 'east'],
    ['lng', undefined],
    ['radiusKm', 0],
  ])('rejects %s=%j', async (path, value) => {
    const response = await getNearby({ lat: 0, lng: 0, [path]: value }).expect(422);

    expect(response.body.errors).toMatchObject([{ path }]);
  });
});
