import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createAdminClient,
  createCustomer,
  createDevice,
  createSalesAccount,
  createSignedInClient,
  getItemIds,
} from './support/factories.ts';
import { uploadPhoto, uploadVideo } from './support/media.ts';

const engineer = await createSignedInClient({ name: 'Mei Lin' });
const device = await createDevice();

function buildDefect({ paths = [], ...overrides } = {}) {
  return {
    id: randomUUID(),
    deviceId: device.id,
    description: 'Oil leak at shaft seal',
    media: paths.map((path) => ({ path })),
    ...overrides,
  };
}

function postDefect(defect) {
  return engineer.post('/defects').send(defect);
}

async function createDefect(overrides) {
  return (await postDefect(buildDefect(overrides)).expect(201)).body;
}

function uploadPhotos(photoCount) {
  return Promise.all(Array.from({ length: photoCount }, () => uploadPhoto(engineer)));
}

async function listDefectIds(query) {
  return getItemIds(await engineer.get('/defects').query(query));
}

describe('logging a defect', () => {
  it('returns the defect with its device and author', async () => {
    expect(await createDefect()).toMatchObject({
      serialNo: device.serialNo,
      authorName: 'Mei Lin',
      description: 'Oil leak at shaft seal',
      status: 'uploaded',
    });
  });

  it('keeps 9 photos and a video in the order sent', async () => {
    const paths = [...(await uploadPhotos(9)), await uploadVideo(engineer)];

    const { media } = await createDefect({ paths });

    expect(media.map((item) => item.path)).toEqual(paths);
    expect(media.at(-1)).toMatchObject({ kind: 'video', durationSeconds: 3 });
  });

  it('stores one row when it is resent three times, two at once', async () => {
    const { id: deviceId } = await createDevice();
    const defect = buildDefect({ deviceId, paths: await uploadPhotos(2) });
    const firstResponse = await postDefect(defect);

    const responses = await Promise.all([postDefect(defect), postDefect(defect)]);
    responses.push(await postDefect(defect));

    expect(responses.map(({ body }) => body)).toEqual(Array(3).fill(firstResponse.body));
    expect(await listDefectIds({ deviceId })).toEqual([defect.id]);
  });

  it('refuses other content under a used id', async () => {
    const { id } = await createDefect();

    expect((await postDefect(buildDefect({ id, description: 'Other' }))).status).toBe(409);
  });

  it('keeps the time at which it was logged offline', async () => {
    const defect = await createDefect({ createdAt: '2024-03-01T09:30:00+08:00' });

    expect(defect.createdAt).toBe('2024-03-01T01:30:00.000Z');
  });

  it('replaces a future time with the arrival time', async () => {
    const defect = await createDefect({ createdAt: '2199-01-01T00:00:00Z' });

    expect(Date.parse(defect.createdAt)).toBeLessThanOrEqual(Date.now());
  });

  it('refuses a blank description', async () => {
    const response = await postDefect(buildDefect({ description: ' \n' }));

    expect(response.body.errors).toMatchObject([{ path: 'description' }]);
  });

  it('refuses an unknown device', async () => {
    expect((await postDefect(buildDefect({ deviceId: randomUUID() }))).status).toBe(404);
  });
});

describe('attaching media', () => {
  async function uploadAttachedPhotos() {
    const paths = await uploadPhotos(1);
    await createDefect({ paths });
    return paths;
  }

  it.each([
    ['10 photos', () => uploadPhotos(10)],
    ['2 videos', () => Promise.all([uploadVideo(engineer), uploadVideo(engineer)])],
    ['one photo twice', async () => Array(2).fill(await uploadPhoto(engineer))],
    ["another user's upload", async () => [await uploadPhoto(await createSignedInClient())]],
    ["another defect's photo", uploadAttachedPhotos],
    ['a path that was never uploaded', () => [`/media/${randomUUID()}`]],
  ])('refuses %s', async (_name, createPaths) => {
    const response = await postDefect(buildDefect({ paths: await createPaths() }));

    expect(response.body).toMatchObject({ status: 422, errors: [{ path: 'media' }] });
  });

  it('accepts the id and the photos of a refused defect once it is corrected', async () => {
    const defect = buildDefect({ paths: await uploadPhotos(10) });
    await postDefect(defect).expect(422);

    const response = await postDefect({ ...defect, media: defect.media.slice(1) });

    expect(response.status).toBe(201);
  });

  it("lets an inspector download an engineer's defect photo", async () => {
    const [path] = await uploadAttachedPhotos();
    const inspector = await createSignedInClient({ roles: ['inspector'] });

    expect((await inspector.get(path)).status).toBe(200);
  });

  it("hides a defect photo from the owner of the device's customer", async () => {
    const { sales, device: ownDevice } = await createSalesAccount();
    const path = await uploadPhoto(engineer);
    await createDefect({ deviceId: ownDevice.id, paths: [path] });

    expect((await sales.get(path)).status).toBe(404);
  });
});

describe('reading defects', () => {
  it("pages through one device's defects, newest first", async () => {
    const { id: deviceId } = await createDevice();
    const newer = await createDefect({ deviceId, createdAt: '2024-03-02T00:00:00Z' });
    const older = await createDefect({ deviceId, createdAt: '2024-03-01T00:00:00Z' });

    const firstPage = await engineer.get('/defects').query({ deviceId, limit: 1 });
    const cursor = firstPage.body.nextCursor;

    expect(getItemIds(firstPage)).toEqual([newer.id]);
    expect(await listDefectIds({ deviceId, cursor })).toEqual([older.id]);
  });

  it("counts one device's defects", async () => {
    const { id: deviceId } = await createDevice();
    await createDefect({ deviceId });
    await createDefect();

    expect((await engineer.get('/defects/counts').query({ deviceId })).body).toEqual({ total: 1 });
  });

  it('searches the description literally', async () => {
    const defect = await createDefect({ description: 'Kühler 50% clogged' });
    await createDefect({ description: 'Kühler 500 h overdue' });

    expect(await listDefectIds({ q: 'KÜHLER 50%' })).toEqual([defect.id]);
  });

  it('searches the serial number', async () => {
    const { id: deviceId } = await createDevice({ serialNo: 'AC-2024-777' });
    const defect = await createDefect({ deviceId });

    expect(await listDefectIds({ q: '2024-777' })).toEqual([defect.id]);
  });

  it("searches the company's current name", async () => {
    const { id: deviceId } = await createDevice();
    const defect = await createDefect({ deviceId });
    const customer = await createCustomer({ companyName: 'Borealis Foundry' });
    const admin = await createAdminClient();

    await admin.patch(`/admin/devices/${deviceId}`).send({ customerId: customer.id }).expect(200);

    expect(await listDefectIds({ q: 'borealis' })).toEqual([defect.id]);
  });

  it('refuses sales', async () => {
    const sales = await createSignedInClient({ roles: ['sales'] });

    expect((await sales.get('/defects')).status).toBe(403);
  });
});
