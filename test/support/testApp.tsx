import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { createMemoryServer } from '../../dev/memoryServer/memoryServer';
import { buildCurrentUser } from '../../dev/memoryServer/resources/accountResource';
import { writeStoredSession } from '../../src/sync/session/sessionStorage';
import { buildAccount } from './records';

/** Creates a phone with fakes and an in-memory server that holds `records` and one account. */
export async function createTestApp({
  roles = ['engineer'],
  isSignedIn = true,
  records = {},
} = {}) {
  const server = createMemoryServer();
  const platform = createFakePlatform(server);
  const account = buildAccount({ roles });
  Object.assign(server.records, records);
  server.records.accounts.push(account);
  if (isSignedIn) {
    await writeStoredSession(platform.secureStore, {
      token: account.token,
      user: buildCurrentUser(account),
    });
  }

  /** Starts the app, at the screen with the link path `path` if one is given. */
  async function launch(path) {
    platform.links.initialUrl = path ? `plenum://${path}` : null;
    render(<App platform={platform} />);
    await screen.findAllByRole('button');
  }

  return {
    server,
    platform,
    account,
    launch,
    /** Ends the app and starts it again with the same storage. */
    async restart(path) {
      screen.unmount();
      await launch(path);
    },
    async reconnect() {
      server.isOffline = false;
      await act(async () => platform.network.emitConnectionChange());
    },
    /** Waits until the reference query whose key contains `name` is stored on the phone. */
    waitForReferenceData: (name) =>
      waitFor(() => expect([...platform.files.contents.keys()].join()).toContain(name)),
    getRequests: (operationId) =>
      server.requests.filter((request) => request.operationId === operationId),
  };
}

export async function launchApp({ path, ...options } = {}) {
  const app = await createTestApp(options);
  await app.launch(path);
  return app;
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function selectOption(name) {
  const option = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(option));
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function scanCode(payload) {
  fireEvent(await screen.findByTestId('scanner-preview'), 'scan', payload);
}

export function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function signIn({ email, password }) {
  await enterText('Phone number or e-mail', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

/** Signs out, starting from Home. */
export async function signOut() {
  await pressButton(/^Profile/);
  await pressButton('Sign out');
  await pressButton('Sign out now');
  await screen.findByLabelText('Phone number or e-mail');
}
