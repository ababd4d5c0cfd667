import { focusManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { PlatformAdapters } from '../platform/platformAdapters';
import { configureApiClient } from '../services/apiClient';
import { useConnectivityStore } from '../stores/connectivityStore';
import { getSessionUserId, onUserChange, useSessionStore } from '../stores/sessionStore';
import { createPersistedQueryCache, invalidateRecords } from './cache/queryCache';
import { createEntrySender } from './queue/entrySender';
import { type OfflineQueue, openOfflineQueue } from './queue/offlineQueue';
import { prefetchReferenceData } from './reference/prefetchReferenceData';
import { createSessionManager, type SessionManager } from './session/sessionManager';

/** The app's long-lived objects, which run outside React. */
export type Runtime = {
  platform: PlatformAdapters;
  queryClient: QueryClient;
  sessionManager: SessionManager;
  /** Returns the queue of the signed-in user, or null if signed out. */
  getQueue: () => OfflineQueue | null;
  /** Subscribes to session, foreground and network events; returns the function that stops. */
  start: () => () => void;
};

export function createRuntime(platform: PlatformAdapters): Runtime {
  const { queryClient, clearCache } = createPersistedQueryCache(platform.files);
  const sessionManager = createSessionManager(platform.secureStore, clearCache);
  let queue: OfflineQueue | null = null;

  function synchronizeWithServer(): void {
    const { session } = useSessionStore.getState();
    if (session === null) return;

    void queue?.flush();
    void sessionManager.refreshUser();
    prefetchReferenceData(queryClient, session.user);
  }

  function handleUserChange(): void {
    const userId = getSessionUserId();
    queue?.close();
    queue = userId ? openOfflineQueue(userId, createEntrySender(queryClient), platform) : null;
    synchronizeWithServer();
  }

  function handleAccessDenied(status: 401 | 403): void {
    void (status === 401 ? sessionManager.expireSession() : sessionManager.refreshUser());
  }

  function start(): () => void {
    configureApiClient(platform.server, handleAccessDenied);
    const unsubscribeFromUser = onUserChange(handleUserChange);
    const unsubscribeFromNetwork = platform.network.onConnectionChange(() => {
      synchronizeWithServer();
      void invalidateRecords(queryClient);
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') synchronizeWithServer();
    });

    return () => {
      useSessionStore.setState(useSessionStore.getInitialState());
      useConnectivityStore.setState(useConnectivityStore.getInitialState());
      unsubscribeFromUser();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      queryClient.clear();
    };
  }

  return { platform, queryClient, sessionManager, getQueue: () => queue, start };
}
