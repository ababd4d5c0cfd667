import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import { join } from 'node:path';
import { MovOutputFormat, Mp4OutputFormat } from 'mediabunny';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { mediaJobs } from '../src/modules/media/jobs.ts';
import { getTemporaryDirectory } from '../src/storage/files.ts';
import { DAY_MS } from '../src/utils/dates.ts';
import { createSignedInClient } from './support/factories.ts';
import {
  buildPhoto,
  buildVideo,
  createImage,
  postMedia,
  uploadPhoto,
  uploadVideo,
} from './support/media.ts';
import { context, createClient, server, setCurrentTime } from './support/server.ts';

const engineer = await createSignedInClient();

async function listStoredFiles() {
  const options = { recursive: true, withFileTypes: true };
  const entries = await readdir(context.config.mediaDirectory, options);
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name)
    .sort();
}

async function readServedMetadata(content, pathSuffix = '') {
  const { path } = (await postMedia(engineer, content).expect(201)).body;
  return sharp((await engineer.get(path + pathSuffix).expect(200)).body).metadata();
}

function createBlankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } });
}

function truncateContent(content) {
  return content.subarray(0, Math.floor(content.length * 0.9));
}

describe('photos', () => {
  it('serves a photo with EXIF orientation 6 upright at 1600 px', async () => {
    const photo = createBlankImage(2576, 1932).withMetadata({ orientation: 6 }).jpeg();

    const { width, height, orientation } = await readServedMetadata(await photo.toBuffer());

    expect({ width, height, orientation }).toEqual({ width: 1200, height: 1600 });
  });

  it('does not enlarge a small photo', async () => {
    const photo = await buildPhoto({ width: 64, height: 48 });

    expect(await readServedMetadata(photo)).toMatchObject({ width: 64, height: 48 });
  });

  it('removes the location metadata', async () => {
    const location = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 18/1 0/1' } };
    const photo = await createImage().withExif(location).jpeg().toBuffer();

    expect((await readServedMetadata(photo)).exif).toBeUndefined();
  });

  it.each(['png', 'webp'])('converts a %s photo to JPEG', async (format) => {
    const photo = await createImage().toFormat(format).toBuffer();

    expect((await readServedMetadata(photo)).format).toBe('jpeg');
  });

  it('serves a square thumbnail', async () => {
    const metadata = await readServedMetadata(await buildPhoto(), '/thumbnail');

    expect(metadata).toMatchObject({ width: 320, height: 320 });
  });
});

describe('videos', () => {
  it('detects QuickTime by content, whatever the file name claims', async () => {
    const video = await buildVideo({ format: new MovOutputFormat() });

    const { body } = await postMedia(engineer, video);

    expect(body).toMatchObject({ kind: 'video', durationSeconds: 3 });
    expect((await engineer.get(body.path)).type).toBe('video/quicktime');
  });

  it('accepts a video that is one second over the limit', async () => {
    const response = await postMedia(engineer, await buildVideo({ durationSeconds: 61 }));

    expect(response.status).toBe(201);
  });

  it("accepts a video that ends with a camera's trailer", async () => {
    const video = Buffer.concat([await buildVideo(), Buffer.from('vendor trailer')]);

    expect((await postMedia(engineer, video)).status).toBe(201);
  });

  it('serves a byte range', async () => {
    const video = await buildVideo();
    const { path } = (await postMedia(engineer, video)).body;

    const response = await engineer.get(path).set('Range', 'bytes=4-19');

    expect(response.status).toBe(206);
    expect(response.body).toEqual(video.subarray(4, 20));
  });

  it('has no thumbnail', async () => {
    const path = await uploadVideo(engineer);

    expect((await engineer.get(`${path}/thumbnail`)).body.code).toBe('not_found');
  });
});

