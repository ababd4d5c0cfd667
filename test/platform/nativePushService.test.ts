import { waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { createMemoryServer } from '../../dev/memoryServer/memoryServer';
import { buildCurrentUser } from '../../dev/memoryServer/resources/accountResource';
import { nativePushService } from '../../src/platform/native/nativePushService';
import { nativeSecureStore } from '../../src/platform/native/nativeSecureStore';
import { configureApiClient } from '../../src/services/apiClient';
import { deleteStoredToken, writeStoredSession } from '../../src/sync/session/sessionStorage';
import { buildNotification } from '../support/notificationRecords';
import { buildAccount } from '../support/records';

jest.mock('../../src/platform/native/buildSettings', () => ({
  buildSettings: { serverUrl: 'https://plenum.test' },
}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [taskName, runBackgroundTask] = defineTask.mock.calls[0];
let server;

async function storeNewSession() {
  const account = buildAccount();
  server.records.accounts.push(account);
  await writeStoredSession(nativeSecureStore, {
    token: account.token,
    user: buildCurrentUser(account),
  });
}

function addNotification(overrides) {
  const notification = buildNotification(overrides);
  server.records.notifications.unshift(notification);
  return notification;
}

function listPresentedIds() {
  return Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request.identifier);
}

async function receiveInForeground() {
  const listener = jest.fn();
  AppState.currentState = 'active';
  const unsubscribe = nativePushService.onNotification(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
  unsubscribe();
  return listener.mock.calls[0][0];
}

beforeEach(async () => {
  jest.clearAllMocks();
  AppState.currentState = 'background';
  server = createMemoryServer();
  configureApiClient({ adapter: server.adapter });
  await storeNewSession();
  // Stores the first checkpoint.
  await runBackgroundTask();
});

describe('background task', () => {
  it('presents a new notification once', async () => {
    const { id } = addNotification();

    await Promise.all([runBackgroundTask(), runBackgroundTask()]);

    expect(listPresentedIds()).toEqual([id]);
  });

  it("presents immediately, on the category's channel on Android", async () => {
    addNotification({ category: 'alert' });

    await runBackgroundTask();

    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.calls[0];
    expect(trigger).toEqual(Platform.OS === 'android' ? { channelId: 'alert' } : null);
  });

  it('skips a notification that is already read', async () => {
    addNotification({ read: true });

    await runBackgroundTask();

    expect(listPresentedIds()).toEqual([]);
  });

  it('skips a notification that was announced in the foreground', async () => {
    addNotification();
    await receiveInForeground();

    await runBackgroundTask();

    expect(listPresentedIds()).toEqual([]);
  });

  it('skips the backlog of a user who has just signed in', async () => {
    addNotification();
    await storeNewSession();

    await runBackgroundTask();

    expect(listPresentedIds()).toEqual([]);
  });

  it('presents nothing if the user signs out during the request', async () => {
    addNotification();
    configureApiClient({
      adapter: (config) => deleteStoredToken(nativeSecureStore).then(() => server.adapter(config)),
    });

    await runBackgroundTask();

    expect(listPresentedIds()).toEqual([]);
  });

  it('catches up after a failed run', async () => {
    const { id } = addNotification();
    server.isOffline = true;
    expect(await runBackgroundTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);

    server.isOffline = false;
    await runBackgroundTask();

    expect(listPresentedIds()).toEqual([id]);
  });
});

describe('onNotification', () => {
  it('reports new notifications in the foreground', async () => {
    const notification = addNotification();

    expect(await receiveInForeground()).toEqual({
      kind: 'received',
      notifications: [notification],
    });
  });

  it.each(['/alerts', null])(
    'reports the launching tap once, with the target %s',
    async (targetRoute) => {
      const { id, userId } = addNotification({ targetRoute });
      await runBackgroundTask();
      const [request] = Notifications.scheduleNotificationAsync.mock.calls[0];
      const response = { notification: { request } };
      Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
      const listener = jest.fn();

      const unsubscribe = nativePushService.onNotification(listener);
      const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.calls[0];
      emitResponse(response);
      unsubscribe();

      expect(listener.mock.calls).toEqual([
        [{ kind: 'opened', notification: { id, userId, targetRoute } }],
      ]);
    },
  );
});

describe('registration', () => {
  it('registers the task when the permission is granted', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

    await nativePushService.register();

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
      minimumInterval: 15,
    });
  });

  it('does not prompt again after a refusal', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
    await nativePushService.register();

    expect(await nativePushService.register()).toEqual({ isPermissionGranted: false });
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('removes the task and the delivered notifications on unregister', async () => {
    await nativePushService.unregister();

    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(taskName);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});
