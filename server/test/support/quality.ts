import { randomUUID } from 'node:crypto';
import { buildDevice, createSignedInClient } from './factories.ts';
import { uploadPhoto } from './media.ts';

export const inspector = await createSignedInClient({ roles: ['inspector'], name: 'Hana Novak' });
export const otherInspector = await createSignedInClient({
  roles: ['inspector'],
  name: 'Ivan Petrov',
});

export function registerDevice(
  { qrCode, serialNo, model, isNewSeries = false },
  client = inspector,
) {
  const registration = { serialNo, model, isNewSeries };
  return client.post('/quality-files').send({ id: randomUUID(), qrCode, registration });
}

export async function createFile(overrides) {
  return (await registerDevice(buildDevice(overrides)).expect(201)).body;
}

export function postOperation(path, { qrCode }, body, client = inspector) {
  return client
    .post(`/quality-files/${path}`)
    .send({ id: randomUUID(), qrCode, stage: 'process', ...body });
}

export async function addPhoto(file, overrides) {
  return postOperation('photos', file, {
    component: 'Air end',
    path: await uploadPhoto(inspector),
    ...overrides,
  });
}

export function postTransition(action, file, overrides, client) {
  return postOperation(
    `stages/${action}`,
    file,
    { occurredAt: '2026-01-05T08:00:00Z', ...overrides },
    client,
  );
}

export function addPhotos(file, { stage, components }) {
  return Promise.all(components.map((component) => addPhoto(file, { stage, component })));
}

export async function createFileWithCompleteStage(completion) {
  const file = await createFile();
  await addPhotos(file, file.stages[0]);
  return (await postTransition('complete', file, completion).expect(200)).body;
}

export function getProcessStage(response) {
  return response.body.stages[0];
}
