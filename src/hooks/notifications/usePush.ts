import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useCurrentUser } from '../../context/AccountContext';
import { usePlatform } from '../../context/RuntimeContext';
import type { PlatformAdapters } from '../../platform/platformAdapters';
import type { PushEvent, PushRegistration } from '../../platform/pushService';
import { useSessionStore } from '../../stores/sessionStore';
import { invalidateRecords, VOLATILE_KEY } from '../../sync/cache/queryCache';
import { readStoredSession } from '../../sync/session/sessionStorage';
import type { Notification } from '../../types/api';
import { useOpenNotification } from './useOpenNotification';

/** Registers on mount and on each return to the foreground, where the permission may have changed. */
export function usePushRegistration(): UseQueryResult<PushRegistration> {
  const { push } = usePlatform();
  return useQuery({ queryKey: [VOLATILE_KEY, 'pushRegistration'], queryFn: () => push.register() });
}

// Android also unmounts the app when it destroys the activity, and delivery must outlive that.
async function unregisterIfSignedOut({ push, secureStore }: PlatformAdapters): Promise<void> {
  const { hasExpired } = useSessionStore.getState();
  if (hasExpired || (await readStoredSession(secureStore)) === null) await push.unregister();
}

/** Connects the signed-in user to the PushService, and opens notifications tapped in the tray. */
export function usePushSubscription(onReceive: (notifications: Notification[]) => void): void {
  const platform = usePlatform();
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();
  usePushRegistration();

  const handleEvent = useEffectEvent((event: PushEvent) => {
    if (event.kind === 'received') {
      onReceive(event.notifications);
      void invalidateRecords(queryClient);
    } else if (event.notification.userId === user.id) {
      openNotification(event.notification);
    }
  });

  useEffect(() => {
    const unsubscribe = platform.push.onNotification((event) => handleEvent(event));
    return () => {
      unsubscribe();
      unregisterIfSignedOut(platform).catch(console.warn);
    };
  }, [platform]);
}
