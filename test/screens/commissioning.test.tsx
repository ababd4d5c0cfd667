import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildDevice } from '../support/records';
import { enterText, launchApp, pressButton } from '../support/testApp';

const CUSTOMER = { id: crypto.randomUUID(), name: 'Harbor Foods' };

async function openCommissioning(overrides) {
  const device = buildDevice(overrides);
  const app = await launchApp({
    path: `devices/${device.id}/commissioning`,
    records: { devices: [device], customerOptions: [CUSTOMER] },
  });
  return { app, device };
}

it("gives a factory machine its customer, the phone's position and the engineer", async () => {
  const { app, device } = await openCommissioning({ customerId: null, companyName: null });
  await pressButton(/^Customer/);
  await pressButton(/Harbor Foods/);
  await pressButton('Use my position');
  await screen.findByText('Accurate to about 10 m');

  await pressButton('Save commissioning');

  const expected = {
    customerId: CUSTOMER.id,
    lat: 0,
    lng: 0,
    responsibleEngineerId: app.account.id,
  };
  await waitFor(() => expect(device).toMatchObject(expected));
});

it('accepts negative coordinates with a decimal comma', async () => {
  const { device } = await openCommissioning();
  await enterText('Latitude', '-33,868');
  await enterText('Longitude', '−70.000');

  await pressButton('Save commissioning');

  await waitFor(() => expect(device).toMatchObject({ lat: -33.868, lng: -70 }));
});

it('uses a keyboard that has a minus sign', async () => {
  await openCommissioning();

  const input = await screen.findByLabelText('Latitude');

  expect(input.props.keyboardType).toBe(
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  );
});

it.each(['120.6', '31°18′N'])('rejects the latitude %s', async (text) => {
  await openCommissioning();
  await enterText('Latitude', text);

  await pressButton('Save commissioning');

  expect(await screen.findByText('Enter a number from -90 to 90')).toBeOnTheScreen();
});

it('offers typing when location is denied', async () => {
  const { app } = await openCommissioning();
  app.platform.location.isPermissionGranted = false;

  await pressButton('Use my position');

  expect(await screen.findByText(/type the coordinates/)).toBeOnTheScreen();
});

it('keeps the input when saving fails', async () => {
  const { app } = await openCommissioning({ lat: 1, lng: 2 });
  await enterText('Latitude', '48.2');
  app.server.isOffline = true;

  await pressButton('Save commissioning');

  await screen.findAllByText(/Can't reach the server/);
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('48.2');
});
