import { screen } from '@testing-library/react-native';
import { getDateFromToday } from '../../dev/demo/sequences';
import { buildDevice } from '../support/records';
import { launchReview } from '../support/reportRecords';
import { pressButton, scanCode } from '../support/testApp';

const WAITING_TEXT = 'Report waiting to send';

async function submitReportWithResponse(status, expectedChipLabel) {
  const app = await launchReview();
  app.server.refuse('submitReport', status);
  await pressButton('Submit report');
  await screen.findByText(expectedChipLabel);
  return app;
}

const createPendingReport = () => submitReportWithResponse(503, 'Pending');
const createRejectedReport = () => submitReportWithResponse(422, 'Failed');

it.each(['certification', 'scan'])('is announced by a scan on the %s screen', async (path) => {
  const app = await createPendingReport();
  await app.restart(path);

  await scanCode(app.device.qrCode);

  expect(await screen.findByText(WAITING_TEXT)).toBeOnTheScreen();
});

it('is announced on Device detail', async () => {
  const app = await createPendingReport();

  await app.restart(`devices/${app.device.id}`);

  expect(await screen.findByText(WAITING_TEXT)).toBeOnTheScreen();
});

it('is not announced for another device', async () => {
  const app = await createPendingReport();
  const otherDevice = buildDevice();
  app.server.records.devices.push(otherDevice);
  await app.restart('certification');

  await scanCode(otherDevice.qrCode);

  await screen.findByText(otherDevice.serialNo);
  expect(screen.queryByText(WAITING_TEXT)).toBeNull();
});

it('opens from a scan for correction after a rejection', async () => {
  const app = await createRejectedReport();
  await app.restart('certification');
  await scanCode(app.device.qrCode);

  await pressButton(/Report not accepted/);

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

it('updates an open certification when it is sent', async () => {
  const app = await createPendingReport();
  app.device.nextMaintenanceAt = getDateFromToday(-1);
  await app.restart('certification');
  await scanCode(app.device.qrCode);
  await screen.findByText('Overdue');
  app.device.nextMaintenanceAt = getDateFromToday(180);
  app.server.refusals.clear();

  await app.reconnect();

  expect(await screen.findByText('Valid')).toBeOnTheScreen();
});
