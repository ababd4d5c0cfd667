import type { Alert, AlertCounts } from '../../../src/types/api';
import { buildPage, getById, matchesFilter } from '../responses';
import type { MemoryResource } from '../types';

export type AlertRecords = { alerts: Alert[] };

export function countAlerts(alerts: Alert[]): AlertCounts {
  return {
    open: alerts.filter((alert) => alert.status === 'open').length,
    acknowledged: alerts.filter((alert) => alert.status === 'acknowledged').length,
  };
}

export const alertResource: MemoryResource<AlertRecords> = {
  createRecords: () => ({ alerts: [] }),
  handlers: {
    listAlerts: ({ records, query: { cursor, limit, ...filter } }) =>
      buildPage(
        records.alerts.filter((alert) => matchesFilter(alert, filter)),
        { cursor, limit },
      ),
    countAlerts: ({ records, query }) =>
      countAlerts(records.alerts.filter((alert) => matchesFilter(alert, query))),
    getAlert: ({ records, params }) => getById(records.alerts, params.id),
    acknowledgeAlert: ({ records, user, params, body }) =>
      Object.assign<Alert, Partial<Alert>>(getById(records.alerts, params.id), {
        status: 'acknowledged',
        ackBy: user.id,
        ackByName: user.name,
        ackAt: new Date().toISOString(),
        ackNote: body.note ?? null,
      }),
  },
};
