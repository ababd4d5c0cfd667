import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount, buildDevice } from '../support/records';
import { readAllStoredText, waitForStoredText } from '../support/storage';
import {
  createTestApp,
  enterText,
  launchApp,
  pressButton,
  signIn,
  signOut,
} from '../support/testApp';

describe('sign-in', () => {
  it('leads to Home', async () => {
    const app = await launchApp({ isSignedIn: false });

    await signIn(app.account);

    expect(await screen.findByText(app.account.name)).toBeOnTheScreen();
  });

  it('shows incorrect credentials beside the password', async () => {
    const app = await launchApp({ isSignedIn: false });

    await signIn({ ...app.account, password: 'incorrect' });

    expect(await screen.findByText("Those details don't match an account.")).toBeOnTheScreen();
  });

  it('shows the retry toast when the server is unreachable', async () => {
    const app = await launchApp({ isSignedIn: false });
    app.server.isOffline = true;

    await signIn(app.account);

    expect(await screen.findByText('Retry')).toBeOnTheScreen();
  });

  it('is required when a token has no stored user beside it', async () => {
    const app = await createTestApp();
    await AsyncStorage.clear();

    await app.launch();

    expect(screen.getByLabelText('Phone number or e-mail')).toBeOnTheScreen();
  });

  it("removes the previous user's cache", async () => {
    const otherAccount = buildAccount({ name: 'Hana Novak' });
    const device = buildDevice();
    const app = await launchApp({
      path: 'devices',
      records: { accounts: [otherAccount], devices: [device] },
    });
    await waitForStoredText(device.serialNo);
    app.account.token = null;
    await app.restart();
    await screen.findByText('Your session has ended');

    await signIn(otherAccount);

    await screen.findByText('Hana Novak');
    expect(await readAllStoredText()).not.toContain(device.serialNo);
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    const app = await launchApp();

    await signOut();

    await waitFor(() => expect(app.account.token).toBeNull());
  });

  it('removes all downloaded data', async () => {
    const app = await launchApp({ records: { devices: [buildDevice()] } });
    await app.waitForReferenceData('deviceIndex');

    await signOut();

    await waitFor(async () => expect(await readAllStoredText()).toBe(''));
    expect(app.platform.files.contents.size).toBe(0);
  });
});

describe('password change', () => {
  async function changePassword(currentPassword, newPassword) {
    await enterText('Current password', currentPassword);
    await enterText('New password', newPassword);
    await enterText('Repeat new password', newPassword);
    await pressButton('Save password');
  }

  it('stores the new password', async () => {
    const app = await launchApp({ path: 'profile/password' });

    await changePassword(app.account.password, 'a new password');

    await screen.findByText('Password changed');
    expect(app.account.password).toBe('a new password');
  });

  it('reports an incorrect current password', async () => {
    await launchApp({ path: 'profile/password' });

    await changePassword('incorrect', 'a new password');

    expect(await screen.findByText("That isn't your current password")).toBeOnTheScreen();
  });

  it('asks before going back discards the input', async () => {
    await launchApp({ path: 'profile/password' });
    await enterText('New password', 'half typed');

    await pressButton('Go back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
