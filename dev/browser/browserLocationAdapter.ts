import type { LocationAdapter, PositionFix } from '../../src/platform/locationAdapter';
import { DEMO_CENTER } from '../demo/demoCustomers';
import { isPermissionGranted } from './browserPermissions';

const ACCURACY_M = 12;

/** localStorage's `location` overrides DEMO_CENTER with `<lat>,<lng>`; other text means no fix. */
async function readFix(): Promise<PositionFix | null> {
  const override = localStorage.getItem('location');
  if (override === null) return { ...DEMO_CENTER, accuracyM: ACCURACY_M };

  const [lat = NaN, lng = NaN] = override.split(',').map(Number);
  return Number.isFinite(lat) && Number.isFinite(lng) ? { lat, lng, accuracyM: ACCURACY_M } : null;
}

export const browserLocationAdapter: LocationAdapter = {
  hasPermission: async () => isPermissionGranted('location'),
  requestPermission: async () => isPermissionGranted('location'),
  getRecentFix: readFix,
  getCurrentFix: readFix,
};
