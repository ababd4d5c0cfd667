import AsyncStorage from '@react-native-async-storage/async-storage';
import { createRetrySchedule } from '../../src/sync/queue/retrySchedule';
import { buildAlert, buildDevice } from '../support/records';
import { buildResponse, createTestQueue } from '../support/testQueue';

// Shorter than the shortest backoff.
const FIRST_ATTEMPT_MS = 500;
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createQueueWithRejectedDefect() {
  const phone = createTestQueue();
  phone.server.refuse('createDefect', 422);
  const operation = await phone.enqueueDefect();
  await jest.advanceTimersByTimeAsync(FIRST_ATTEMPT_MS);
  phone.server.refusals.clear();
  return { phone, operation };
}

async function createQueueWithOfflineDefect() {
  const phone = createTestQueue();
  phone.server.isOffline = true;
  const operation = await phone.enqueueDefect();
  await jest.advanceTimersByTimeAsync(FIRST_ATTEMPT_MS);
  return { phone, operation };
}

describe('rejections', () => {
  it('sends the other 19 of 20 entries when the first gets 422', async () => {
    const phone = createTestQueue((config, forwardRequest) =>
      config.data.includes('Refused') ? buildResponse(config, 422, {}) : forwardRequest(config),
    );
    await phone.enqueueDefect({ description: 'Refused' });
    for (let index = 0; index < 19; index += 1) await phone.enqueueDefect();

    await jest.advanceTimersByTimeAsync(FIRST_ATTEMPT_MS);

    expect(phone.server.records.defects).toHaveLength(19);
    expect(phone.getEntries()).toMatchObject([
      { payload: { description: 'Refused' }, rejection: { status: 422 } },
    ]);
  });

  it('sends a rejected entry once it is edited', async () => {
    const { phone, operation } = await createQueueWithRejectedDefect();

    await phone.enqueueDefect({ id: operation.id, description: 'Corrected' });
    await jest.advanceTimersByTimeAsync(FIRST_ATTEMPT_MS);

    expect(phone.server.records.defects).toMatchObject([
      { id: operation.id, description: 'Corrected' },
    ]);
  });

  it('does not resend a rejected entry after a restart', async () => {
    const { phone } = await createQueueWithRejectedDefect();

    phone.reopenQueue();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(phone.server.requests).toHaveLength(1);
  });

  it('holds back a later entry with the same ordering key', async () => {
    const phone = createTestQueue();
    const unknownAlert = buildAlert(buildDevice());
    for (const note of ['first', 'second']) {
      await phone.queue.enqueue({
        id: note,
        type: 'acknowledgeAlert',
        payload: { alert: unknownAlert, note },
      });
    }

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(phone.server.requests).toMatchObject([{ body: { note: 'first' } }]);
  });
});

describe('unknown outcomes', () => {
  it.each([
    [408, {}],
    [429, {}],
    [503, {}],
    [200, '<html>Wi-Fi sign-in</html>'],
    [200, { portal: 'login' }],
    [404, '<html>Not found</html>'],
  ])('retries after status %i with the body %j', async (status, body) => {
    const handleRequest = jest.fn((config, forwardRequest) => forwardRequest(config));
    handleRequest.mockImplementationOnce((config) => buildResponse(config, status, body));
    const phone = createTestQueue(handleRequest);

    await phone.enqueueDefect();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(phone.server.records.defects).toHaveLength(1);
  });

  it('repeats the identical request while responses are lost', async () => {
    const phone = createTestQueue();
    phone.server.lostResponses.add('createDefect');

    await phone.enqueueDefect();
    await jest.advanceTimersByTimeAsync(15_000);

    const [firstRequest, ...repeatedRequests] = phone.server.requests;
    expect(repeatedRequests.slice(0, 3)).toEqual(Array(3).fill(firstRequest));
  });

  it('refuses to change the entry', async () => {
    const { phone, operation } = await createQueueWithOfflineDefect();

    await expect(phone.enqueueDefect({ id: operation.id, description: 'Changed' })).rejects.toThrow(
      'read-only',
    );
  });

  it('refuses to discard the entry', async () => {
    const { phone, operation } = await createQueueWithOfflineDefect();

    await expect(phone.queue.discardEntry(operation.id)).rejects.toThrow('not a rejected entry');
  });
});

describe('backoff', () => {
  it.each([
    [0, [1, 2, 4, 8, 16, 32, 60, 60]],
    [1, [2, 4, 8, 16, 32, 64, 120, 120]],
  ])('with jitter %i waits %j seconds', (jitter, expectedDelays) => {
    const random = jest.spyOn(Math, 'random').mockReturnValue(jitter);
    const schedule = createRetrySchedule();

    const delays = expectedDelays.map(() => {
      schedule.recordFailure('entry');
      return schedule.getDelay('entry') / 1000;
    });
    random.mockRestore();

    expect(delays).toEqual(expectedDelays);
  });

  it('still retries by itself after eight hours offline', async () => {
    const { phone } = await createQueueWithOfflineDefect();
    await jest.advanceTimersByTimeAsync(8 * HOUR_MS);

    phone.server.isOffline = false;
    await jest.advanceTimersByTimeAsync(121_000);

    expect(phone.server.records.defects).toHaveLength(1);
  });

  it('is skipped by a flush', async () => {
    const { phone } = await createQueueWithOfflineDefect();
    phone.server.isOffline = false;

    await phone.queue.flush();
    await jest.advanceTimersByTimeAsync(10);

    expect(phone.server.records.defects).toHaveLength(1);
  });
});

describe('storage', () => {
  async function restartWithReadError(methodName) {
    const { phone } = await createQueueWithOfflineDefect();
    const readError = new Error('Disk I/O error');
    // A failed read is retried once.
    AsyncStorage[methodName].mockRejectedValueOnce(readError).mockRejectedValueOnce(readError);
    phone.reopenQueue();
    phone.server.isOffline = false;
    await jest.advanceTimersByTimeAsync(FIRST_ATTEMPT_MS);
    return phone;
  }

  it.each(['getAllKeys', 'getItem'])(
    'reports a failed %s instead of an empty queue',
    async (methodName) => {
      const phone = await restartWithReadError(methodName);

      expect(phone.queue.store.getState().hasReadError).toBe(true);
    },
  );

  it('sends an entry once it can be read again', async () => {
    const phone = await restartWithReadError('getItem');

    await phone.queue.flush();
    await jest.advanceTimersByTimeAsync(FIRST_ATTEMPT_MS);

    expect(phone.server.records.defects).toHaveLength(1);
  });

  it('keeps an entry of a newer format while it sends the others', async () => {
    const { phone } = await createQueueWithOfflineDefect();
    const newerKey = `${(await AsyncStorage.getAllKeys())[0]}-newer`;
    await AsyncStorage.setItem(newerKey, JSON.stringify({ formatVersion: 99, record: {} }));
    phone.server.isOffline = false;

    phone.reopenQueue();
    await jest.advanceTimersByTimeAsync(FIRST_ATTEMPT_MS);

    expect(await AsyncStorage.getAllKeys()).toEqual([newerKey]);
  });

  it('does not accept an operation that cannot be written', async () => {
    const phone = createTestQueue();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

    await expect(phone.enqueueDefect()).rejects.toThrow('Disk full');

    expect(phone.getEntries()).toEqual([]);
  });
});
