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
import {
  addPhoto,
  createFile,
  inspector,
  otherInspector,
  registerDevice,
} from './support/quality.ts';

const engineer = await createSignedInClient();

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
