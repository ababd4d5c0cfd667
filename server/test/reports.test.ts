import { randomUUID } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import {
  createAdminClient,
  createDevice,
  createSalesAccount,
  createSignedInClient,
  getDateFromToday,
  getItemIds,
} from './support/factories.ts';
import {
  buildAnswers,
  buildSubmission,
  createReport,
  readPdfText,
  sendSubmission,
} from './support/reports.ts';
import { context, overrideConfig } from './support/server.ts';

const engineer = await createSignedInClient();

function getNoonFromToday(dayCount) {
  return `${getDateFromToday(dayCount)}T12:00:00Z`;
}

async function reloadDevice(device) {
  return (await engineer.get(`/devices/${device.id}`)).body;
}

async function listReportIds(client, device) {
  return getItemIds(await client.get('/reports').query({ deviceId: device.id }));
}

async function countPdfFiles() {
  const fileNames = await readdir(context.config.mediaDirectory, { recursive: true });
  return fileNames.filter((fileName) => fileName.endsWith('.pdf')).length;
}

describe('template', () => {
  it('lists the 46 items in order, in four sections', async () => {
    const { sections } = (await engineer.get('/reports/template')).body;

    expect(sections.map(({ items }) => items.length)).toEqual([12, 10, 14, 10]);
    expect(sections.flatMap(({ items }) => items.map(({ key }) => key))).toEqual(
      Object.keys(buildAnswers()),
    );
  });

  it('names the configured currency in monetary units', async () => {
    overrideConfig({ currency: 'EUR' });

    const { sections } = (await engineer.get('/reports/template')).body;

    expect(sections[1].items[1]).toMatchObject({ key: 'tariffPerKwh', unit: 'EUR per kWh' });
  });
});

describe('validation', () => {
  it.each([
    ['supplyVoltageV', -1],
    ['annualRunHours', 8785],
    ['compressorCount', 1.5],
    ['runHours', '8412'],
    ['runHours', null],
    ['loadedHours', undefined],
    ['oilLevel', 'pass'],
    ['siteContactName', '  '],
    ['siteContactPhone', '123456'],
    ['recommendations', 'NUL \0'],
  ])('rejects %s = %j at its path', async (key, value) => {
    const submission = buildSubmission(await createDevice(), { answers: { [key]: value } });

    const response = await sendSubmission(engineer, submission).expect(422);

    expect(response.body.errors.map((error) => error.path)).toEqual([`answers.${key}`]);
  });

  it('rejects an unknown answer key', async () => {
    const submission = buildSubmission(await createDevice(), { answers: { oilColour: 'red' } });

    const response = await sendSubmission(engineer, submission).expect(422);

    expect(response.body.errors[0].message).toContain('oilColour');
  });

  it('rejects a date more than a day ahead', async () => {
    const submission = buildSubmission(await createDevice(), { submittedAt: getNoonFromToday(2) });

    const response = await sendSubmission(engineer, submission).expect(422);

    expect(response.body.code).toBe('submitted_in_future');
  });

  it('answers 404 for an unknown device', async () => {
    await sendSubmission(engineer, buildSubmission({ id: randomUUID() })).expect(404);
  });
});

