import type { PushService } from '../pushService';

export const nativePushService: PushService = {};
