import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildDevice,
  createAdminClient,
  createCustomer,
  createDevice,
  createSignedInClient,
  getItemIds,
} from './support/factories.ts';
import { uploadPhoto, uploadVideo } from './support/media.ts';

const inspector = await createSignedInClient({ roles: ['inspector'], name: 'Hana Novak' });
const otherInspector = await createSignedInClient({ roles: ['inspector'], name: 'Ivan Petrov' });
const engineer = await createSignedInClient();

function registerDevice({ qrCode, serialNo, model, isNewSeries = false }, client = inspector) {
  const registration = { serialNo, model, isNewSeries };
  return client.post('/quality-files').send({ id: randomUUID(), qrCode, registration });
}

async function createFile(overrides) {
  return (await registerDevice(buildDevice(overrides)).expect(201)).body;
}

function postOperation(path, { qrCode }, body, client = inspector) {
  return client
    .post(`/quality-files/${path}`)
    .send({ id: randomUUID(), qrCode, stage: 'process', ...body });
}

async function addPhoto(file, overrides) {
  return postOperation('photos', file, {
    component: 'Air end',
    path: await uploadPhoto(inspector),
    ...overrides,
  });
}

function postTransition(action, file, overrides, client) {
  return postOperation(
    `stages/${action}`,
    file,
    { occurredAt: '2026-01-05T08:00:00Z', ...overrides },
    client,
  );
}

function addPhotos(file, { stage, components }) {
  return Promise.all(components.map((component) => addPhoto(file, { stage, component })));
}

async function createFileWithCompleteStage(completion) {
  const file = await createFile();
  await addPhotos(file, file.stages[0]);
  return (await postTransition('complete', file, completion).expect(200)).body;
}

function getProcessStage(response) {
  return response.body.stages[0];
}

describe('creating a file', () => {
  it('registers the device of an unknown QR code', async () => {
    const file = await createFile({ qrCode: 'https://example.com/m?id=7&x=%20' });

    const response = await engineer.get('/devices/lookup').query({ qrCode: file.qrCode });

    expect(response.body).toMatchObject({ id: file.deviceId, serialNo: file.serialNo });
  });

  it.each([
    [false, [9, 8, 8]],
    [true, [10, 8, 8]],
  ])('with isNewSeries %s has checklists of %j components', async (isNewSeries, expectedCounts) => {
    const file = await createFile({ isNewSeries });

    expect(file.stages.map(({ components }) => components.length)).toEqual(expectedCounts);
  });

  it('needs no registration for a known device', async () => {
    const { id, qrCode } = await createDevice();

    const response = await inspector.post('/quality-files').send({ id: randomUUID(), qrCode });

    expect(response.body).toMatchObject({ deviceId: id, status: 'in_progress' });
  });

  it('answers 404 for an unknown QR code without a registration', async () => {
    const response = await inspector.post('/quality-files').send({ id: randomUUID(), qrCode: 'X' });

    expect(response.body).toMatchObject({ status: 404, code: 'device_not_registered' });
  });

  it('gives simultaneous registrations of one QR code one device and one file', async () => {
    const device = buildDevice();
    const clients = [inspector, otherInspector, inspector, otherInspector];

    const responses = await Promise.all(
      clients.map((client) => registerDevice(device, client).expect(201)),
    );

    expect(new Set(responses.map(({ body }) => `${body.deviceId} ${body.id}`)).size).toBe(1);
  });

  it.each([
    ['serialNo', 'serial_no_in_use'],
    ['qrCode', 'qr_code_in_use'],
  ])("rejects another device's %s", async (field, code) => {
    const device = await createDevice();

    const response = await registerDevice(buildDevice({ [field]: device[field] }));

    expect(response.body).toMatchObject({ status: 409, code });
  });
});

describe('photos', () => {
  it('stores a resent photo once', async () => {
    const file = await createFile();
    const photo = { id: randomUUID(), path: await uploadPhoto(inspector) };

    await Promise.all([addPhoto(file, photo), addPhoto(file, photo)]);

    expect(getProcessStage(await addPhoto(file, photo)).photos).toMatchObject([photo]);
  });

  it('lets an engineer download a photo', async () => {
    const [photo] = getProcessStage(await addPhoto(await createFile())).photos;

    expect((await engineer.get(photo.path)).status).toBe(200);
  });

  it('stops serving a removed photo', async () => {
    const file = await createFile();
    const [photo] = getProcessStage(await addPhoto(file)).photos;

    await postOperation('photos/remove', file, { photoId: photo.id });

    expect((await engineer.get(photo.path)).status).toBe(404);
  });

  it('does not restore a removed photo when its addition is replayed', async () => {
    const file = await createFile();
    const photo = { id: randomUUID(), path: await uploadPhoto(inspector) };
    await addPhoto(file, photo);
    await postOperation('photos/remove', file, { photoId: photo.id });

    expect(getProcessStage(await addPhoto(file, photo)).photos).toEqual([]);
  });

  it("rejects a component of another stage's checklist", async () => {
    const response = await addPhoto(await createFile(), { component: 'Packing' });

    expect(response.body).toMatchObject({ status: 422, code: 'unknown_component' });
  });

  it('rejects a video', async () => {
    const response = await addPhoto(await createFile(), { path: await uploadVideo(inspector) });

    expect(response.body.errors).toMatchObject([{ path: 'path' }]);
  });
});

