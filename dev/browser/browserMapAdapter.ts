import type { MapAdapter } from '../../src/platform/mapAdapter';
import { BrowserMapView } from './BrowserMapView';

/** With localStorage's `map` set to `unavailable`, it acts as an Android build without a map key. */
export const browserMapAdapter: MapAdapter = {
  MapView: localStorage.getItem('map') === 'unavailable' ? null : BrowserMapView,
};
