import { useMemo } from 'react';
import { useCurrentUser, useOfflineQueue } from '../../context/AccountContext';
import { fetchAlertCounts, fetchAlerts } from '../../services/alertService';
import type { Alert, AlertCounts, ApiQuery } from '../../types/api';
import {
  adjustCounts,
  type AlertFilter,
  type AlertItem,
  matchesAlertFilter,
  mergeEntries,
} from '../../utils/alertAcknowledgements';
import { useQueueEntries } from '../queue/useQueue';
import { type ListQuery, useFleetList } from '../useFleetList';
import { type PagedResource, type Resource, useResource } from '../useResource';

export const ALERT_REFRESH_INTERVAL_MS = 15_000;
export const ALERT_LIST_KEY = ['alerts', 'list'];

/** The server's list, without unsent acknowledgements. */
export function buildAlertListQuery(filter: AlertFilter): ListQuery<Alert> {
  return {
    queryKey: [...ALERT_LIST_KEY, filter],
    fetchPage: (cursor) => fetchAlerts({ ...filter, cursor }),
    refetchInterval: ALERT_REFRESH_INTERVAL_MS,
  };
}

export function useAlerts({ deviceId, type, status }: AlertFilter): PagedResource<AlertItem> {
  const user = useCurrentUser();
  const entries = useQueueEntries('acknowledgeAlert');
  const alerts = useFleetList({
    query: buildAlertListQuery({ deviceId, type, status }),
    fleetQuery: buildAlertListQuery({ status }),
    isMatch: (alert) => matchesAlertFilter(alert, { deviceId, type }),
  });

  const data = useMemo(() => {
    const items = mergeEntries(alerts.data ?? [], entries, user, { deviceId, type, status });
    return alerts.data === undefined && items.length === 0 ? undefined : items;
  }, [alerts.data, entries, user, deviceId, type, status]);

  return { ...alerts, data };
}

export function useAlertCounts(query: ApiQuery<'countAlerts'>): Resource<AlertCounts> {
  const queue = useOfflineQueue();
  const entries = useQueueEntries('acknowledgeAlert');
  const counts = useResource({
    queryKey: ['alerts', 'counts', query],
    queryFn: async () => {
      // The queue refetches before it removes a sent entry, which must not then count twice.
      const countedEntryId = queue.store.getState().sendingEntryId;
      return { ...(await fetchAlertCounts(query)), countedEntryId };
    },
    refetchInterval: ALERT_REFRESH_INTERVAL_MS,
  });

  const uncountedEntries = entries.filter(({ id }) => id !== counts.data?.countedEntryId);
  return { ...counts, data: counts.data && adjustCounts(counts.data, uncountedEntries, query) };
}

export function useAcknowledgeAlert(): (alert: AlertItem, note: string) => Promise<void> {
  const queue = useOfflineQueue();
  return ({ queueEntry, ...alert }, note) =>
    queue.enqueue({ id: alert.id, type: 'acknowledgeAlert', payload: { alert, note } });
}
