import { useCurrentUser } from '../../context/AccountContext';
import { fetchAlert } from '../../services/alertService';
import { isRejection } from '../../services/apiError';
import { useConnectivityStore } from '../../stores/connectivityStore';
import { getAlertQueryKey } from '../../sync/operations/alertOperations';
import type { Alert } from '../../types/api';
import { type AlertItem, applyEntry } from '../../utils/alertAcknowledgements';
import { useQueueEntries } from '../queue/useQueue';
import { useListedRecord } from '../useListedRecord';
import { type Resource, usePagedResource, useResource } from '../useResource';
import { ALERT_LIST_KEY, ALERT_REFRESH_INTERVAL_MS, buildAlertListQuery } from './useAlerts';

/** The server's alert, or until it has loaded its copy in a cached list. */
function useServerAlert(alertId: string): Resource<Alert> {
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const detail = useResource({
    queryKey: getAlertQueryKey(alertId),
    queryFn: () => fetchAlert(alertId),
    refetchInterval: ALERT_REFRESH_INTERVAL_MS,
  });

  // After a restart, a stored list is in memory only once its query has run.
  const hasFailed = detail.data === undefined && (isOffline || detail.error !== null);
  const needsStoredLists = hasFailed && !isRejection(detail.error);
  usePagedResource({ ...buildAlertListQuery({ status: 'open' }), enabled: needsStoredLists });
  usePagedResource({
    ...buildAlertListQuery({ status: 'acknowledged' }),
    enabled: needsStoredLists,
  });
  const { initialData: listedAlert, initialDataUpdatedAt: listedAt = null } =
    useListedRecord<Alert>(ALERT_LIST_KEY, alertId);

  if (detail.data !== undefined || isRejection(detail.error) || !listedAlert) return detail;
  return { ...detail, data: listedAlert, staleSince: hasFailed ? listedAt : null };
}

export function useAlert(alertId: string): Resource<AlertItem> {
  const user = useCurrentUser();
  const entry = useQueueEntries('acknowledgeAlert').find(({ id }) => id === alertId);
  const alert = useServerAlert(alertId);
  if (!entry) return alert;
  return { ...alert, data: applyEntry(alert.data ?? entry.payload.alert, entry, user) };
}
