import type { Notification } from '../types/api';

export type PushEvent =
  /** Notifications that arrived while the app is open, newest first. */
  | { kind: 'received'; notifications: Notification[] }
  /** The user tapped a notification in the system's tray. */
  | { kind: 'opened'; notification: NotificationLink };

export type NotificationLink = Pick<Notification, 'id' | 'userId' | 'targetRoute'>;

export type PushRegistration = { isPermissionGranted: boolean };

export type PushService = {
  /** Enables delivery while the app is closed. Idempotent; prompts at most once per launch. */
  register: () => Promise<PushRegistration>;
  /**
   * Works without registration, and also reports the tap that launched the app.
   * Returns the unsubscribe function.
   */
  onNotification: (listener: (event: PushEvent) => void) => () => void;
  /** Stops delivery and removes the delivered notifications from the system's tray. */
  unregister: () => Promise<void>;
};
