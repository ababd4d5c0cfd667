import { View } from 'react-native';
import type { NetworkMonitor } from '../../src/platform/networkMonitor';
import type { PlatformAdapters } from '../../src/platform/platformAdapters';
import type { SecureStore } from '../../src/platform/secureStore';
import type { MemoryServer } from '../memoryServer/memoryServer';
import { createFakeDocumentAdapter, type FakeDocumentAdapter } from './fakeDocumentAdapter';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import { createFakeLinks, type FakeLinks } from './fakeLinks';
import { createFakeLocationAdapter, type FakeLocationAdapter } from './fakeLocationAdapter';
import { createFakeMapAdapter, type FakeMapAdapter } from './fakeMapAdapter';
import { createFakeMediaAdapter, type FakeMediaAdapter } from './fakeMediaAdapter';
import { createFakePushService, type FakePushService } from './fakePushService';
import { createFakeScanner, type FakeScanner } from './fakeScanner';

type FakeNetworkMonitor = NetworkMonitor & { emitConnectionChange: () => void };

type FakePlatform = PlatformAdapters & {
  files: FakeFileStore;
  network: FakeNetworkMonitor;
  links: FakeLinks;
  scanner: FakeScanner;
  documents: FakeDocumentAdapter;
  media: FakeMediaAdapter;
  location: FakeLocationAdapter;
  map: FakeMapAdapter;
  push: FakePushService;
};

function createFakeSecureStore(): SecureStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const listeners = new Set<() => void>();
  return {
    onConnectionChange: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitConnectionChange: () => listeners.forEach((listener) => listener()),
  };
}

export function createFakePlatform(server: MemoryServer): FakePlatform {
  const files = createFakeFileStore();
  return {
    server: { baseURL: 'https://plenum.test', adapter: server.adapter },
    secureStore: createFakeSecureStore(),
    files,
    network: createFakeNetworkMonitor(),
    links: createFakeLinks(),
    scanner: createFakeScanner(),
    // A test picks a date by firing `select` on this element.
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    documents: createFakeDocumentAdapter(files),
    media: createFakeMediaAdapter(files),
    location: createFakeLocationAdapter(),
    map: createFakeMapAdapter(),
    push: createFakePushService(),
  };
}
