import type { PushService } from '../../src/platform/pushService';

export type FakePushService = PushService;

export function createFakePushService(): FakePushService {
  return {};
}
