import type { PlatformAdapters } from '../platformAdapters';
import { buildSettings } from './buildSettings';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeDocumentAdapter } from './nativeDocumentAdapter';
import { nativeFileStore } from './nativeFileStore';
import { nativeLinks } from './nativeLinks';
import { nativeLocationAdapter } from './nativeLocationAdapter';
import { nativeMapAdapter } from './nativeMapAdapter';
import { nativeMediaAdapter } from './nativeMediaAdapter';
import { nativeNetworkMonitor } from './nativeNetworkMonitor';
import { nativePushService } from './nativePushService';
import { nativeScanner } from './nativeScanner';
import { nativeSecureStore } from './nativeSecureStore';

export const nativePlatform: PlatformAdapters = {
  // Expo's fetch has no upload progress and rejects file parts.
  server: { baseURL: buildSettings.serverUrl, adapter: 'xhr' },
  secureStore: nativeSecureStore,
  files: nativeFileStore,
  network: nativeNetworkMonitor,
  links: nativeLinks,
  scanner: nativeScanner,
  DatePicker: NativeDatePicker,
  documents: nativeDocumentAdapter,
  media: nativeMediaAdapter,
  location: nativeLocationAdapter,
  map: nativeMapAdapter,
  push: nativePushService,
};
