import { setItemAsync } from 'expo-secure-store';
import { nativeSecureStore } from '../../src/platform/native/nativeSecureStore';
import { writeStoredSession } from '../../src/sync/session/sessionStorage';
import { buildAccount } from '../support/records';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

async function storeToken() {
  await writeStoredSession(nativeSecureStore, { token: 'token', user: buildAccount() });
  const [key, , options] = setItemAsync.mock.lastCall;
  return { key, options };
}

it('stores the token under a key that expo-secure-store accepts', async () => {
  expect((await storeToken()).key).toMatch(/^[\w.-]+$/);
});

it('keeps the token readable while the phone is locked, and off other phones', async () => {
  const { options } = await storeToken();

  expect(options.keychainAccessible).toBe('afterFirstUnlockThisDeviceOnly');
});
