import { screen } from '@testing-library/react-native';
import { buildDevice } from '../support/records';
import { buildInverterParam, getPastTimestamp } from '../support/telemetryRecords';
import { createTestApp, enterText, launchApp, waitForTextRemoval } from '../support/testApp';

function openParams(params) {
  const device = buildDevice({ isNewSeries: true });
  return launchApp({
    path: `devices/${device.id}/inverter`,
    records: { devices: [device], inverterParams: { [device.id]: params } },
  });
}

it('shows a value with its unit', async () => {
  await openParams([buildInverterParam({ value: '48.5', unit: 'Hz' })]);

  expect(await screen.findByText('48.5 Hz')).toBeOnTheScreen();
});

it.each(['u0-02', 'voltage BUS'])('finds a parameter by "%s"', async (searchText) => {
  await openParams([
    buildInverterParam(),
    buildInverterParam({ code: 'U0-02', name: 'DC bus voltage' }),
  ]);
  await screen.findByText('Output frequency');

  await enterText('Code or name', searchText);

  await waitForTextRemoval('Output frequency');
  expect(screen.getByText('DC bus voltage')).toBeOnTheScreen();
});

it('dates only a parameter that is older than the last update', async () => {
  await openParams([
    buildInverterParam(),
    buildInverterParam({ code: 'U0-02', updatedAt: getPastTimestamp(3600) }),
  ]);

  expect(await screen.findAllByText(/^As of/)).toHaveLength(1);
});

it('says when the gateway has sent no parameters', async () => {
  await openParams([]);

  expect(await screen.findByText('No parameters yet')).toBeOnTheScreen();
});

it('says that an older series has no parameters', async () => {
  const app = await createTestApp();
  app.server.refuse('listInverterParams', 404, 'not_new_series');

  await app.launch(`devices/${crypto.randomUUID()}/inverter`);

  expect(await screen.findByText('Not a new-series compressor')).toBeOnTheScreen();
});
