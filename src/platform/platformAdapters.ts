import type { AxiosAdapter } from 'axios';
import type { DatePicker } from './datePicker';
import type { DocumentAdapter } from './documentAdapter';
import type { FileStore } from './fileStore';
import type { Links } from './links';
import type { LocationAdapter } from './locationAdapter';
import type { MapAdapter } from './mapAdapter';
import type { MediaAdapter } from './mediaAdapter';
import type { NetworkMonitor } from './networkMonitor';
import type { PushService } from './pushService';
import type { Scanner } from './scanner';
import type { SecureStore } from './secureStore';

export type ServerConnection = { baseURL: string; adapter: AxiosAdapter | 'xhr' };

/** Everything that the app needs from the phone. An entry point passes it to `App`. */
export type PlatformAdapters = {
  server: ServerConnection;
  secureStore: SecureStore;
  files: FileStore;
  network: NetworkMonitor;
  links: Links;
  scanner: Scanner;
  DatePicker: DatePicker;
  documents: DocumentAdapter;
  media: MediaAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  push: PushService;
};
