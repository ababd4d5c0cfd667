import { existsSync } from 'node:fs';
import { readdir, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { MAX_MANUAL_BYTES } from '../src/modules/manuals/schemas.ts';
import { createManual } from '../src/modules/manuals/service.ts';
import {
  createAdminClient,
  createSignedInClient,
  getNextSequenceNumber,
} from './support/factories.ts';
import { context, createClient } from './support/server.ts';

const PDF_CONTENT = Buffer.from('%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\n%%EOF\n');

const admin = await createAdminClient();
const inspector = await createSignedInClient({ roles: ['inspector'] });

function uploadManual({
  client = admin,
  content = PDF_CONTENT,
  title = `Manual ${getNextSequenceNumber()}`,
} = {}) {
  return client
    .post('/admin/manuals')
    .field({ model: 'PM-75', title })
    .attach('file', content, 'manual.pdf');
}

async function listStoredFiles() {
  const options = { recursive: true, withFileTypes: true };
  const entries = await readdir(context.config.mediaDirectory, options);
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

async function writeSourceFile() {
  const filePath = path.join(context.config.mediaDirectory, `${getNextSequenceNumber()}.pdf`);
  await writeFile(filePath, PDF_CONTENT);
  return filePath;
}

it('lists an uploaded manual with its size', async () => {
  await uploadManual({ title: '使用说明书' }).expect(201);

  const response = await inspector.get('/manuals');

  expect(response.body.items).toContainEqual(
    expect.objectContaining({ model: 'PM-75', title: '使用说明书', sizeBytes: PDF_CONTENT.length }),
  );
});

it('serves the uploaded bytes at the path of the manual', async () => {
  const manual = (await uploadManual()).body;

  const response = await inspector.get(manual.path).expect('Content-Type', 'application/pdf');

  expect(response.body).toEqual(PDF_CONTENT);
});

it('refuses a download without a token', async () => {
  const manual = (await uploadManual()).body;

  expect((await createClient().get(manual.path)).status).toBe(401);
});

it('refuses an upload by a user who is not an administrator', async () => {
  expect((await uploadManual({ client: inspector })).status).toBe(403);
});

it.each([
  ['HTML named .pdf', Buffer.from('<html>%%EOF</html>'), 'Expected a PDF file'],
  ['an empty file', Buffer.alloc(0), 'Expected a PDF file'],
  ['a truncated PDF', PDF_CONTENT.subarray(0, 30), 'The PDF is truncated: no %%EOF marker'],
])('refuses %s and stores nothing', async (_description, content, message) => {
  const filesBefore = await listStoredFiles();

  const response = await uploadManual({ content }).expect(422);

  expect(response.body.errors).toEqual([{ path: 'file', message }]);
  expect(await listStoredFiles()).toEqual(filesBefore);
});

it('refuses a title that the model already has in another case', async () => {
  await uploadManual({ title: 'Parts list' });

  const response = await uploadManual({ title: 'PARTS LIST' });

  expect(response.body).toMatchObject({ status: 409, code: 'duplicate_value' });
});

it('deletes a manual together with its file', async () => {
  const manual = (await uploadManual()).body;

  await admin.delete(`/admin/manuals/${manual.id}`).expect(204);

  expect((await inspector.get(manual.path)).status).toBe(404);
  expect(await listStoredFiles()).not.toContain(`${manual.id}.pdf`);
});

it('leaves a local source file in place', async () => {
  const filePath = await writeSourceFile();

  await createManual(context, { model: 'PM-37', title: 'Wiring' }, filePath);

  expect(existsSync(filePath)).toBe(true);
});

it('refuses a local file above the size limit', async () => {
  const filePath = await writeSourceFile();
  await truncate(filePath, MAX_MANUAL_BYTES + 1);

  const creation = createManual(context, { model: 'PM-37', title: 'Scans' }, filePath);

  await expect(creation).rejects.toMatchObject({ code: 'payload_too_large' });
});
