import { screen } from '@testing-library/react-native';
import { buildAlert, buildDevice } from '../support/records';
import { enterText, launchApp, pressButton } from '../support/testApp';

/** Queues an acknowledgement that the server answers with `status`, and returns to Home. */
async function queueAcknowledgement(status) {
  const alert = buildAlert(buildDevice());
  const app = await launchApp({ path: 'alerts', records: { alerts: [alert] } });
  app.server.refuse('acknowledgeAlert', status);
  await pressButton('Acknowledge');
  await enterText('Note', 'Cleaned the cooler');
  await pressButton('Acknowledge');
  await screen.findByText('Acknowledgement saved');
  await pressButton('Go back');
  return { app, alert };
}

it('sends a waiting entry on Send now', async () => {
  const { app, alert } = await queueAcknowledgement(503);
  await pressButton('1 item is waiting to send.');
  app.server.refusals.clear();

  await pressButton('Send now');

  await screen.findByText('Nothing is waiting');
  expect(alert.status).toBe('acknowledged');
});

it('offers no way to change an entry whose outcome is unknown', async () => {
  await queueAcknowledgement(503);

  await pressButton('1 item is waiting to send.');

  await screen.findByText('Acknowledgement');
  expect(screen.queryAllByRole('button', { name: /Edit|Discard/ })).toHaveLength(0);
});

it('sends a rejected entry on Retry', async () => {
  const { app, alert } = await queueAcknowledgement(422);
  await pressButton("1 item couldn't be sent.");
  app.server.refusals.clear();

  await pressButton('Retry');

  await screen.findByText('Nothing is waiting');
  expect(alert.status).toBe('acknowledged');
});

it("opens a rejected entry's content on Edit", async () => {
  await queueAcknowledgement(422);
  await pressButton("1 item couldn't be sent.");

  await pressButton('Edit');

  expect(await screen.findByDisplayValue('Cleaned the cooler')).toBeOnTheScreen();
});

it('discards a rejected entry after confirmation', async () => {
  await queueAcknowledgement(422);
  await pressButton("1 item couldn't be sent.");

  await pressButton('Discard');
  await pressButton('Discard item');

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

it('shows the unsent count before sign-out', async () => {
  await queueAcknowledgement(503);

  await pressButton(/^Profile/);
  await pressButton('Sign out');

  expect(await screen.findByText(/^1 item hasn't been sent yet/)).toBeOnTheScreen();
});
