import { act, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Linking } from 'react-native';
import { buildDevice } from '../support/records';
import { waitForStoredText } from '../support/storage';
import { createTestApp, enterText, launchApp, pressButton } from '../support/testApp';

function openLink(path) {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  return act(async () => handleUrl({ url: `plenum://${path}` }));
}

describe('a sheet', () => {
  async function openLinkOverSheet() {
    await launchApp({ path: 'profile' });
    await pressButton('Sign out');
    await openLink('profile/password');
    await screen.findByLabelText('New password');
  }

  it('does not cover the screen that a link opens', async () => {
    await openLinkOverSheet();

    expect(screen.queryAllByText('Sign out now', { includeHiddenElements: true })).toHaveLength(0);
  });

  it('returns with its screen', async () => {
    await openLinkOverSheet();

    await pressButton('Go back');

    expect(await screen.findByText('Sign out now')).toBeOnTheScreen();
  });

  it('closes the keyboard before it asks to discard input', async () => {
    await launchApp({ path: 'profile/password' });
    await enterText('New password', 'half typed');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Go back');

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('the retry toast without a connection', () => {
  const NETWORK_MESSAGE = /Can't reach the server/;

  it('does not cover a cached record', async () => {
    const device = buildDevice();
    const app = await launchApp({ path: `devices/${device.id}`, records: { devices: [device] } });
    await waitForStoredText(device.serialNo);
    app.server.isOffline = true;

    await app.restart(`devices/${device.id}`);

    await screen.findAllByText(/^Stale/);
    await screen.findAllByText('This chart needs a connection.');
    expect(screen.queryAllByText(NETWORK_MESSAGE)).toHaveLength(0);
  });

  it('accompanies the error state of a screen without cached data', async () => {
    const app = await createTestApp();
    app.server.isOffline = true;

    await app.launch('orders');

    await screen.findByText("Couldn't load this");
    await waitFor(() => expect(screen.getAllByText(NETWORK_MESSAGE)).toHaveLength(2));
  });
});
