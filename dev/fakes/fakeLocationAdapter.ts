import type { LocationAdapter, PositionFix } from '../../src/platform/locationAdapter';

export type FakeLocationAdapter = LocationAdapter & {
  isPermissionGranted: boolean;
  recentFix: PositionFix | null;
  currentFix: PositionFix | null;
};

export function createFakeLocationAdapter(): FakeLocationAdapter {
  const location: FakeLocationAdapter = {
    isPermissionGranted: true,
    recentFix: null,
    currentFix: { lat: 0, lng: 0, accuracyM: 10 },
    hasPermission: async () => location.isPermissionGranted,
    requestPermission: async () => location.isPermissionGranted,
    getRecentFix: async () => location.recentFix,
    getCurrentFix: async () => location.currentFix,
  };
  return location;
}
