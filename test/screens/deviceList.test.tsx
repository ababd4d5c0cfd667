import { screen } from '@testing-library/react-native';
import { getDateFromToday } from '../../dev/demo/sequences';
import { buildDevice } from '../support/records';
import { waitForStoredText } from '../support/storage';
import {
  createTestApp,
  enterText,
  launchApp,
  pressButton,
  selectOption,
  waitForTextRemoval,
} from '../support/testApp';

const SEARCH_LABEL = 'Serial number or company';

function launchDeviceList() {
  const devices = [
    buildDevice({ serialNo: 'AC-1', companyName: 'Acme Metal' }),
    buildDevice({ serialNo: 'AC-2', companyName: 'Orion Glass', online: false, lastSeenAt: null }),
  ];
  return launchApp({ path: 'devices', records: { devices } });
}

it('searches by company', async () => {
  await launchDeviceList();
  await screen.findByText('AC-1');

  await enterText(SEARCH_LABEL, 'orion');

  await waitForTextRemoval('AC-1');
  expect(await screen.findByText('AC-2')).toBeOnTheScreen();
});

it('filters by connection status', async () => {
  await launchDeviceList();

  await selectOption('Offline 1');

  expect(await screen.findByText('Never connected')).toBeOnTheScreen();
  expect(screen.queryByText('AC-1')).toBeNull();
});

it('offers to clear a search without results', async () => {
  await launchDeviceList();
  await enterText(SEARCH_LABEL, 'unknown');

  await pressButton('Clear search');

  expect(await screen.findByText('AC-1')).toBeOnTheScreen();
});

it('shows the empty state for an empty fleet', async () => {
  await launchApp({ path: 'devices' });

  expect(await screen.findByText('No devices yet')).toBeOnTheScreen();
});

it('loads after Retry when the first request failed', async () => {
  const app = await createTestApp({ records: { devices: [buildDevice({ serialNo: 'AC-1' })] } });
  app.server.isOffline = true;
  await app.launch('devices');
  await screen.findByText("Couldn't load this");
  app.server.isOffline = false;

  await pressButton('Retry');

  expect(await screen.findByText('AC-1')).toBeOnTheScreen();
});

it('shows the cached list as stale after a failed refetch and an offline restart', async () => {
  const app = await launchDeviceList();
  await waitForStoredText('AC-2');
  app.server.refuse('listDevices', 500);
  await app.reconnect();
  await screen.findByText(/^Stale/);

  app.server.isOffline = true;
  await app.restart('devices');

  expect(await screen.findByText('Never connected')).toBeOnTheScreen();
  expect(await screen.findByText(/^Stale/)).toBeOnTheScreen();
});

it('searches the device index while offline', async () => {
  const app = await launchDeviceList();
  await app.waitForReferenceData('deviceIndex');
  await screen.findByText('AC-1');
  app.server.isOffline = true;

  await enterText(SEARCH_LABEL, 'ORION');

  await waitForTextRemoval('AC-1');
  expect(await screen.findByText('AC-2')).toBeOnTheScreen();
});

it('searches the device index while the request hangs', async () => {
  const app = await launchDeviceList();
  await app.waitForReferenceData('deviceIndex');
  app.platform.server.adapter = () => new Promise(() => undefined);
  await app.restart('devices');
  await screen.findByText('AC-1');

  await enterText(SEARCH_LABEL, 'orion');

  await waitForTextRemoval('AC-1');
  expect(await screen.findByText('AC-2')).toBeOnTheScreen();
});

it("opens a listed device offline with its row's details", async () => {
  const app = await launchDeviceList();
  await screen.findByText('Never connected');
  app.server.isOffline = true;

  await pressButton(/AC-1/);

  expect(await screen.findByText('Responsible engineer')).toBeOnTheScreen();
});

it('lists the devices that need service from the index while offline', async () => {
  const devices = [
    buildDevice({ serialNo: 'AC-1', nextMaintenanceAt: getDateFromToday(14) }),
    buildDevice({ serialNo: 'AC-2', nextMaintenanceAt: getDateFromToday(15) }),
  ];
  const app = await launchApp({ records: { devices } });
  await app.waitForReferenceData('deviceIndex');
  app.server.isOffline = true;

  await app.restart('devices?filter=service_due');

  expect(await screen.findByText('AC-1')).toBeOnTheScreen();
  expect(screen.queryByText('AC-2')).toBeNull();
});
