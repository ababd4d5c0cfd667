import { Image } from 'expo-image';
import type { SecureStore } from '../../platform/secureStore';
import { createSession, fetchCurrentUser, revokeSession } from '../../services/accountService';
import { getSessionToken, useSessionStore } from '../../stores/sessionStore';
import type { Credentials } from '../../types/api';
import {
  deleteStoredToken,
  deleteStoredUser,
  readStoredSession,
  readStoredUser,
  writeStoredSession,
  writeStoredUser,
} from './sessionStorage';

export type SessionManager = {
  restoreSession: () => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Removes the token and all downloaded data. Drafts and queue entries stay for their author. */
  signOut: () => Promise<void>;
  /** Returns to sign-in but keeps the cache, since the same user is likely to sign in again. */
  expireSession: () => Promise<void>;
  /** Updates the user's roles and contact details. Does nothing if the server is unreachable. */
  refreshUser: () => Promise<void>;
};

export function createSessionManager(
  secureStore: SecureStore,
  clearCache: () => Promise<void>,
): SessionManager {
  async function clearDownloadedData(): Promise<void> {
    await Promise.all([clearCache(), Image.clearMemoryCache(), Image.clearDiskCache()]);
  }

  return {
    restoreSession: async () => {
      useSessionStore.setState({ session: await readStoredSession(secureStore) });
    },

    signIn: async (credentials) => {
      const session = await createSession(credentials);
      const previousUser = await readStoredUser();
      if (previousUser?.id !== session.user.id) await clearDownloadedData();

      await writeStoredSession(secureStore, session);
      useSessionStore.setState({ session, hasExpired: false });
    },

    signOut: async () => {
      await deleteStoredToken(secureStore);
      await deleteStoredUser();
      // Sign-out also works offline; the token then stays valid on the server until it expires.
      revokeSession().catch(() => undefined);
      useSessionStore.setState({ session: null, hasExpired: false });
      await clearDownloadedData();
    },

    expireSession: async () => {
      useSessionStore.setState({ session: null, hasExpired: true });
      await deleteStoredToken(secureStore);
    },

    refreshUser: async () => {
      const token = getSessionToken();
      const user = await fetchCurrentUser().catch(() => null);
      if (user === null || token === undefined || token !== getSessionToken()) return;

      useSessionStore.setState({ session: { token, user } });
      await writeStoredUser(user);
    },
  };
}
