import { screen, waitFor } from '@testing-library/react-native';
import { buildDevice } from '../support/records';
import {
  createTestApp,
  enterText,
  pressButton,
  selectOption,
  waitForTextRemoval,
} from '../support/testApp';

const SEARCH_LABEL = 'Serial or company';

/** The fake phone is at latitude 0 and longitude 0 unless `location` says otherwise. */
async function openNearby(devices, { location, map } = {}) {
  const app = await createTestApp({ records: { devices } });
  Object.assign(app.platform.location, location);
  Object.assign(app.platform.map, map);
  await app.launch('nearby');
  return app;
}

function buildDeviceAt(lat, overrides) {
  return buildDevice({ lat, lng: 0, ...overrides });
}

async function listPinLabels() {
  const pins = await screen.findAllByRole('button', { name: /^Pin/ });
  return pins.map((pin) => pin.props.accessibilityLabel).sort();
}

it('pins each device by its status', async () => {
  await openNearby([
    buildDeviceAt(-0.03, { serialNo: 'A', activeAlerts: [{ type: 'high_temp', faultCode: null }] }),
    buildDeviceAt(0, { serialNo: 'B' }),
    buildDeviceAt(0.03, { serialNo: 'C', online: false }),
  ]);

  expect(await listPinLabels()).toEqual(['Pin: A, alert', 'Pin: B, online', 'Pin: C, offline']);
});

it('lists the nearest search result first', async () => {
  await openNearby([buildDeviceAt(2), buildDeviceAt(0.1)]);

  await enterText(SEARCH_LABEL, 'acme');

  const distances = await screen.findAllByText(/ away$/);
  expect(distances.map((text) => text.props.children)).toEqual(['11.1 km away', '222 km away']);
});

it('draws the chosen radius', async () => {
  await openNearby([]);

  await selectOption('50 km');

  expect(screen.getByTestId('map').props.radiusKm).toBe(50);
});

it('offers a wider radius when nothing is near', async () => {
  await openNearby([buildDeviceAt(0.1)]);

  await pressButton('Widen to 20 km');

  expect(await screen.findByText('11.1 km away')).toBeOnTheScreen();
});

it('narrows the radius offline', async () => {
  const app = await openNearby([
    buildDeviceAt(0, { serialNo: 'A' }),
    buildDeviceAt(0.03, { serialNo: 'B' }),
  ]);
  await screen.findByText('2 compressors');
  app.server.isOffline = true;

  await selectOption('1 km');

  expect(await listPinLabels()).toEqual(['Pin: A, online']);
});

it("hands a pin's position to the maps app", async () => {
  const app = await openNearby([buildDeviceAt(-0.01)]);

  await pressButton(/^Pin/);
  await pressButton('Navigate');

  expect(app.platform.links.openedUrls).toEqual([expect.stringContaining('-0.010000,0.000000')]);
});

it('lists the devices of a cluster in one room', async () => {
  await openNearby([buildDeviceAt(0.01), buildDeviceAt(0.01), buildDeviceAt(-0.03)]);

  await pressButton('Pin: 2 compressors');

  expect(await screen.findByText('2 compressors here')).toBeOnTheScreen();
});

it('zooms in on a cluster of separate sites', async () => {
  await openNearby([
    buildDeviceAt(0.01, { serialNo: 'A' }),
    buildDeviceAt(0.012, { serialNo: 'B' }),
  ]);

  await pressButton('Pin: 2 compressors');

  expect(await listPinLabels()).toEqual(['Pin: A, online', 'Pin: B, online']);
});

it('closes the device sheet before the screen on going back', async () => {
  await openNearby([buildDeviceAt(0.01)]);
  await pressButton(/^Pin/);

  await pressButton('Go back');

  await waitForTextRemoval('Navigate');
  expect(screen.getByText('1 compressor')).toBeOnTheScreen();
});

it('loads the devices beyond the first page on request', async () => {
  await openNearby(Array.from({ length: 101 }, () => buildDeviceAt(0.01)));
  await screen.findByText('Nearest 100');

  await pressButton('Show more');

  expect(await screen.findByText('101 compressors')).toBeOnTheScreen();
});

it('replaces the devices around a recent fix once the current one arrives', async () => {
  const currentFix = {};
  const location = {
    recentFix: { lat: 40, lng: 0 },
    getCurrentFix: () => new Promise((resolve) => (currentFix.resolve = resolve)),
  };
  await openNearby(
    [buildDeviceAt(40, { serialNo: 'OLD' }), buildDeviceAt(0, { serialNo: 'NEW' })],
    { location },
  );
  await screen.findByText('OLD');

  currentFix.resolve({ lat: 0, lng: 0 });

  expect(await screen.findByText('NEW')).toBeOnTheScreen();
});

it('shows the last result offline, measured from the new position', async () => {
  const app = await openNearby([buildDeviceAt(0.01)]);
  await screen.findByText('1.1 km away');
  app.server.isOffline = true;
  app.platform.location.currentFix = { lat: 0.03, lng: 0 };

  await app.restart('nearby');

  await screen.findByText(/^Stale/);
  expect(screen.getByText('2.2 km away')).toBeOnTheScreen();
});

it('fits the map to search results while location is denied', async () => {
  await openNearby([buildDeviceAt(48)], { location: { isPermissionGranted: false } });
  await screen.findByText('Location access is off');

  await enterText(SEARCH_LABEL, 'acme');

  await waitFor(() => expect(screen.getByTestId('map').props.targetRegion.lat).toBe(48));
});

it('says that a search result has no position instead of pinning it', async () => {
  await openNearby([buildDevice()]);

  await enterText(SEARCH_LABEL, 'acme');

  await screen.findByText('No position, so not on the map');
  expect(screen.queryByRole('button', { name: /^Pin/ })).toBeNull();
});

it('retries an unavailable position', async () => {
  const app = await openNearby([buildDeviceAt(0.01)], { location: { currentFix: null } });
  await screen.findByText("Can't find your position");
  app.platform.location.currentFix = { lat: 0, lng: 0 };

  await pressButton(/Can't find your position/);

  expect(await screen.findByText('1.1 km away')).toBeOnTheScreen();
});

it('shows the list and a notice in a build without a map', async () => {
  await openNearby([buildDeviceAt(0.01)], { map: { MapView: null } });

  await screen.findByText('1.1 km away');

  expect(screen.getByText('This version of the app has no map')).toBeOnTheScreen();
});
