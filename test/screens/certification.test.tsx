import { act, screen } from '@testing-library/react-native';
import { getDateFromToday } from '../../dev/demo/sequences';
import { buildDevice } from '../support/records';
import { createTestApp, enterText, launchApp, pressButton, scanCode } from '../support/testApp';

const path = 'certification';

async function restartOffline(records) {
  const app = await launchApp({ records });
  await app.waitForReferenceData('deviceIndex');
  app.server.isOffline = true;
  await app.restart(path);
}

it.each([
  [15, 'Valid'],
  [14, 'Due soon'],
  [0, 'Due soon'],
  [-1, 'Overdue'],
])('shows a device due in %i days as "%s"', async (dayCount, expectedStatus) => {
  const device = buildDevice({ nextMaintenanceAt: getDateFromToday(dayCount) });
  await launchApp({ path, records: { devices: [device] } });

  await scanCode(device.qrCode);

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});

it('makes one lookup and one haptic for ten scan callbacks in one tick', async () => {
  const device = buildDevice();
  const app = await launchApp({ path, records: { devices: [device] } });
  const { onScan } = (await screen.findByTestId('scanner-preview')).props;

  act(() => Array.from({ length: 10 }).forEach(() => onScan(device.qrCode)));

  await screen.findByText('Valid');
  expect(app.getRequests('lookUpDevice')).toHaveLength(1);
  expect(app.platform.scanner.feedbackCount).toBe(1);
});

it("tells a sales user that a device is another user's", async () => {
  const app = await launchApp({ path, roles: ['sales'] });
  app.server.refuse('lookUpDevice', 404, 'device_out_of_scope');

  await scanCode('QR:other');

  expect(await screen.findByText("Not one of your customers' devices")).toBeOnTheScreen();
});

it('accepts a typed serial number when camera access is denied', async () => {
  const device = buildDevice();
  const app = await createTestApp({ records: { devices: [device] } });
  app.platform.scanner.isPermissionGranted = false;
  await app.launch(path);
  await screen.findByText('Camera access is off');

  await pressButton('Type the serial number');
  await enterText('Serial number', device.serialNo);
  await pressButton('Look up');

  expect(await screen.findByText('Valid')).toBeOnTheScreen();
});

it('certifies a never-opened device offline', async () => {
  const device = buildDevice();
  await restartOffline({ devices: [device] });

  await scanCode(`\u0002${device.qrCode}\r\n`);

  expect(await screen.findByText('Valid')).toBeOnTheScreen();
});

it('certifies from the index while the lookup of an offline phone hangs', async () => {
  const device = buildDevice();
  const app = await launchApp({ records: { devices: [device] } });
  await app.waitForReferenceData('deviceIndex');
  app.server.isOffline = true;
  app.platform.server.adapter = (config) =>
    config.url === '/devices/lookup' ? new Promise(() => undefined) : app.server.adapter(config);
  await app.restart(path);

  await scanCode(device.qrCode);

  expect(await screen.findByText('Valid')).toBeOnTheScreen();
});

it.each([
  [true, 'Device not registered'],
  [false, "Can't check this code offline"],
])(
  'with isIndexComplete %s words an offline miss as "%s"',
  async (isIndexComplete, expectedText) => {
    await restartOffline({ isIndexComplete });

    await scanCode('QR:unknown');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
