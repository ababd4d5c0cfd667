import { CanceledError } from 'axios';
import { describeEntryFailure } from '../../src/sync/operations/registry';
import { buildResponse, createTestQueue, throwNetworkError } from '../support/testQueue';

// Shorter than the shortest backoff.
const FIRST_ATTEMPT_MS = 500;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Makes the first attempt to send a defect. `handlers` replaces the server, by request number. */
async function sendDefect(photoCount, handlers = {}) {
  const requests = [];
  const phone = createTestQueue((config, forwardRequest) => {
    requests.push(config);
    return (handlers[requests.length] ?? forwardRequest)(config);
  });
  const operation = await phone.enqueueDefect({ photoCount });
  await jest.advanceTimersByTimeAsync(FIRST_ATTEMPT_MS);
  return { phone, operation, requests };
}

function refuseAsCorrupt(config) {
  return buildResponse(config, 422, { code: 'corrupt_media' });
}

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new CanceledError()));
  });
}

describe('nine photos named image.jpg, of which the fifth fails once', () => {
  it('stays pending with all its files', async () => {
    const { phone } = await sendDefect(9, { 5: throwNetworkError });

    expect(phone.server.records.defects).toEqual([]);
    expect(phone.getEntries()).toMatchObject([{ rejection: null }]);
    expect(phone.files.contents.size).toBe(9);
  });

  it('resumes at the fifth after a restart', async () => {
    const { phone, operation } = await sendDefect(9, { 5: throwNetworkError });

    phone.reopenQueue();
    await jest.advanceTimersByTimeAsync(FIRST_ATTEMPT_MS);

    const uploads = phone.server.requests.filter(
      ({ operationId }) => operationId === 'uploadMedia',
    );
    expect(uploads.map(({ body }) => body.get('id'))).toEqual(
      operation.attachments.map(({ id }) => id),
    );
    expect(new Set(uploads.map(({ body }) => body.get('file'))).size).toBe(9);
    expect(phone.server.records.defects[0].media).toHaveLength(9);
  });
});

describe('local files', () => {
  it('are kept while the server has the uploads but not the record', async () => {
    const { phone } = await sendDefect(2, { 3: throwNetworkError });

    expect(phone.files.contents.size).toBe(2);
  });

  it('are deleted once the server has the record', async () => {
    const { phone } = await sendDefect(2);

    expect(phone.files.contents.size).toBe(0);
  });

  it('are deleted with a discarded entry', async () => {
    const { phone, operation } = await sendDefect(2, { 2: refuseAsCorrupt });

    await phone.queue.discardEntry(operation.id);

    expect(phone.files.contents.size).toBe(0);
  });

  it('are deleted when an edit drops them', async () => {
    const { phone, operation } = await sendDefect(2, { 2: refuseAsCorrupt });
    const [keptAttachment] = operation.attachments;

    await phone.queue.enqueue({ ...operation, attachments: [keptAttachment] });

    expect([...phone.files.contents.keys()]).toEqual([keptAttachment.filePath]);
  });
});

describe('failures', () => {
  it.each([
    [422, { code: 'corrupt_media' }, 'Photo 2 is damaged'],
    [413, '<html>Too large</html>', 'Photo 2 is too large for the server'],
    [403, { code: 'forbidden' }, "Your role doesn't include this"],
  ])('explains an upload refused with status %i', async (status, body, expectedText) => {
    const { phone } = await sendDefect(2, { 2: (config) => buildResponse(config, status, body) });

    expect(describeEntryFailure(phone.getEntries()[0])).toContain(expectedText);
  });

  it('names a file that is missing from the phone', async () => {
    const { phone, operation } = await sendDefect(2, { 1: throwNetworkError });
    await phone.files.deleteFile(operation.attachments[1].filePath);

    await jest.advanceTimersByTimeAsync(5000);

    expect(describeEntryFailure(phone.getEntries()[0])).toContain(
      'Photo 2 is no longer on this phone',
    );
  });

  it('does not count a 200 without a path as an upload', async () => {
    const { phone } = await sendDefect(1, { 1: (config) => buildResponse(config, 200, {}) });

    await jest.advanceTimersByTimeAsync(5000);

    expect(phone.server.records.defects).toMatchObject([{ media: [{ kind: 'photo' }] }]);
  });

  it('uploads again on Retry if the server has lost the uploads', async () => {
    const { phone, operation } = await sendDefect(1, { 2: throwNetworkError });
    phone.server.records.uploads = [];
    await jest.advanceTimersByTimeAsync(5000);

    await phone.queue.retryEntry(operation.id);
    await jest.advanceTimersByTimeAsync(FIRST_ATTEMPT_MS);

    expect(phone.server.records.defects).toMatchObject([{ media: [{ kind: 'photo' }] }]);
  });
});

describe('a running upload', () => {
  it('reports its progress', async () => {
    const { phone, requests } = await sendDefect(1, { 1: waitForAbort });

    requests[0].onUploadProgress({ progress: 0.4 });

    expect(phone.queue.store.getState().activeUpload.fraction).toBe(0.4);
  });

  it('is repeated after 45 s without progress', async () => {
    const { phone } = await sendDefect(1, { 1: waitForAbort });

    await jest.advanceTimersByTimeAsync(48_000);

    expect(phone.server.records.defects).toHaveLength(1);
  });

  it('has no time limit while it makes progress', async () => {
    const { requests } = await sendDefect(1, { 1: waitForAbort });

    for (let percent = 1; percent <= 20; percent += 1) {
      await jest.advanceTimersByTimeAsync(30_000);
      requests[0].onUploadProgress({ progress: percent / 100 });
    }

    expect(requests.map(({ timeout }) => timeout)).toEqual([0]);
  });

  it('is aborted when the queue closes', async () => {
    const { phone, requests } = await sendDefect(1, { 1: waitForAbort });

    phone.queue.close();

    expect(requests[0].signal.aborted).toBe(true);
  });
});

it.each([1, 2])(
  'starts no request if the queue closes after upload %i of 2',
  async (uploadCount) => {
    const phone = createTestQueue();
    await phone.enqueueDefect({ photoCount: 2 });
    phone.queue.store.subscribe(({ entries: [entry] }) => {
      if (Object.keys(entry.uploadedPaths).length === uploadCount) phone.queue.close();
    });

    await jest.advanceTimersByTimeAsync(600_000);

    expect(phone.server.requests).toHaveLength(uploadCount);
  },
);
