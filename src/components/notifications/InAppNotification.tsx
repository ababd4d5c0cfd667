import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { usePushSubscription } from '../../hooks/notifications/usePush';
import type { Notification } from '../../types/api';
import { NotificationBanner } from './NotificationBanner';

const DISPLAY_DURATION_MS = 8000;

/** Announces the notifications that arrive while the app is open, above every screen. */
export function InAppNotification(): ReactElement | null {
  const navigation = useNavigation();
  const openNotification = useOpenNotification();
  const [notifications, setNotifications] = useState<Notification[]>([]);
  const [newestNotification] = notifications;
  usePushSubscription(setNotifications);

  useEffect(() => {
    if (!newestNotification) return;
    const timer = setTimeout(() => setNotifications([]), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [newestNotification]);

  if (!newestNotification) return null;

  const handlePress = (): void => {
    setNotifications([]);
    if (notifications.length === 1) openNotification(newestNotification);
    else navigation.navigate('NotificationList');
  };

  return (
    <NotificationBanner
      key={newestNotification.id}
      notification={newestNotification}
      additionalCount={notifications.length - 1}
      onPress={handlePress}
      onDismiss={() => setNotifications([])}
    />
  );
}