describe('notes', () => {
  it.each([
    [
      'replaces the text that the author saw',
      [
        ['', 'A'],
        ['A', 'B'],
      ],
      'B',
    ],
    [
      'keeps text that the author did not see',
      [
        ['', 'A'],
        ['', 'B'],
      ],
      'A\n\nB',
    ],
    [
      'keeps unseen text through a second offline edit',
      [
        ['', 'A'],
        ['', 'B'],
        ['B', 'C'],
      ],
      'A\n\nC',
    ],
    [
      'does not clear unseen text',
      [
        ['', 'A'],
        ['A', 'B'],
        ['A', ''],
      ],
      'B',
    ],
  ])('%s', async (_title, edits, expectedNote) => {
    const file = await createFile();

    let response;
    for (const [previousNote, note] of edits) {
      response = await postOperation('stages/note', file, { previousNote, note });
    }

    expect(getProcessStage(response).note).toBe(expectedNote);
  });
});

describe('completing a stage', () => {
  it('lists the components without a photo', async () => {
    const file = await createFile();
    await addPhotos(file, { stage: 'process', components: file.stages[0].components.slice(1) });

    const response = await postTransition('complete', file).expect(422);

    expect(response.body).toMatchObject({ code: 'photos_missing', errors: [{ path: 'Air end' }] });
  });

  it('keeps who completed it first, and when', async () => {
    const file = await createFileWithCompleteStage();

    const response = await postTransition(
      'complete',
      file,
      { occurredAt: '2026-02-01T08:00:00Z' },
      otherInspector,
    );

    expect(getProcessStage(response)).toMatchObject({
      status: 'complete',
      completedByName: 'Hana Novak',
      completedAt: '2026-01-05T08:00:00+00:00',
    });
  });

  it('does not record a time in the future', async () => {
    const file = await createFileWithCompleteStage({ occurredAt: '2150-01-01T00:00:00Z' });

    expect(Date.parse(file.stages[0].completedAt)).toBeLessThanOrEqual(Date.now());
  });

  it('locks its photos and note', async () => {
    const file = await createFileWithCompleteStage();

    const responses = await Promise.all([
      addPhoto(file),
      postOperation('photos/remove', file, { photoId: file.stages[0].photos[0].id }),
      postOperation('stages/note', file, { previousNote: '', note: 'Late' }),
    ]);

    expect(responses.map(({ body }) => body.code)).toEqual(Array(3).fill('stage_locked'));
  });

  it('does not let an open stage remove its photos', async () => {
    const file = await createFileWithCompleteStage();
    const { photos } = file.stages[0];

    const response = await postOperation('photos/remove', file, {
      stage: 'test',
      photoId: photos[0].id,
    });

    expect(getProcessStage(response).photos).toEqual(photos);
  });

  it('lists the file as complete after its third stage', async () => {
    const file = await createFile();
    for (const stage of file.stages) {
      await addPhotos(file, stage);
      await postTransition('complete', file, { stage: stage.stage });
    }

    const response = await engineer.get('/quality-files').query({ status: 'complete' });

    expect(getItemIds(response)).toEqual([file.id]);
  });
});

describe('reopening a stage', () => {
  it('records who reopened it', async () => {
    const response = await postTransition(
      'reopen',
      await createFileWithCompleteStage(),
      {},
      otherInspector,
    );

    expect(getProcessStage(response)).toMatchObject({
      status: 'open',
      reopenedByName: 'Ivan Petrov',
    });
  });

  it('needs the inspector role', async () => {
    const response = await postTransition('reopen', await createFile(), {}, engineer);

    expect(response.status).toBe(403);
  });

  it('is not undone by a replayed completion', async () => {
    const completion = { id: randomUUID() };
    const file = await createFileWithCompleteStage(completion);
    await postTransition('reopen', file);

    expect(getProcessStage(await postTransition('complete', file, completion)).status).toBe('open');
  });

  it('does not undo a later completion when replayed', async () => {
    const reopening = { id: randomUUID() };
    const file = await createFileWithCompleteStage();
    await postTransition('reopen', file, reopening);
    await postTransition('complete', file);

    expect(getProcessStage(await postTransition('reopen', file, reopening)).status).toBe(
      'complete',
    );
  });
});

describe('reading files', () => {
  it('searches by serial number, most recently changed first', async () => {
    const changedFile = await createFile({ serialNo: 'LINE-7-A' });
    const newerFile = await createFile({ serialNo: 'LINE-7-B' });
    await addPhoto(changedFile);

    const response = await engineer.get('/quality-files').query({ q: 'line-7' });

    expect(getItemIds(response)).toEqual([changedFile.id, newerFile.id]);
  });

  it('searches by the customer that the device was later sold to', async () => {
    const file = await createFile();
    const { id: customerId } = await createCustomer({ companyName: 'Harbour Glass' });
    const admin = await createAdminClient();
    await admin.patch(`/admin/devices/${file.deviceId}`).send({ customerId }).expect(200);

    const response = await engineer.get('/quality-files').query({ q: 'harbour' });

    expect(getItemIds(response)).toEqual([file.id]);
  });

  it('answers 404 for a device without a file', async () => {
    const { qrCode } = await createDevice();

    expect((await engineer.get('/quality-files/lookup').query({ qrCode })).status).toBe(404);
  });
});
