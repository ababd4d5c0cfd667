import { focusManager, type QueryClient } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';
import type { PlatformAdapters } from '../platform/platformAdapters';
import { configureApiClient } from '../services/apiClient';
import { useConnectivityStore } from '../stores/connectivityStore';
import {
  getSessionUserId,
  onRolesChange,
  onUserChange,
  useSessionStore,
} from '../stores/sessionStore';
import { createPersistedQueryCache, invalidateRecords } from './cache/queryCache';
import { createEntrySender } from './queue/entrySender';
import { type OfflineQueue, openOfflineQueue } from './queue/offlineQueue';
import { prefetchReferenceData } from './reference/prefetchReferenceData';
import { onServerRecovery } from './serverRecovery';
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

  function prefetchForUser(): void {
    const { session } = useSessionStore.getState();
    if (session) prefetchReferenceData(queryClient, session.user);
  }

  function synchronizeWithServer(): void {
    void queue?.flush();
    void sessionManager.refreshUser();
    prefetchForUser();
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

  function handleRolesChange(): void {
    void queryClient.invalidateQueries();
    prefetchForUser();
  }

  function handleConnectionChange(): void {
    synchronizeWithServer();
    void invalidateRecords(queryClient);
  }

  /** The queue keeps its backoff, because one of its uploads may be the request that fails. */
  function handleServerRecovery(): void {
    prefetchForUser();
    void invalidateRecords(queryClient);
  }

  function handleAppStateChange(appState: AppStateStatus): void {
    focusManager.setFocused(appState === 'active');
    if (appState !== 'active') return;

    // iOS can launch the app in the background while the keychain is unreadable.
    void sessionManager.restoreSession();
    synchronizeWithServer();
  }

  function start(): () => void {
    configureApiClient(platform.server, handleAccessDenied);
    focusManager.setFocused(AppState.currentState !== 'background');
    const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
    const unsubscribeFunctions = [
      onUserChange(handleUserChange),
      onRolesChange(handleRolesChange),
      onServerRecovery(sessionManager.refreshUser, handleServerRecovery),
      platform.network.onConnectionChange(handleConnectionChange),
    ];

    return () => {
      useSessionStore.setState(useSessionStore.getInitialState());
      useConnectivityStore.setState(useConnectivityStore.getInitialState());
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      appStateSubscription.remove();
      queryClient.clear();
    };
  }

  return { platform, queryClient, sessionManager, getQueue: () => queue, start };
}
