import type { NotificationLink, PushEvent, PushService } from '../../src/platform/pushService';

export type FakePushService = PushService & {
  registrationOutcome: 'granted' | 'denied' | 'failed';
  isRegistered: boolean;
  /** The notification whose tap launches the app. The first subscriber receives it. */
  launchNotification: NotificationLink | null;
  emitEvent: (event: PushEvent) => void;
};

export function createFakePushService(): FakePushService {
  const listeners = new Set<(event: PushEvent) => void>();
  const push: FakePushService = {
    registrationOutcome: 'granted',
    isRegistered: false,
    launchNotification: null,
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    register: async () => {
      if (push.registrationOutcome === 'failed') throw new Error('Push registration failed');
      push.isRegistered = true;
      return { isPermissionGranted: push.registrationOutcome === 'granted' };
    },
    onNotification: (listener) => {
      listeners.add(listener);
      const notification = push.launchNotification;
      push.launchNotification = null;
      if (notification) listener({ kind: 'opened', notification });
      return () => listeners.delete(listener);
    },
    unregister: async () => {
      push.isRegistered = false;
    },
  };
  return push;
}
