import { screen } from '@testing-library/react-native';
import { createTestApp, pressButton } from '../support/testApp';

it('restarts into the stored session after the secure store failed once', async () => {
  const app = await createTestApp();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest
    .spyOn(app.platform.secureStore, 'getItem')
    .mockRejectedValueOnce(new Error('Keychain locked'));
  await app.launch();

  await pressButton('Restart Plenum');

  expect(await screen.findByText(app.account.name)).toBeOnTheScreen();
});
