import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import * as Yup from 'yup';
import { createNotificationPoller } from '../../sync/notificationPoller';
import type { Notification } from '../../types/api';
import { NOTIFICATION_CATEGORIES } from '../../utils/notificationCategories';
import { listOptions } from '../../utils/options';
import { createTaskSerializer } from '../../utils/taskSerializer';
import type { NotificationLink, PushRegistration, PushService } from '../pushService';
import { buildSettings } from './buildSettings';
import { nativeSecureStore } from './nativeSecureStore';

const TASK_NAME = 'poll-notifications';
// The shortest interval that Android accepts. Both systems may run the task much later.
const TASK_INTERVAL_MINUTES = 15;

const linkSchema = Yup.object({
  id: Yup.string().required(),
  userId: Yup.string().required(),
  targetRoute: Yup.string(),
}).required();

const poller = createNotificationPoller(buildSettings.serverUrl, nativeSecureStore);
// A sign-out waits for a running task, so that it also dismisses what that task presents.
const runExclusively = createTaskSerializer();
let hasRequestedPermission = false;

function presentNotification({
  id,
  userId,
  category,
  title,
  body,
  targetRoute,
}: Notification): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS stores `data` as a property list, which has no null.
    content: {
      title,
      body,
      sound: true,
      data: { id, userId, ...(targetRoute && { targetRoute }) },
    },
    trigger: Platform.OS === 'android' ? { channelId: category } : null,
  });
}

async function presentNewNotifications(): Promise<void> {
  const notifications = await poller.fetchNewNotifications();
  for (const notification of notifications.reverse()) await presentNotification(notification);
}

// At module scope, because the system starts the task without mounting the React tree.
defineTask(TASK_NAME, () =>
  runExclusively(presentNewNotifications).then(
    () => BackgroundTask.BackgroundTaskResult.Success,
    () => BackgroundTask.BackgroundTaskResult.Failed,
  ),
);

// Without a handler, a notification is dropped if the app opens while the task is running.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

async function createAndroidChannels(): Promise<void> {
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const { value: category, label } of listOptions(NOTIFICATION_CATEGORIES)) {
    const importance = category === 'alert' ? HIGH : DEFAULT;
    await Notifications.setNotificationChannelAsync(category, { name: label, importance });
  }
}

async function requestPermissionOnce(): Promise<boolean> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || hasRequestedPermission) return granted;

  hasRequestedPermission = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function enableDelivery(): Promise<PushRegistration> {
  // Android 13 shows its permission prompt only after a channel exists.
  if (Platform.OS === 'android') await createAndroidChannels();

  const isPermissionGranted = await requestPermissionOnce();
  if (isPermissionGranted) {
    await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES });
  }
  return { isPermissionGranted };
}

async function disableDelivery(): Promise<void> {
  await Promise.all([
    Notifications.dismissAllNotificationsAsync(),
    BackgroundTask.unregisterTaskAsync(TASK_NAME),
    poller.deleteCheckpoint(),
  ]);
}

function subscribeToTaps(listener: (notification: NotificationLink) => void): () => void {
  let lastOpenedId: string | undefined;

  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const link = response?.notification.request.content.data;
    // The tap that launched the app can arrive both as the last response and as an event.
    if (!linkSchema.isValidSync(link) || link.id === lastOpenedId) return;

    lastOpenedId = link.id;
    Notifications.clearLastNotificationResponse();
    listener({ id: link.id, userId: link.userId, targetRoute: link.targetRoute ?? null });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

/** Delivers notifications without a push vendor, by polling in the foreground and background. */
export const nativePushService: PushService = {
  register: () => runExclusively(enableDelivery),
  unregister: () => runExclusively(disableDelivery),
  onNotification: (listener) => {
    const stopPolling = poller.startPolling((notifications) =>
      listener({ kind: 'received', notifications }),
    );
    const unsubscribeFromTaps = subscribeToTaps((notification) =>
      listener({ kind: 'opened', notification }),
    );
    return () => {
      stopPolling();
      unsubscribeFromTaps();
    };
  },
};
