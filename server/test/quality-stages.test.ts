import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createSignedInClient, getItemIds } from './support/factories.ts';
import { uploadPhoto, uploadVideo } from './support/media.ts';
import {
  addPhoto,
  addPhotos,
  createFile,
  createFileWithCompleteStage,
  getProcessStage,
  inspector,
  otherInspector,
  postOperation,
  postTransition,
} from './support/quality.ts';

const engineer = await createSignedInClient();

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
