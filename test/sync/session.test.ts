import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { fetchDevice } from '../../src/services/deviceService';
import { getSessionUserId } from '../../src/stores/sessionStore';
import { createRuntime } from '../../src/sync/runtime';
import { readStoredSession } from '../../src/sync/session/sessionStorage';
import { buildAccount, buildDevice } from '../support/records';
import { readAllStoredText } from '../support/storage';
import { createTestApp } from '../support/testApp';

const device = buildDevice();
const deviceQuery = {
  queryKey: ['devices', 'detail', device.id],
  queryFn: () => fetchDevice(device.id),
};
let stopRuntime;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopRuntime();
  jest.useRealTimers();
});

function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

function failNextCall(object, methodName) {
  jest.spyOn(object, methodName).mockRejectedValueOnce(new Error(`${methodName} failed`));
}

/** Starts the runtime without screens. `prepareApp` runs before the session is restored. */
async function startRuntime(prepareApp) {
  const app = await createTestApp({ records: { devices: [device] } });
  prepareApp?.(app);
  const runtime = createRuntime(app.platform);
  stopRuntime = runtime.start();
  await runtime.sessionManager.restoreSession();
  await advanceSeconds(1);
  return { ...app, ...runtime };
}

async function observeDevice({ queryClient }) {
  const observer = new QueryObserver(queryClient, deviceQuery);
  observer.subscribe(() => undefined);
  await advanceSeconds(1);
  return observer;
}

async function readDownloadedText({ platform }) {
  return (await readAllStoredText()) + [...platform.files.contents.values()].join();
}

describe('a response that arrives after sign-out', () => {
  it('is not stored', async () => {
    const app = await startRuntime(({ server }) => (server.delayMs = 5000));
    await observeDevice(app);

    await app.sessionManager.signOut();
    await advanceSeconds(10);

    expect(await readDownloadedText(app)).toBe('');
  });

  it('does not reach its caller', async () => {
    const app = await startRuntime();
    const result = fetchDevice(device.id).catch((error) => error);

    await app.sessionManager.signOut();
    await advanceSeconds(1);

    expect(await result).toMatchObject({ kind: 'http', status: 401 });
  });
});

describe('a role change', () => {
  async function changeRoles(app, roles) {
    app.account.roles = roles;
    app.server.records.devices = [];
    void app.sessionManager.refreshUser();
    await advanceSeconds(1);
  }

  it('removes the stored data of a lost role', async () => {
    const app = await startRuntime();
    await observeDevice(app);

    await changeRoles(app, ['sales']);

    expect(await readDownloadedText(app)).not.toContain(device.serialNo);
  });

  it('reloads the open screen without the data of a lost role', async () => {
    const app = await startRuntime();
    const observer = await observeDevice(app);

    await changeRoles(app, ['sales']);

    expect(observer.getCurrentResult()).toMatchObject({ data: undefined, error: { status: 404 } });
  });

  it('keeps the stored data when a role is added', async () => {
    const app = await startRuntime();
    await observeDevice(app);

    await changeRoles(app, ['engineer', 'sales']);

    expect(await readAllStoredText()).toContain(device.serialNo);
  });
});

describe('a storage failure', () => {
  it('at launch is retried in the foreground', async () => {
    const app = await startRuntime(({ platform }) => failNextCall(platform.secureStore, 'getItem'));
    expect(getSessionUserId()).toBeUndefined();

    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
    handleAppStateChange('active');
    await advanceSeconds(1);

    expect(getSessionUserId()).toBe(app.account.id);
  });

  it('in the keychain does not prevent sign-out', async () => {
    const app = await startRuntime();
    failNextCall(app.platform.secureStore, 'deleteItem');

    await app.sessionManager.signOut();

    expect(await readStoredSession(app.platform.secureStore)).toBeNull();
  });

  it('fails a sign-out that the next launch would undo', async () => {
    const app = await startRuntime();
    failNextCall(app.platform.secureStore, 'deleteItem');
    failNextCall(AsyncStorage, 'removeItem');

    await expect(app.sessionManager.signOut()).rejects.toThrow('deleteItem failed');
  });

  it("fails a sign-in that would expose the previous user's data", async () => {
    const otherAccount = buildAccount();
    const credentials = { identifier: otherAccount.email, password: otherAccount.password };
    const app = await startRuntime();
    app.server.records.accounts.push(otherAccount);
    await app.sessionManager.expireSession();
    failNextCall(app.platform.files, 'deleteDirectory');

    const result = app.sessionManager.signIn(credentials).catch(String);
    await advanceSeconds(1);

    expect(await result).toContain('deleteDirectory failed');
    expect(getSessionUserId()).toBeUndefined();
  });
});

describe('a server that returns without a network event', () => {
  it('supplies the missing reference data', async () => {
    const app = await startRuntime(({ server }) => (server.isOffline = true));
    await advanceSeconds(60);

    app.server.isOffline = false;
    await advanceSeconds(16);

    expect(await readDownloadedText(app)).toContain(device.serialNo);
  });

  it('reloads the open screen', async () => {
    const app = await startRuntime(({ server }) => (server.isOffline = true));
    const observer = await observeDevice(app);

    app.server.isOffline = false;
    await advanceSeconds(16);

    expect(observer.getCurrentResult().data.id).toBe(device.id);
  });

  it('is probed only until it answers', async () => {
    const app = await startRuntime(({ server }) => (server.isOffline = true));

    app.server.isOffline = false;
    await advanceSeconds(120);

    expect(app.getRequests('getCurrentUser')).toHaveLength(1);
  });
});
