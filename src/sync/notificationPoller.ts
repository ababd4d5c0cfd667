import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import type { SecureStore } from '../platform/secureStore';
import { fetchNotificationsWithToken } from '../services/notificationService';
import type { Notification } from '../types/api';
import { createTaskSerializer } from '../utils/taskSerializer';
import { readStoredSession } from './session/sessionStorage';

const POLL_INTERVAL_MS = 15_000;
const PAGE_SIZE = 25;
const CHECKPOINT_KEY = 'notifications.checkpoint';

// Ids instead of a timestamp, because a slow transaction can commit behind a newer notification.
type Checkpoint = { userId: string; notificationIds: string[] };

type NotificationPoller = {
  /**
   * Returns the unread notifications that no earlier call returned, newest first. A user's first
   * call only stores the checkpoint, so that signing in does not announce the backlog.
   */
  fetchNewNotifications: () => Promise<Notification[]>;
  /** Polls while the app is in the foreground, and returns the function that stops. */
  startPolling: (listener: (notifications: Notification[]) => void) => () => void;
  deleteCheckpoint: () => Promise<void>;
};

async function replaceCheckpoint(checkpoint: Checkpoint): Promise<Checkpoint | null> {
  const previousJson = await AsyncStorage.getItem(CHECKPOINT_KEY);
  const json = JSON.stringify(checkpoint);
  if (json !== previousJson) await AsyncStorage.setItem(CHECKPOINT_KEY, json);
  // Only this function stores CHECKPOINT_KEY.
  return JSON.parse(previousJson ?? 'null') as Checkpoint | null;
}

/** Reads the session from storage, so that it also works when no React tree is mounted. */
export function createNotificationPoller(
  serverUrl: string,
  secureStore: SecureStore,
): NotificationPoller {
  const runExclusively = createTaskSerializer();

  async function fetchSinceCheckpoint(): Promise<Notification[]> {
    const session = await readStoredSession(secureStore);
    if (session === null) return [];

    const { token, user } = session;
    const { items } = await fetchNotificationsWithToken(serverUrl, token, { limit: PAGE_SIZE });
    const hasSessionEnded = (await readStoredSession(secureStore))?.token !== token;
    if (hasSessionEnded) return [];

    const notificationIds = items.map(({ id }) => id);
    const checkpoint = await replaceCheckpoint({ userId: user.id, notificationIds });
    if (checkpoint?.userId !== user.id) return [];
    return items.filter(({ id, read }) => !read && !checkpoint.notificationIds.includes(id));
  }

  function startPolling(listener: (notifications: Notification[]) => void): () => void {
    async function pollServer(): Promise<void> {
      if (AppState.currentState !== 'active') return;
      // A failed poll leaves the checkpoint unchanged, so the next poll catches up.
      const notifications = await runExclusively(fetchSinceCheckpoint).catch(() => []);
      if (notifications.length > 0) listener(notifications);
    }

    const timer = setInterval(() => void pollServer(), POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => void pollServer());
    void pollServer();
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }

  return {
    fetchNewNotifications: () => runExclusively(fetchSinceCheckpoint),
    startPolling,
    deleteCheckpoint: () => runExclusively(() => AsyncStorage.removeItem(CHECKPOINT_KEY)),
  };
}
