import { screen, waitFor } from '@testing-library/react-native';
import { buildAlert, buildDevice } from '../support/records';
import { enterText, launchApp, pressButton, selectOption } from '../support/testApp';

async function acknowledgeOffline() {
  const alert = buildAlert(buildDevice());
  const app = await launchApp({ path: 'alerts', records: { alerts: [alert] } });
  await pressButton('Acknowledge');
  app.server.isOffline = true;
  await enterText('Note', 'Cleaned the cooler');
  await pressButton('Acknowledge');
  await screen.findByText('No alerts');
  return { app, alert };
}

it('lists an offline acknowledgement as acknowledged and pending', async () => {
  await acknowledgeOffline();

  await selectOption(/^Acknowledged/);

  expect(await screen.findByText('Acknowledged by Mei Lin')).toBeOnTheScreen();
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('sends an offline acknowledgement after a restart', async () => {
  const { app, alert } = await acknowledgeOffline();

  await app.restart();
  await app.reconnect();

  await waitFor(() => expect(alert.ackNote).toBe('Cleaned the cooler'));
});

it('does not offer acknowledging to sales', async () => {
  await launchApp({
    path: 'alerts',
    roles: ['sales'],
    records: { alerts: [buildAlert(buildDevice())] },
  });

  await screen.findByText('104 °C · limit 100 °C');

  expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
});

it('counts a pending acknowledgement as acknowledged', async () => {
  await acknowledgeOffline();

  expect(screen.getByRole('radio', { name: 'Open 0' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Acknowledged 1' })).toBeOnTheScreen();
});

it('counts an alert with a rejected acknowledgement as open', async () => {
  const app = await launchApp({ path: 'alerts', records: { alerts: [buildAlert(buildDevice())] } });
  app.server.refuse('acknowledgeAlert', 422);

  await pressButton('Acknowledge');
  await enterText('Note', 'Cleaned the cooler');
  await pressButton('Acknowledge');

  await screen.findByText('Failed');
  expect(screen.getByRole('radio', { name: 'Open 1' })).toBeOnTheScreen();
});

it('filters the cached list by type while offline', async () => {
  const alerts = [
    buildAlert(buildDevice()),
    buildAlert(buildDevice(), { type: 'overcurrent', measuredValue: 130, limitValue: 120 }),
  ];
  const app = await launchApp({ path: 'alerts', records: { alerts } });
  await screen.findByText('104 °C');
  app.server.isOffline = true;

  await selectOption('Overcurrent');

  await screen.findByText(/^Stale/);
  expect(screen.getByText('130 A')).toBeOnTheScreen();
  expect(screen.queryByText('104 °C')).toBeNull();
});

it('says that a reminder past its due date is overdue', async () => {
  const reminder = {
    type: 'inspection',
    dueDate: '2020-03-05',
    measuredValue: null,
    limitValue: null,
  };

  await launchApp({ path: 'alerts', records: { alerts: [buildAlert(buildDevice(), reminder)] } });

  expect(await screen.findByText('Overdue since 5 Mar 2020')).toBeOnTheScreen();
});
