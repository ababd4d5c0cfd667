import {
  getStateFromPath,
  LinkingContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { use } from 'react';
import { showToast } from '../../components/states/toast';
import type { NotificationLink } from '../../platform/pushService';
import { markNotificationRead } from '../../services/notificationService';
import { useServerMutation } from '../useServerMutation';

const UNAVAILABLE_TARGET_MESSAGE =
  "This links to a screen that isn't available to you. Ask your administrator.";

/** Returns the function that marks a notification as read and navigates to its target. */
export function useOpenNotification(): (notification: NotificationLink) => void {
  const navigation = useNavigation();
  // The configuration holds only the routes that the user's roles allow.
  const linkConfig = use(LinkingContext).options?.config;
  const { mutate: markRead } = useServerMutation(markNotificationRead);

  return ({ id, targetRoute }) => {
    // Without a connection the target still opens, and the notification stays unread.
    markRead(id);
    if (targetRoute === null) return navigation.navigate('NotificationList');

    const route = getStateFromPath(targetRoute, linkConfig)?.routes.at(-1);
    if (route) navigation.dispatch(StackActions.push(route.name, route.params));
    else showToast(UNAVAILABLE_TARGET_MESSAGE);
  };
}
