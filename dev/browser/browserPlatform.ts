import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PlatformAdapters } from '../../src/platform/platformAdapters';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDocumentAdapter } from './browserDocumentAdapter';
import { browserFileStore } from './browserFileStore';
import { browserLinks } from './browserLinks';
import { browserLocationAdapter } from './browserLocationAdapter';
import { browserMapAdapter } from './browserMapAdapter';
import { browserMediaAdapter } from './browserMediaAdapter';
import { browserPushService } from './browserPushService';
import { browserScanner } from './browserScanner';

export const browserPlatform: PlatformAdapters = {
  server: { baseURL: String(process.env.EXPO_PUBLIC_SERVER_URL), adapter: 'xhr' },
  secureStore: {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    deleteItem: (key) => AsyncStorage.removeItem(key),
  },
  network: {
    onConnectionChange: (listener) => {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  },
  files: browserFileStore,
  links: browserLinks,
  scanner: browserScanner,
  DatePicker: BrowserDatePicker,
  documents: browserDocumentAdapter,
  media: browserMediaAdapter,
  location: browserLocationAdapter,
  map: browserMapAdapter,
  push: browserPushService,
};
