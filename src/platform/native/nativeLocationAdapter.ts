import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { LocationAdapter, PositionFix } from '../locationAdapter';

const MAX_RECENT_FIX_AGE_MS = 15 * 60_000;
const FIX_TIMEOUT_MS = 15_000;

/** expo-location has no timeout, and rejects while location services are off. */
async function waitForFix(request: Promise<LocationObject | null>): Promise<PositionFix | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
  });
  const location = await Promise.race([request.catch(() => null), timeout]);
  clearTimeout(timer);
  if (location === null) return null;

  const { latitude, longitude, accuracy } = location.coords;
  return { lat: latitude, lng: longitude, accuracyM: accuracy };
}

export const nativeLocationAdapter: LocationAdapter = {
  hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  getRecentFix: () => waitForFix(getLastKnownPositionAsync({ maxAge: MAX_RECENT_FIX_AGE_MS })),
  // Closing Android's settings dialog foregrounds the app, which would request a fix and reopen it.
  getCurrentFix: () =>
    waitForFix(
      getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }),
    ),
};
