import { type InfiniteData, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useCurrentUser } from '../../context/AccountContext';
import { fetchAlert } from '../../services/alertService';
import { isRejection } from '../../services/apiError';
import { useConnectivityStore } from '../../stores/connectivityStore';
import type { Alert, Page } from '../../types/api';
import { type AlertItem, applyEntry } from '../../utils/alertAcknowledgements';
import { useQueueEntries } from '../queue/useQueue';
import { type Resource, useResource } from '../useResource';
import { ALERT_LIST_KEY, ALERT_REFRESH_INTERVAL_MS, useAlertPages } from './useAlerts';

type ListedAlert = { alert: Alert; downloadedAt: number };

/** Returns the most recently downloaded copy of an alert from the lists in memory. */
function findListedAlert(queryClient: QueryClient, alertId: string): ListedAlert | undefined {
  const lists = queryClient.getQueriesData<InfiniteData<Page<Alert>>>({ queryKey: ALERT_LIST_KEY });
  const copies = lists.flatMap(([queryKey, list]) => {
    const alert = list?.pages.flatMap(({ items }) => items).find(({ id }) => id === alertId);
    const downloadedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    return alert ? { alert, downloadedAt } : [];
  });
  return copies.sort((a, b) => b.downloadedAt - a.downloadedAt)[0];
}

/** The server's alert, or until it has loaded its copy in a cached list. */
function useServerAlert(alertId: string): Resource<Alert> {
  const queryClient = useQueryClient();
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const detail = useResource({
    queryKey: ['alerts', 'detail', alertId],
    queryFn: () => fetchAlert(alertId),
    refetchInterval: ALERT_REFRESH_INTERVAL_MS,
  });

  // After a restart, a stored list is in memory only once its query has run.
  const hasFailed = detail.data === undefined && (isOffline || detail.error !== null);
  const needsStoredLists = hasFailed && !isRejection(detail.error);
  useAlertPages({ status: 'open' }, needsStoredLists);
  useAlertPages({ status: 'acknowledged' }, needsStoredLists);

  if (detail.data !== undefined || isRejection(detail.error)) return detail;
  const copy = findListedAlert(queryClient, alertId);
  if (!copy) return detail;
  return { ...detail, data: copy.alert, staleSince: hasFailed ? copy.downloadedAt : null };
}

export function useAlert(alertId: string): Resource<AlertItem> {
  const user = useCurrentUser();
  const entry = useQueueEntries('acknowledgeAlert').find(({ id }) => id === alertId);
  const alert = useServerAlert(alertId);
  if (!entry) return alert;
  return { ...alert, data: applyEntry(alert.data ?? entry.payload.alert, entry, user) };
}
