import { screen } from '@testing-library/react-native';
import { buildDevice } from '../support/records';
import { launchApp, scanCode } from '../support/testApp';

const ACTION_LABELS = ['Monitor', 'Start report', 'Log defect', 'Quality file', 'Manuals'];

it.each([
  ['engineer', ACTION_LABELS],
  ['sales', ['Monitor', 'Manuals']],
  ['inspector', ['Monitor', 'Log defect', 'Quality file', 'Manuals']],
])('offers the role %s the actions %j', async (role, expectedLabels) => {
  const device = buildDevice();
  await launchApp({ path: 'scan', roles: [role], records: { devices: [device] } });

  await scanCode(device.qrCode);

  await screen.findByText(device.serialNo);
  expect(ACTION_LABELS.filter((label) => screen.queryByText(label))).toEqual(expectedLabels);
});

it.each([
  ['inspector', 1],
  ['engineer', 0],
])('shows the role %s %i Register buttons for an unknown code', async (role, expectedCount) => {
  await launchApp({ path: 'scan', roles: [role] });

  await scanCode('QR:unknown');

  await screen.findByText('Device not registered');
  expect(screen.queryAllByRole('button', { name: 'Register' })).toHaveLength(expectedCount);
});

it('offers an engineer to commission a device without a customer', async () => {
  const device = buildDevice({ customerId: null, companyName: null });
  await launchApp({ path: 'scan', records: { devices: [device] } });

  await scanCode(device.qrCode);

  expect(await screen.findByRole('button', { name: /Commission this/ })).toBeOnTheScreen();
});
