import { create } from 'zustand';
import type { Session } from '../types/api';

type SessionState = {
  session: Session | null;
  /** True if the server ended the last session, as opposed to the user signing out. */
  hasExpired: boolean;
};

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

export function getSessionUserId(): string | undefined {
  return useSessionStore.getState().session?.user.id;
}

/** Calls `listener` at each sign-in and sign-out, and returns the unsubscribe function. */
export function onUserChange(listener: () => void): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    if (state.session?.user.id !== previousState.session?.user.id) listener();
  });
}

/** Calls `listener` when the signed-in user's roles change, and returns the unsubscribe function. */
export function onRolesChange(listener: () => void): () => void {
  return useSessionStore.subscribe(({ session }, { session: previousSession }) => {
    if (session === null || previousSession === null) return;
    if (session.user.roles.join() !== previousSession.user.roles.join()) listener();
  });
}
