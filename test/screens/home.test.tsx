import { screen } from '@testing-library/react-native';
import { getDateFromToday } from '../../dev/demo/sequences';
import { buildAlert, buildDevice } from '../support/records';
import { buildCustomer, buildFollowUp } from '../support/salesRecords';
import { waitForStoredText } from '../support/storage';
import { enterText, launchApp, pressButton, waitForTextRemoval } from '../support/testApp';

const COMMON_TILES = ['Devices', 'Certification', 'Toolbox'];
const FIELD_TILES = ['Alerts', 'Reports', 'Nearby', 'Service orders', 'Post-treatment stock'];
const WORKSHOP_TILES = ['Defects', 'Quality files'];
const SALES_TILES = ['My customers', 'Filing', 'Machine stock'];
const ALL_TILES = [...COMMON_TILES, ...FIELD_TILES, ...WORKSHOP_TILES, ...SALES_TILES];

it.each([
  [['engineer'], [...COMMON_TILES, ...FIELD_TILES, ...WORKSHOP_TILES]],
  [['sales'], [...COMMON_TILES, ...FIELD_TILES, ...SALES_TILES]],
  [['inspector'], [...COMMON_TILES, ...WORKSHOP_TILES]],
  [['sales', 'inspector'], ALL_TILES],
  [['admin'], ALL_TILES],
])('shows the tiles of the roles %j', async (roles, expectedTiles) => {
  await launchApp({ roles });

  expect(ALL_TILES.filter((label) => screen.queryByText(label))).toEqual(expectedTiles);
});

it.each([
  ['engineer', 'Devices'],
  ['sales', 'My customers'],
  ['inspector', 'Quality files'],
])('leads the tiles of the role %s with %s', async (role, expectedLabel) => {
  await launchApp({ roles: [role] });

  const tileLabels = screen.getAllByText(new RegExp(`^(${ALL_TILES.join('|')})$`));

  expect(tileLabels[0]).toHaveTextContent(expectedLabel);
});

it('tells a user without a role what to do', async () => {
  await launchApp({ roles: [] });

  expect(screen.getByText('You have no role yet')).toBeOnTheScreen();
});

it('removes a due follow-up that was handled offline', async () => {
  const customer = buildCustomer({ nextActionDate: getDateFromToday(0) });
  const followUps = [buildFollowUp(customer, { nextDate: customer.nextActionDate })];
  const app = await launchApp({ roles: ['sales'], records: { customers: [customer], followUps } });
  await screen.findByText('1 follow-up due');
  app.server.isOffline = true;

  await pressButton(/^Acme Metal/);
  await pressButton('Add follow-up');
  await enterText('Note', 'Visited the site');
  await pressButton('Save follow-up');
  await screen.findByText('Pending');
  await pressButton('Go back');

  expect(await screen.findByText('Contacts, follow-ups')).toBeOnTheScreen();
  expect(screen.queryByText('Acme Metal')).toBeNull();
});

it('does not count an alert that was acknowledged offline', async () => {
  const app = await launchApp({ records: { alerts: [buildAlert(buildDevice())] } });
  await screen.findByText('1 open');
  await pressButton(/^Alerts/);
  await pressButton('Acknowledge');
  app.server.isOffline = true;

  await enterText('Note', 'Cleaned the cooler');
  await pressButton('Acknowledge');
  await screen.findByText('No alerts');
  await pressButton('Go back');

  expect(await screen.findByText('Faults and reminders')).toBeOnTheScreen();
});

it('hides a module after the server answers 403 for it', async () => {
  const app = await launchApp();
  await app.waitForReferenceData('deviceIndex');
  app.account.roles = ['inspector'];
  app.server.refuse('listAlerts', 403, 'forbidden');

  await pressButton(/^Alerts/);

  await waitForTextRemoval('Alerts');
  expect(await screen.findByText('Quality files')).toBeOnTheScreen();
});

it("lists the machines of a sales user's customers that need service", async () => {
  const device = buildDevice({ dueStatus: 'due_soon', nextMaintenanceAt: getDateFromToday(3) });

  await launchApp({ roles: ['sales'], records: { devices: [device] } });

  expect(await screen.findByText(device.serialNo)).toBeOnTheScreen();
  expect(screen.getByText('Due in 3 days')).toBeOnTheScreen();
});

it('shows cached counts before the server has answered', async () => {
  const app = await launchApp({ records: { devices: [buildDevice({ online: false })] } });
  await waitForStoredText('deviceCounts');
  app.platform.server.adapter = () => new Promise(() => undefined);

  await app.restart();

  expect(await screen.findByText('1 offline')).toBeOnTheScreen();
});
