import type { QueueEntry } from '../sync/queue/types';
import type { Alert, AlertCounts, ApiQuery, CurrentUser } from '../types/api';

export type AlertFilter = ApiQuery<'listAlerts'>;
type AcknowledgementEntry = QueueEntry<'acknowledgeAlert'>;

/** An alert with this user's unsent acknowledgement applied. */
export type AlertItem = Alert & { queueEntry?: AcknowledgementEntry };

export function applyEntry(
  alert: Alert,
  queueEntry: AcknowledgementEntry,
  user: CurrentUser,
): AlertItem {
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

export function matchesAlertFilter(alert: Alert, filter: AlertFilter): boolean {
  const keys = ['deviceId', 'type', 'status'] as const;
  return keys.every((key) => filter[key] === undefined || filter[key] === alert[key]);
}

export function mergeEntries(
  alerts: Alert[],
  entries: AcknowledgementEntry[],
  user: CurrentUser,
  filter: AlertFilter,
): AlertItem[] {
  const alertsById = new Map<string, AlertItem>(alerts.map((alert) => [alert.id, alert]));
  for (const entry of entries) {
    const alert = applyEntry(alertsById.get(entry.id) ?? entry.payload.alert, entry, user);
    if (matchesAlertFilter(alert, filter)) alertsById.set(alert.id, alert);
    else alertsById.delete(alert.id);
  }
  return [...alertsById.values()].sort((a, b) => Date.parse(b.raisedAt) - Date.parse(a.raisedAt));
}

/** Moves each open alert that matches `filter` and has a pending entry to `acknowledged`. */
export function adjustCounts(
  counts: AlertCounts,
  entries: AcknowledgementEntry[],
  filter: ApiQuery<'countAlerts'>,
): AlertCounts {
  const pendingEntries = entries.filter(
    ({ rejection, payload }) =>
      !rejection && matchesAlertFilter(payload.alert, { ...filter, status: 'open' }),
  );
  const pendingCount = Math.min(pendingEntries.length, counts.open);
  return { open: counts.open - pendingCount, acknowledged: counts.acknowledged + pendingCount };
}

/** False for a rejected acknowledgement too, which has its own Edit, Retry and Discard. */
export function needsAcknowledgement(alert: AlertItem): boolean {
  return alert.status === 'open' && alert.queueEntry === undefined;
}
