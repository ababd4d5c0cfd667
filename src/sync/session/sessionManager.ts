import { replaceEqualDeep } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { SecureStore } from '../../platform/secureStore';
import { createSession, fetchCurrentUser, revokeSession } from '../../services/accountService';
import { getSessionToken, useSessionStore } from '../../stores/sessionStore';
import type { Credentials, CurrentUser, Session } from '../../types/api';
import { createTaskSerializer } from '../../utils/taskSerializer';
import {
  deleteStoredToken,
  deleteStoredUser,
  readStoredSession,
  readStoredUser,
  writeStoredSession,
  writeStoredUser,
} from './sessionStorage';

export type SessionManager = {
  /** Resumes the stored session, if any. Unreadable storage is left intact for a later call. */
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
  // Serialized, so that a late refresh cannot store a user who is signing out.
  const runExclusively = createTaskSerializer();

  async function clearDownloadedData(): Promise<void> {
    await Promise.all([clearCache(), Image.clearMemoryCache(), Image.clearDiskCache()]);
  }

  /** Clears the data that was downloaded by another user, or with a role that `user` has lost. */
  async function clearInaccessibleData(user: CurrentUser): Promise<void> {
    const owner = await readStoredUser().catch(() => null);
    const hasAccess =
      owner?.id === user.id && owner.roles.every((role) => user.roles.includes(role));
    if (!hasAccess) await clearDownloadedData();
  }

  async function restoreSession(): Promise<void> {
    const { session, hasExpired } = useSessionStore.getState();
    if (session !== null || hasExpired) return;
    useSessionStore.setState({ session: await readStoredSession(secureStore).catch(() => null) });
  }

  async function startSession(session: Session): Promise<void> {
    await clearInaccessibleData(session.user);
    await writeStoredSession(secureStore, session);
    useSessionStore.setState({ session, hasExpired: false });
  }

  async function endSession(): Promise<void> {
    // A stored session needs both parts, so deleting either one ends it.
    const [tokenResult, userResult] = await Promise.allSettled([
      deleteStoredToken(secureStore),
      deleteStoredUser(),
    ]);
    if (tokenResult.status === 'rejected' && userResult.status === 'rejected') {
      throw tokenResult.reason;
    }

    // Sign-out also works offline; the token then stays valid on the server until it expires.
    revokeSession().catch(() => undefined);
    useSessionStore.setState({ session: null, hasExpired: false });
    await clearDownloadedData();
  }

  async function updateSession(session: Session): Promise<void> {
    if (session.token !== getSessionToken()) return;
    await clearInaccessibleData(session.user);
    await writeStoredUser(session.user);
    // expireSession does not wait for this task.
    if (session.token !== getSessionToken()) return;
    // An unchanged user keeps its identity, so that a refresh re-renders no screen.
    useSessionStore.setState((state) => ({ session: replaceEqualDeep(state.session, session) }));
  }

  return {
    restoreSession: () => runExclusively(restoreSession),

    signIn: async (credentials) => {
      const session = await createSession(credentials);
      await runExclusively(() => startSession(session));
    },

    signOut: () => runExclusively(endSession),

    expireSession: async () => {
      useSessionStore.setState({ session: null, hasExpired: true });
      await runExclusively(() => deleteStoredToken(secureStore)).catch(console.warn);
    },

    refreshUser: async () => {
      const token = getSessionToken();
      if (token === undefined) return;

      const user = await fetchCurrentUser().catch(() => null);
      if (user) await runExclusively(() => updateSession({ token, user })).catch(console.warn);
    },
  };
}
