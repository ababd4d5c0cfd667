// QUEUE_SCHEDULE_COUNT and QUEUE_SCHEDULE_SEED select how many and which random schedules run.
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { buildAlert } from '../support/records';
import { buildResponse, createTestQueue, throwNetworkError } from '../support/testQueue';

const SCHEDULE_COUNT = Number(process.env.QUEUE_SCHEDULE_COUNT ?? 300);
const SEED = Number(process.env.QUEUE_SCHEDULE_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SCHEDULE_COUNT * 200;
const SIGN_IN_MS = 100;
const SLOW_REQUEST_MS = 3000;

function waitForTimer(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** What can happen to one request. */
const NETWORK_OUTCOMES = {
  delivered: (config, forwardRequest) => forwardRequest(config),
  delayed: (config, forwardRequest) =>
    waitForTimer(SLOW_REQUEST_MS).then(() => forwardRequest(config)),
  offline: throwNetworkError,
  responseLost: (config, forwardRequest) => forwardRequest(config).then(throwNetworkError),
  gatewayTimeout: (config, forwardRequest) =>
    forwardRequest(config).then(() => buildResponse(config, 504, '<html>')),
  serverError: (config) => buildResponse(config, 500, {}),
  rateLimited: (config) => buildResponse(config, 429, {}),
  unauthorized: (config) => buildResponse(config, 401, {}),
  captivePortal: (config) => buildResponse(config, 200, '<html>'),
};

const actionArbitrary = fc.record({
  type: fc.constantFrom('logDefect', 'logDefect', 'acknowledge', 'crash', 'signInAgain', 'flush'),
  photoCount: fc.nat(3),
  // Short pauses end between the steps of a delivery, and long ones let a backoff elapse.
  pauseMs: fc.oneof(fc.nat(15), fc.nat(5000)),
});

const scheduleArbitrary = fc.record({
  actions: fc.array(actionArbitrary, { minLength: 3, maxLength: 12 }),
  networkOutcomes: fc.array(
    fc.oneof(fc.constant('delivered'), fc.constantFrom(...Object.keys(NETWORK_OUTCOMES))),
    { maxLength: 25, size: 'max' },
  ),
  storageFailures: fc.array(fc.constantFrom(false, false, true), { maxLength: 25, size: 'max' }),
});

/** Puts a timer before and after `runStep`, so that a crash can fall on either side of its effect. */
async function runBetweenTimers(runStep) {
  await waitForTimer(1);
  const result = await runStep();
  await waitForTimer(1);
  return result;
}

/** Replaces AsyncStorage with an empty one whose nth write fails if `failures[n]` is true. */
function installFaultyStorage(failures) {
  const values = new Map();
  const remainingFailures = [...failures];
  const runWrite = (applyChange) =>
    runBetweenTimers(() => {
      if (remainingFailures.shift()) throw new Error('Disk full');
      applyChange();
    });

  Object.assign(AsyncStorage, {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => runWrite(() => values.set(key, value)),
    removeItem: (key) => runWrite(() => values.delete(key)),
  });
  return values;
}

/** Runs the actions, and then the queue until it is idle. Faults end when their lists run out. */
async function runSchedule({ actions, networkOutcomes, storageFailures }) {
  const storedValues = installFaultyStorage(storageFailures);
  const remainingOutcomes = [...networkOutcomes];
  const phone = createTestQueue((config, forwardRequest) =>
    runBetweenTimers(() =>
      NETWORK_OUTCOMES[remainingOutcomes.shift() ?? 'delivered'](config, forwardRequest),
    ),
  );
  const alert = buildAlert(phone.device);
  phone.server.records.alerts.push(alert);
  const submissions = [];

  function submitOperation(operation) {
    const photos = operation.attachments?.map(({ filePath }) => phone.files.contents.get(filePath));
    const submission = { ...operation, photos, isConfirmed: false };
    submissions.push(submission);
    phone.queue.enqueue(operation).then(
      () => Object.assign(submission, { isConfirmed: true }),
      () => undefined,
    );
  }

  const runners = {
    logDefect: async ({ photoCount }) =>
      submitOperation(await phone.buildDefectOperation({ photoCount })),
    // Acknowledgements of one alert share an ordering key.
    acknowledge: () => {
      const id = crypto.randomUUID();
      submitOperation({ id, type: 'acknowledgeAlert', payload: { alert, note: id } });
    },
    // Every unfinished step waits on a timer, so clearing the timers ends the process.
    crash: () => {
      jest.clearAllTimers();
      phone.reopenQueue();
    },
    // A slow request of the closed queue can finish beside the new queue.
    signInAgain: async () => {
      phone.queue.close();
      await jest.advanceTimersByTimeAsync(SIGN_IN_MS);
      phone.reopenQueue();
    },
    flush: () => void phone.queue.flush(),
  };
  for (const action of actions) {
    await runners[action.type](action);
    await jest.advanceTimersByTimeAsync(action.pauseMs);
  }
  await jest.runAllTimersAsync();
  return { phone, submissions, storedValues };
}

function listRequestBodies({ server }, operationId) {
  return server.requests
    .filter((request) => request.operationId === operationId)
    .map(({ body }) => body);
}

function expectDefectStoredOnce(phone, { id, photos, attachments }) {
  const { defects, uploads } = phone.server.records;
  const readContent = ({ path }) => uploads.find((upload) => upload.path === path).content;
  const storedDefects = defects.filter((defect) => defect.id === id);
  const bodies = listRequestBodies(phone, 'createDefect').filter((body) => body.id === id);

  expect(storedDefects.map(({ media }) => media.map(readContent))).toEqual([photos]);
  // The real server treats only an identical request as a repeat.
  expect(new Set(bodies.map((body) => JSON.stringify(body))).size).toBe(1);
  expect(uploads.filter(({ content }) => photos.includes(content))).toHaveLength(photos.length);
  expect(attachments.filter(({ filePath }) => phone.files.contents.has(filePath))).toEqual([]);
}

function expectAcknowledgementsInOrder(phone, acknowledgements) {
  const expectedNotes = acknowledgements.map(({ payload }) => payload.note);
  const notes = new Set(listRequestBodies(phone, 'acknowledgeAlert').map(({ note }) => note));

  expect([...notes].filter((note) => expectedNotes.includes(note))).toEqual(expectedNotes);
}

async function verifySchedule(schedule) {
  const { phone, submissions, storedValues } = await runSchedule(schedule);
  const listConfirmed = (type) =>
    submissions.filter((submission) => submission.isConfirmed && submission.type === type);
  const submittedIds = submissions.map(({ id }) => id);

  for (const defect of listConfirmed('createDefect')) expectDefectStoredOnce(phone, defect);
  expectAcknowledgementsInOrder(phone, listConfirmed('acknowledgeAlert'));
  expect(phone.server.records.defects.filter(({ id }) => !submittedIds.includes(id))).toEqual([]);
  expect([...storedValues.keys()]).toEqual([]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it(
  'stores every confirmed operation exactly once, through failures, lost responses and restarts',
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, verifySchedule), {
      numRuns: SCHEDULE_COUNT,
      seed: SEED,
    }),
  TIMEOUT_MS,
);
