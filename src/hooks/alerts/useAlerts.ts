import { useMemo } from 'react';
import { useCurrentUser, useOfflineQueue } from '../../context/AccountContext';
import { fetchAlertCounts, fetchAlerts } from '../../services/alertService';
import type { QueueEntry } from '../../sync/queue/types';
import type { Alert, AlertCounts, ApiQuery, CurrentUser } from '../../types/api';
import { useQueueEntries } from '../queue/useQueue';
import { type PagedResource, type Resource, usePagedResource, useResource } from '../useResource';

const REFRESH_INTERVAL_MS = 15_000;

type AlertFilter = ApiQuery<'listAlerts'>;
type AcknowledgementEntry = QueueEntry<'acknowledgeAlert'>;

/** An alert with this user's unsent acknowledgement applied. */
export type AlertItem = Alert & { queueEntry?: AcknowledgementEntry };

function applyEntry(alert: Alert, queueEntry: AcknowledgementEntry, user: CurrentUser): AlertItem {
  if (alert.ackAt !== null) return alert;
  if (queueEntry.rejection) return { ...alert, queueEntry };
  return {
    ...alert,
    queueEntry,
    status: alert.status === 'open' ? 'acknowledged' : alert.status,
    ackBy: user.id,
    ackByName: user.name,
    ackAt: queueEntry.createdAt,
    ackNote: queueEntry.payload.note,
  };
}

function matchesFilter(alert: Alert, filter: AlertFilter): boolean {
  const keys = ['deviceId', 'type', 'status'] as const;
  return keys.every((key) => filter[key] === undefined || filter[key] === alert[key]);
}

function mergeEntries(
  alerts: Alert[],
  entries: AcknowledgementEntry[],
  user: CurrentUser,
  filter: AlertFilter,
): AlertItem[] {
  const alertsById = new Map<string, AlertItem>(alerts.map((alert) => [alert.id, alert]));
  for (const entry of entries) {
    const alert = applyEntry(alertsById.get(entry.id) ?? entry.payload.alert, entry, user);
    if (matchesFilter(alert, filter)) alertsById.set(alert.id, alert);
    else alertsById.delete(alert.id);
  }
  return [...alertsById.values()].sort((a, b) => Date.parse(b.raisedAt) - Date.parse(a.raisedAt));
}

export function useAlerts({ deviceId, type, status }: AlertFilter): PagedResource<AlertItem> {
  const user = useCurrentUser();
  const entries = useQueueEntries('acknowledgeAlert');
  const alerts = usePagedResource({
    queryKey: ['alerts', 'list', { deviceId, type, status }],
    fetchPage: (cursor) => fetchAlerts({ deviceId, type, status, cursor }),
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  const data = useMemo(() => {
    const items = mergeEntries(alerts.data ?? [], entries, user, { deviceId, type, status });
    return alerts.data === undefined && items.length === 0 ? undefined : items;
  }, [alerts.data, entries, user, deviceId, type, status]);

  return { ...alerts, data };
}

export function useAlertCounts(query: ApiQuery<'countAlerts'>): Resource<AlertCounts> {
  return useResource({
    queryKey: ['alerts', 'counts', query],
    queryFn: () => fetchAlertCounts(query),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useAcknowledgeAlert(): (alert: AlertItem, note: string) => Promise<void> {
  const queue = useOfflineQueue();
  return ({ queueEntry, ...alert }, note) =>
    queue.enqueue({ id: alert.id, type: 'acknowledgeAlert', payload: { alert, note } });
}
