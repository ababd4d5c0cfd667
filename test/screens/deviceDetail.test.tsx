import { fireEvent, screen } from '@testing-library/react-native';
import { formatShortDateTime } from '../../src/utils/dates';
import { buildAlert, buildDevice } from '../support/records';
import { waitForStoredText } from '../support/storage';
import {
  buildHistory,
  buildModel,
  buildSample,
  getPastTimestamp,
} from '../support/telemetryRecords';
import { launchApp, pressButton, selectOption } from '../support/testApp';

function openDevice(device, { roles, ...records } = {}) {
  return launchApp({
    path: `devices/${device.id}`,
    roles,
    records: { devices: [device], models: [buildModel()], ...records },
  });
}

function queryButton(name) {
  return screen.queryByRole('button', { name });
}

describe('readings', () => {
  it('charts the selected card with its limit', async () => {
    const device = buildDevice();
    await openDevice(device, { samples: { [device.id]: [buildSample(5, { tempC: 82 })] } });

    await selectOption(/^Discharge temperature/);

    expect(
      await screen.findByLabelText(/^Discharge temperature from .* Limit 100 °C/),
    ).toBeOnTheScreen();
  });

  it('shows a dash for a metric that the device does not report', async () => {
    const device = buildDevice();
    device.readings.freqHz = null;

    await openDevice(device);

    await screen.findByText('7.4 bar');
    expect(screen.getByText('– Hz')).toBeOnTheScreen();
  });

  it('starts on the metric of an active alert', async () => {
    const device = buildDevice();
    device.activeAlerts = [buildAlert(device, { type: 'high_temp' })];

    await openDevice(device);

    expect(await screen.findByRole('radio', { name: /active alert/ })).toBeChecked();
  });

  it('shows the extremes of the selected history range', async () => {
    const device = buildDevice();
    const history = buildHistory([{ pressureBar: { min: 2.816, avg: 8, max: 10.18 } }]);
    await openDevice(device, { histories: { [device.id]: { '7d': history } } });

    await selectOption('7 d');

    expect(await screen.findByText('2.8 bar')).toBeOnTheScreen();
    expect(screen.getByText('10.2 bar')).toBeOnTheScreen();
  });

  it('says which limits are not set', async () => {
    await openDevice(buildDevice(), { models: [buildModel({ ratedCurrentA: null })] });

    expect(await screen.findByText('2 limits are not set for PM-75')).toBeOnTheScreen();
  });
});

describe('offline states', () => {
  it('shows when an offline compressor was last seen', async () => {
    const lastSeenAt = getPastTimestamp(180);

    await openDevice(buildDevice({ online: false, lastSeenAt }));

    const expectedText = `Last seen ${formatShortDateTime(lastSeenAt)}, 3 min ago`;
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says that a compressor has never connected', async () => {
    await openDevice(buildDevice({ online: false, lastSeenAt: null }));

    expect(await screen.findByText('This compressor has never connected')).toBeOnTheScreen();
  });

  it('shows the stored readings without a connection status on an offline phone', async () => {
    const device = buildDevice();
    const app = await openDevice(device);
    await waitForStoredText(device.serialNo);

    app.server.isOffline = true;
    await app.restart(`devices/${device.id}`);

    await screen.findByText('Your phone is offline');
    expect(await screen.findByText('7.4 bar')).toBeOnTheScreen();
    expect(screen.queryByText('Online')).toBeNull();
  });

  it('offers the maintenance status, links and actions of a device never opened', async () => {
    const device = buildDevice();
    const app = await launchApp({ records: { devices: [device] } });
    await app.waitForReferenceData('deviceIndex');

    app.server.isOffline = true;
    await app.restart(`devices/${device.id}`);

    expect(await screen.findByText('150 days')).toBeOnTheScreen();
    expect(queryButton(/Manuals/)).toBeOnTheScreen();
    expect(queryButton('Start report')).toBeOnTheScreen();
  });
});

describe('links and actions', () => {
  it.each([
    ['engineer', ['Alerts', 'Defects', 'Commissioning', 'Log defect', 'Start report']],
    ['sales', ['Alerts', 'Customer']],
    ['inspector', ['Defects', 'Log defect']],
  ])('offers %s only %j', async (role, expectedNames) => {
    await openDevice(buildDevice(), { roles: [role] });
    await screen.findByText('7.4 bar');

    const names = ['Alerts', 'Defects', 'Customer', 'Commissioning', 'Log defect', 'Start report'];
    expect(names.filter(queryButton)).toEqual(expectedNames);
  });

  it.each([true, false])('links to inverter parameters if isNewSeries: %s', async (isNewSeries) => {
    await openDevice(buildDevice({ isNewSeries }));
    await screen.findByText('Manuals');

    expect(queryButton('Inverter parameters') !== null).toBe(isNewSeries);
  });

  it('asks an engineer to commission a device without a customer or position', async () => {
    await openDevice(buildDevice({ customerId: null, lat: null, lng: null }));

    expect(await screen.findByText(/It has no customer or position yet/)).toBeOnTheScreen();
  });

  it('hands a position at latitude 0 to the maps app', async () => {
    const app = await openDevice(buildDevice({ lat: 0, lng: 32.5 }));

    await pressButton('Navigate');

    expect(app.platform.links.openedUrls).toEqual([expect.stringContaining('0.000000,32.500000')]);
  });
});

it('moves the title into the bar once scrolled', async () => {
  const device = buildDevice();
  await openDevice(device);

  fireEvent.scroll(await screen.findByText('Maintenance'), {
    nativeEvent: { contentOffset: { y: 200 } },
  });

  expect(screen.getByRole('heading', { name: device.serialNo })).toHaveProp('numberOfLines', 1);
});

it("opens the device's acknowledged alerts if none is open", async () => {
  const device = buildDevice();
  await openDevice(device, { alerts: [buildAlert(device, { status: 'acknowledged' })] });

  await pressButton(/1 acknowledged/);

  expect(await screen.findByText('104 °C · limit 100 °C')).toBeOnTheScreen();
});
