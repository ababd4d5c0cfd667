import { act, screen } from '@testing-library/react-native';
import * as appTextModule from '../../src/components/display/AppText';
import { buildDevice } from '../support/records';
import { readAllStoredText } from '../support/storage';
import { buildModel, buildSample } from '../support/telemetryRecords';
import { launchApp, pressButton } from '../support/testApp';

const POLL_INTERVAL_MS = 5000;

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function openLiveDevice() {
  const device = buildDevice();
  const samples = [buildSample(5, { pressureBar: 7.1 })];
  const app = await launchApp({
    path: `devices/${device.id}`,
    records: { devices: [device], models: [buildModel()], samples: { [device.id]: samples } },
  });
  await screen.findByText('7.1 bar');
  await advanceTime(1000);

  const listPolls = () => app.getRequests('getTelemetry').filter(({ query }) => !query.range);
  return { app, samples, listPolls };
}

async function pollNewSample(samples) {
  samples.push(buildSample(0, { pressureBar: 7.9 }));
  await advanceTime(POLL_INTERVAL_MS);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('appends a new sample to the curve within 5 s', async () => {
  const { samples } = await openLiveDevice();

  await pollNewSample(samples);

  expect(
    screen.getByLabelText(/Minimum 7.1 bar, average 7.5 bar, maximum 7.9 bar/),
  ).toBeOnTheScreen();
});

it('requests only the samples after the newest one', async () => {
  const { samples, listPolls } = await openLiveDevice();

  await advanceTime(POLL_INTERVAL_MS);

  expect(listPolls().map(({ query }) => query)).toEqual([{}, { since: samples[0].ts }]);
});

it('starts a new window after a pause of more than 10 minutes', async () => {
  const { listPolls } = await openLiveDevice();

  jest.setSystemTime(Date.now() + 11 * 60_000);
  await advanceTime(POLL_INTERVAL_MS);

  expect(listPolls().map(({ query }) => query)).toEqual([{}, {}]);
});

it('stops polling while another screen is in front', async () => {
  const { listPolls } = await openLiveDevice();

  await pressButton('Alerts');
  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(listPolls()).toHaveLength(1);
});

it('keeps counting the age of the readings while a poll hangs', async () => {
  const { app } = await openLiveDevice();

  app.server.delayMs = 14_000;
  await advanceTime(2 * POLL_INTERVAL_MS);

  expect(screen.getByText(/^Updated 1\d s ago/)).toBeOnTheScreen();
});

it('leaves AsyncStorage unchanged', async () => {
  const { samples } = await openLiveDevice();
  const storedText = await readAllStoredText();

  await pollNewSample(samples);

  expect(await readAllStoredText()).toBe(storedText);
});

it('re-renders only the cards and the curve', async () => {
  // Every part of the screen renders its text through AppText.
  const renderText = jest.spyOn(appTextModule, 'AppText');
  const { samples } = await openLiveDevice();
  renderText.mockClear();

  await pollNewSample(samples);

  const renderedLabels = renderText.mock.calls
    .map(([{ children }]) => children)
    .filter((text) => typeof text === 'string' && /^(?!Updated)[A-Z]/.test(text));
  expect([...new Set(renderedLabels)]).toEqual([
    'Pressure',
    'Discharge temperature',
    'Current',
    'Frequency',
    'Run hours',
    'Live · last 10 min',
    'Pressure, bar',
  ]);
});
