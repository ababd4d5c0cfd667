import { screen } from '@testing-library/react-native';
import { createTestApp, pressButton } from '../support/testApp';

it('restarts into the stored session after a component threw an error', async () => {
  const app = await createTestApp();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(app.platform.push, 'onNotification').mockImplementationOnce(() => {
    throw new Error('Subscription failed');
  });
  await app.launch();

  await pressButton('Restart Plenum');

  expect(await screen.findByText(app.account.name)).toBeOnTheScreen();
});
