import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { nativeLocationAdapter } from '../../src/platform/native/nativeLocationAdapter';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

it('reports a refused permission', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativeLocationAdapter.requestPermission()).toBe(false);
});

it('returns the current fix with its accuracy', async () => {
  getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 0, longitude: -70, accuracy: 8 },
  });

  expect(await nativeLocationAdapter.getCurrentFix()).toEqual({ lat: 0, lng: -70, accuracyM: 8 });
});

it('limits the age of the last known position', async () => {
  getLastKnownPositionAsync.mockResolvedValue(null);

  await nativeLocationAdapter.getRecentFix();

  expect(getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 15 * 60_000 });
});

it('returns no fix while location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await nativeLocationAdapter.getCurrentFix()).toBeNull();
});

it('returns no fix after the timeout', async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const fix = nativeLocationAdapter.getCurrentFix();
  jest.advanceTimersByTime(15_000);

  expect(await fix).toBeNull();
});