describe('effect on the device', () => {
  it.each(['2026-03-01T00:30:00+08:00', '2026-03-01T23:30:00-10:00'])(
    "takes the phone's date from %s",
    async (submittedAt) => {
      const device = await createDevice();

      await createReport(engineer, device, { submittedAt });

      expect((await reloadDevice(device)).lastMaintenanceAt).toBe('2026-03-01');
    },
  );

  it('does not move lastMaintenanceAt backwards', async () => {
    const device = await createDevice({ lastMaintenanceAt: getDateFromToday(-2) });

    await createReport(engineer, device, { submittedAt: getNoonFromToday(-5) });

    expect((await reloadDevice(device)).lastMaintenanceAt).toBe(getDateFromToday(-2));
  });

  it('keeps the service run hours of the latest report when an older one arrives', async () => {
    const device = await createDevice();
    await createReport(engineer, device, { answers: { nextServiceRunHours: 12_000 } });

    await createReport(engineer, device, { submittedAt: getNoonFromToday(-5) });

    expect((await reloadDevice(device)).nextServiceRunHours).toBe(12_000);
  });

  it('clears the maintenance alert', async () => {
    const device = await createDevice({ lastMaintenanceAt: getDateFromToday(-200) });

    await createReport(engineer, device);

    const alerts = await engineer.get('/alerts').query({ deviceId: device.id });
    expect(alerts.body.items).toMatchObject([{ type: 'maintenance', status: 'cleared' }]);
  });

  it('stores no report if the PDF cannot be written', async () => {
    const device = await createDevice();
    const filePath = path.join(context.config.mediaDirectory, 'not-a-directory');
    await writeFile(filePath, '');
    overrideConfig({ mediaDirectory: filePath });

    await sendSubmission(engineer, buildSubmission(device)).expect(500);

    expect(await listReportIds(engineer, device)).toEqual([]);
  });
});

describe('repeated submission', () => {
  it('returns the first result', async () => {
    const submission = buildSubmission(await createDevice());
    const first = await sendSubmission(engineer, submission);

    const repeat = await sendSubmission(engineer, submission, first.body.id).expect(201);

    expect(repeat.body).toEqual(first.body);
  });

  it('stores one report and one PDF for concurrent attempts', async () => {
    const device = await createDevice();
    const submission = buildSubmission(device);
    const id = randomUUID();
    const initialFileCount = await countPdfFiles();

    await Promise.all([1, 2, 3].map(() => sendSubmission(engineer, submission, id).expect(201)));

    expect(await listReportIds(engineer, device)).toEqual([id]);
    expect(await countPdfFiles()).toBe(initialFileCount + 1);
  });

  it('answers 409 for other content and keeps the first PDF', async () => {
    const device = await createDevice();
    const report = await createReport(engineer, device, { answers: { recommendations: 'First' } });

    await sendSubmission(engineer, buildSubmission(device), report.id).expect(409);

    expect(await readPdfText(engineer, report)).toContain('First');
  });
});

describe('reading', () => {
  it('lists by submit time, newest first', async () => {
    const device = await createDevice();
    const newer = await createReport(engineer, device);
    const older = await createReport(engineer, device, { submittedAt: getNoonFromToday(-5) });

    expect(await listReportIds(engineer, device)).toEqual([newer.id, older.id]);
  });

  it('returns the answers as submitted', async () => {
    const report = await createReport(engineer, await createDevice());

    const response = await engineer.get(`/reports/${report.id}`);

    expect(response.body.answers).toEqual(buildAnswers());
  });

  it('does not let sales submit', async () => {
    const { sales, device } = await createSalesAccount();

    await sendSubmission(sales, buildSubmission(device)).expect(403);
  });
});

describe('after a resale', () => {
  async function createResoldDevice() {
    const { sales: previousOwner, device } = await createSalesAccount();
    const { sales: newOwner, customer } = await createSalesAccount();
    const report = await createReport(engineer, device);
    const admin = await createAdminClient();
    await admin.patch(`/admin/devices/${device.id}`).send({ customerId: customer.id }).expect(200);
    return { previousOwner, newOwner, device, report };
  }

  it("serves the PDF to the owner of the report's customer", async () => {
    const { previousOwner, report } = await createResoldDevice();

    await previousOwner.get(report.pdfPath).expect(200);
  });

  it("hides the report from the new customer's owner", async () => {
    const { newOwner, device, report } = await createResoldDevice();

    expect(await listReportIds(newOwner, device)).toEqual([]);
    await newOwner.get(`/reports/${report.id}`).expect(404);
    await newOwner.get(report.pdfPath).expect(404);
  });
});
