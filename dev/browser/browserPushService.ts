import type { PushService } from '../../src/platform/pushService';
import { getSessionUserId } from '../../src/stores/sessionStore';
import type { Notification } from '../../src/types/api';
import { createFakePushService } from '../fakes/fakePushService';
import { isPermissionGranted } from './browserPermissions';

const fakePushService = createFakePushService();

function emitNotification(overrides: Partial<Notification> = {}): void {
  const notification: Notification = {
    id: crypto.randomUUID(),
    userId: getSessionUserId() ?? '',
    category: 'alert',
    title: 'High temperature · AC-2024-001',
    body: 'Acme Metal · 104 °C, limit 100 °C',
    targetRoute: '/alerts',
    read: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
  fakePushService.emitEvent({ kind: 'received', notifications: [notification] });
}

// The preview shows a banner only when emitNotification() is called in the browser's console.
Object.assign(window, { emitNotification });

export const browserPushService: PushService = {
  ...fakePushService,
  register: async () => ({ isPermissionGranted: isPermissionGranted('notifications') }),
};