describe('refused uploads', () => {
  const buildIndexLastVideo = () =>
    buildVideo({ format: new Mp4OutputFormat({ fastStart: false }) });
  const buildPng = () => createImage().png().toBuffer();

  it.each([
    ['text', 'unsupported_media_type', () => Buffer.from('not a photo')],
    ['an SVG', 'unsupported_media_type', () => Buffer.from('<svg width="9" height="9"/>')],
    ['an empty file', 'unsupported_media_type', () => Buffer.alloc(0)],
    ['a truncated JPEG', 'corrupt_media', () => buildPhoto().then(truncateContent)],
    ['a truncated PNG', 'corrupt_media', () => buildPng().then(truncateContent)],
    ['a video with truncated frames', 'corrupt_media', () => buildVideo().then(truncateContent)],
    [
      'a video with a truncated index',
      'corrupt_media',
      () => buildIndexLastVideo().then(truncateContent),
    ],
    ['a 62 s video', 'video_too_long', () => buildVideo({ durationSeconds: 62 })],
    ['56 megapixels', 'photo_too_large', () => createBlankImage(8000, 7000).jpeg().toBuffer()],
    ['one byte over 50 MB', 'payload_too_large', () => Buffer.alloc(50 * 1024 * 1024 + 1)],
  ])('refuses %s as %s and leaves no file', async (_name, expectedCode, buildContent) => {
    const filesBefore = await listStoredFiles();

    const response = await postMedia(engineer, await buildContent());

    expect(response.body.code).toBe(expectedCode);
    expect(await listStoredFiles()).toEqual(filesBefore);
  });

  it('leaves no file when the connection breaks during the upload', async () => {
    const filesBefore = await listStoredFiles();
    const request = http.request(`http://127.0.0.1:${server.address().port}/media`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${engineer.token}`,
        'Content-Type': 'multipart/form-data; boundary=part',
      },
    });
    request.on('error', () => undefined);
    request.write('--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
    request.write(await buildPhoto());
    await vi.waitFor(async () => expect(await listStoredFiles()).not.toEqual(filesBefore), 10_000);

    request.destroy();

    await vi.waitFor(async () => expect(await listStoredFiles()).toEqual(filesBefore), 10_000);
  });
});

describe('repeated uploads', () => {
  it('returns one path for simultaneous uploads of one id', async () => {
    const [id, photo] = [randomUUID(), await buildPhoto()];

    const responses = await Promise.all([1, 2, 3].map(() => postMedia(engineer, photo, id)));

    expect(responses.map(({ body }) => body.path)).toEqual(Array(3).fill(`/media/${id}`));
  });

  it('refuses other content under a used id and keeps the first file', async () => {
    const [id, video] = [randomUUID(), await buildVideo()];
    const { path } = (await postMedia(engineer, video, id)).body;

    const response = await postMedia(engineer, await buildPhoto(), id);

    expect(response.status).toBe(409);
    expect((await engineer.get(path)).body).toEqual(video);
  });

  it("refuses another user's id", async () => {
    const [id, photo] = [randomUUID(), await buildPhoto()];
    await postMedia(engineer, photo, id);

    expect((await postMedia(await createSignedInClient(), photo, id)).status).toBe(409);
  });
});

describe('access', () => {
  it.each(['', '/thumbnail'])(
    'hides <path>%s of an unattached upload from others',
    async (suffix) => {
      const path = await uploadPhoto(engineer);
      const otherEngineer = await createSignedInClient();

      expect((await otherEngineer.get(path + suffix)).status).toBe(404);
    },
  );

  it('requires a token for a download', async () => {
    expect((await createClient().get(await uploadPhoto(engineer))).status).toBe(401);
  });

  it('does not let sales upload', async () => {
    const sales = await createSignedInClient({ roles: ['sales'] });

    expect((await postMedia(sales, await buildPhoto())).status).toBe(403);
  });
});

describe('cleanup job', () => {
  async function runJobsAfter(dayCount) {
    setCurrentTime(Date.now() + dayCount * DAY_MS);
    for (const job of mediaJobs) await job.run(context);
  }

  async function createTemporaryFile(fileName) {
    const directory = getTemporaryDirectory(context.config);
    await mkdir(directory, { recursive: true });
    await writeFile(join(directory, fileName), '');
    onTestFinished(() => rm(join(directory, fileName), { force: true }));
  }

  it('deletes a temporary file that is older than a day', async () => {
    await createTemporaryFile('stale');

    await runJobsAfter(2);

    expect(await listStoredFiles()).not.toContain('stale');
  });

  it('keeps the temporary file of a running upload', async () => {
    await createTemporaryFile('recent');

    await runJobsAfter(0);

    expect(await listStoredFiles()).toContain('recent');
  });

  it('keeps an unattached upload after a year', async () => {
    await uploadPhoto(engineer);
    const filesBefore = await listStoredFiles();

    await runJobsAfter(365);

    expect(await listStoredFiles()).toEqual(filesBefore);
  });
});
