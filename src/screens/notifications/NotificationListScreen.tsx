import { type ReactElement, useState } from 'react';
import { Button } from '../../components/controls/Button';
import { FilterChips } from '../../components/controls/FilterChips';
import { LargeTitleHeader } from '../../components/layout/LargeTitleHeader';
import { Screen } from '../../components/layout/Screen';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { PushStatusBanner } from '../../components/notifications/PushStatusBanner';
import { ResourceList } from '../../components/states/ResourceList';
import { showRetryToast } from '../../components/states/toast';
import { useCurrentUser } from '../../context/AccountContext';
import {
  useMarkAllRead,
  useNotifications,
  useUnreadCounts,
} from '../../hooks/notifications/useNotifications';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import type { CurrentUser, NotificationCategory, UnreadCounts } from '../../types/api';
import { NOTIFICATION_CATEGORIES } from '../../utils/notificationCategories';
import { appendCount, formatNumber } from '../../utils/numbers';
import { listOptions, type Option } from '../../utils/options';
import { filterPermitted } from '../../utils/permissions';

const EMPTY_MESSAGES: Record<NotificationCategory | 'all', string> = {
  all: 'Notices about your work and from your company appear here.',
  alert: "You're told here when one of your compressors raises an alert.",
  campaign: 'Offers and campaigns from your company appear here.',
  filing: "You're told here when a company that you filed is approved or rejected.",
  system: 'Notices from your administrator appear here.',
};

function listCategoryOptions(
  user: CurrentUser,
  counts?: UnreadCounts,
): Option<NotificationCategory | undefined>[] {
  const options = listOptions(NOTIFICATION_CATEGORIES).map(({ value, label }) => ({
    value,
    label: appendCount(label, counts?.[value] || undefined),
    permission: NOTIFICATION_CATEGORIES[value].permission,
  }));
  return [{ value: undefined, label: 'All' }, ...filterPermitted(options, user)];
}

function countUnread(counts: UnreadCounts, category?: NotificationCategory): number {
  return category ? counts[category] : Object.values(counts).reduce((sum, count) => sum + count);
}

function describeUnread(counts?: UnreadCounts): string {
  if (!counts) return 'Alerts and notices';
  const unreadCount = countUnread(counts);
  return unreadCount === 0 ? 'All read' : `${formatNumber(unreadCount)} unread`;
}

export function NotificationListScreen(): ReactElement {
  const user = useCurrentUser();
  const [category, setCategory] = useState<NotificationCategory>();
  const notifications = useNotifications(category);
  const { data: counts, refetch: refetchCounts } = useUnreadCounts();
  const markAllRead = useMarkAllRead();
  const openNotification = useOpenNotification();
  const hasUnread = counts !== undefined && countUnread(counts, category) > 0;

  function handleRefresh(): Promise<unknown> {
    return Promise.all([notifications.refetch(), refetchCounts()]);
  }

  function handleMarkAllRead(): void {
    markAllRead.mutate(
      { category },
      { onError: (error) => showRetryToast(error, handleMarkAllRead) },
    );
  }

  return (
    <Screen>
      <LargeTitleHeader
        title="Notifications"
        subtitle={describeUnread(counts)}
        staleSince={notifications.staleSince}
        actions={
          hasUnread && (
            <Button
              label="Mark all read"
              variant="plain"
              isCompact
              isBusy={markAllRead.isPending}
              onPress={handleMarkAllRead}
            />
          )
        }
      >
        <PushStatusBanner />
        <FilterChips
          accessibilityLabel="Category"
          options={listCategoryOptions(user, counts)}
          value={category}
          onChange={setCategory}
        />
      </LargeTitleHeader>
      <ResourceList
        resource={{ ...notifications, refetch: handleRefresh }}
        filterKey={category}
        getKey={(notification) => notification.id}
        renderItem={(notification) => (
          <NotificationCard
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={{
          icon: 'notifications-outline',
          title: 'No notifications',
          message: EMPTY_MESSAGES[category ?? 'all'],
        }}
      />
    </Screen>
  );
}
