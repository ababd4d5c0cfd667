import { screen } from '@testing-library/react-native';
import { buildAlert, buildDevice } from '../support/records';
import { waitForStoredText } from '../support/storage';
import { buildSample, getPastTimestamp } from '../support/telemetryRecords';
import { enterText, launchApp, pressButton, waitForTextRemoval } from '../support/testApp';

async function openAlert(overrides = {}, { samples = [], roles, ...records } = {}) {
  const device = buildDevice();
  const alert = buildAlert(device, overrides);
  const app = await launchApp({
    path: `alerts/${alert.id}`,
    roles,
    records: { devices: [device], alerts: [alert], samples: { [device.id]: samples }, ...records },
  });
  await screen.findByText('Timeline');
  return { app, alert };
}

async function acknowledgeAlert(note) {
  await pressButton('Acknowledge');
  await enterText('Note', note);
  await pressButton('Acknowledge');
}

it('charts the samples around the moment that the alert was raised', async () => {
  const samples = [
    buildSample(3700, { tempC: 90 }),
    buildSample(3600, { tempC: 104 }),
    buildSample(5, { tempC: 60 }),
  ];

  await openAlert({ raisedAt: getPastTimestamp(3600) }, { samples });

  expect(
    await screen.findByLabelText(/Minimum 90 °C, .* maximum 104 °C. Limit 100 °C/),
  ).toBeOnTheScreen();
});

it('keeps a pressure just below its limit distinct from the limit', async () => {
  await openAlert({ type: 'low_air', measuredValue: 6.98, limitValue: 7 });

  expect(screen.getByText('6.98 bar')).toBeOnTheScreen();
});

it('shows who acknowledged the alert and their note', async () => {
  const { alert } = await openAlert();

  await acknowledgeAlert('Cleaned the cooler');

  await screen.findByText('Acknowledged by Mei Lin');
  await waitForTextRemoval('Your acknowledgement');
  expect(screen.getByText('Cleaned the cooler')).toBeOnTheScreen();
  expect(alert.status).toBe('acknowledged');
});

it('shows an offline acknowledgement as pending', async () => {
  const { app } = await openAlert();
  app.server.isOffline = true;

  await acknowledgeAlert('Cleaned the cooler');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('keeps the note of a rejected acknowledgement and leaves the alert open', async () => {
  const { app } = await openAlert();
  app.server.refuse('acknowledgeAlert', 422);

  await acknowledgeAlert('Cleaned the cooler');

  await screen.findByText('Failed');
  expect(screen.getByText('Cleaned the cooler')).toBeOnTheScreen();
  expect(screen.getByText('Not acknowledged')).toBeOnTheScreen();
});

it('sends a rejected acknowledgement again after its note is edited', async () => {
  const { app, alert } = await openAlert();
  app.server.refuse('acknowledgeAlert', 422);
  await acknowledgeAlert('Cleaned the cooler');

  await pressButton('Edit');
  app.server.refusals.clear();
  await enterText('Note', 'Replaced the cooler');
  await pressButton('Acknowledge');

  await waitForTextRemoval('Your acknowledgement');
  expect(alert.ackNote).toBe('Replaced the cooler');
});

it('opens offline after a restart if a stored list holds the alert', async () => {
  const alert = buildAlert(buildDevice());
  const app = await launchApp({ path: 'alerts', records: { alerts: [alert] } });
  await waitForStoredText(alert.id);

  app.server.isOffline = true;
  await app.restart(`alerts/${alert.id}`);

  expect(await screen.findByText('104 °C')).toBeOnTheScreen();
  expect(screen.getByText(/^Stale/)).toBeOnTheScreen();
});

it('says that a missing alert is not available', async () => {
  await launchApp({ path: `alerts/${crypto.randomUUID()}` });

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

it('offers sales neither acknowledging nor a service order', async () => {
  await openAlert({}, { roles: ['sales'] });

  expect(screen.queryByRole('button', { name: /Acknowledge|service order/ })).toBeNull();
});

it('prefills a service order with the alert', async () => {
  await openAlert();

  await pressButton('Open a service order');

  expect(
    await screen.findByDisplayValue('High temperature · 104 °C · limit 100 °C'),
  ).toBeOnTheScreen();
});

it('starts a report from a maintenance reminder', async () => {
  const { alert } = await openAlert({ type: 'maintenance' });

  await pressButton('Start report');

  expect(await screen.findByText(`${alert.serialNo} · Report`)).toBeOnTheScreen();
});

describe('fault alert', () => {
  function openFaultAlert() {
    const fault = {
      code: 'E12',
      title: 'Phase loss',
      cause: 'A blown fuse',
      remedy: 'Replace the fuse',
    };
    return openAlert(
      { type: 'fault', faultCode: 'E12', measuredValue: null, limitValue: null },
      { faultCodes: [fault] },
    );
  }

  it("shows the fault's title", async () => {
    await openFaultAlert();

    expect(await screen.findByText('Fault E12 · Phase loss')).toBeOnTheScreen();
  });

  it('links to the remedy', async () => {
    await openFaultAlert();

    await pressButton('Cause and remedy');

    expect(await screen.findByText('Replace the fuse')).toBeOnTheScreen();
  });
});
