import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecureStore } from '../../platform/secureStore';
import type { CurrentUser, Session } from '../../types/api';

const TOKEN_KEY = 'session.token';
const USER_KEY = 'session.user';

/** Returns the user whose data is cached on this phone. It outlives an expired token. */
export async function readStoredUser(): Promise<CurrentUser | null> {
  // Only writeStoredUser stores this key.
  return JSON.parse((await AsyncStorage.getItem(USER_KEY)) ?? 'null') as CurrentUser | null;
}

export function writeStoredUser(user: CurrentUser): Promise<void> {
  return AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

export function deleteStoredUser(): Promise<void> {
  return AsyncStorage.removeItem(USER_KEY);
}

export function deleteStoredToken(secureStore: SecureStore): Promise<void> {
  return secureStore.deleteItem(TOKEN_KEY);
}

export async function readStoredSession(secureStore: SecureStore): Promise<Session | null> {
  // Read in the reverse order of writeStoredSession, so that a concurrent sign-in keeps its token.
  const token = await secureStore.getItem(TOKEN_KEY);
  const user = await readStoredUser();
  // The iOS keychain survives a reinstall, so a token without a user is from an old installation.
  if (token && !user) await deleteStoredToken(secureStore);
  return token && user ? { token, user } : null;
}

export async function writeStoredSession(
  secureStore: SecureStore,
  session: Session,
): Promise<void> {
  // An interrupted write must not leave the previous user's token beside this user.
  await deleteStoredToken(secureStore);
  await writeStoredUser(session.user);
  await secureStore.setItem(TOKEN_KEY, session.token);
}
