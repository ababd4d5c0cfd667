import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { type NewAlert, raiseAlerts } from '../alerts/lifecycle.ts';
import { refreshScheduleAlerts, SERVICE_NOTICE_RUN_HOURS } from '../alerts/schedule-alerts.ts';
import type { DeviceUpdate } from './device-update.ts';

type ClearedAlert = Pick<NewAlert, 'deviceId' | 'type' | 'faultCode' | 'clearedAt'>;
type AlertChanges = { newAlerts: NewAlert[]; clearedAlerts: ClearedAlert[] };

/** Also true for a downward crossing, which follows the correction of a wrong reading. */
function crossesServiceThreshold({ device, lastKnownRunHours }: DeviceUpdate): boolean {
  if (device.nextServiceRunHours === null) return false;

  const threshold = device.nextServiceRunHours - SERVICE_NOTICE_RUN_HOURS;
  const isDue = (runHours: number | null): boolean => runHours !== null && runHours >= threshold;
  return isDue(device.lastKnownRunHours) !== isDue(lastKnownRunHours);
}

export function changesAlerts(update: DeviceUpdate): boolean {
  return update.transitions.length > 0 || crossesServiceThreshold(update);
}

/** An alert that is raised and cleared within one batch becomes a new alert with `clearedAt`. */
function collectAlertChanges({ device, transitions }: DeviceUpdate): AlertChanges {
  const changes: AlertChanges = { newAlerts: [], clearedAlerts: [] };
  for (const { action, time, ...alert } of transitions) {
    const timestamp = new Date(time).toISOString();
    if (action === 'raise') {
      changes.newAlerts.push({ ...alert, deviceId: device.id, raisedAt: timestamp });
      continue;
    }
    const newAlert = changes.newAlerts.findLast(({ type }) => type === alert.type);
    if (newAlert) newAlert.clearedAt = timestamp;
    else changes.clearedAlerts.push({ ...alert, deviceId: device.id, clearedAt: timestamp });
  }
  return changes;
}

async function clearAlerts(database: Database, alerts: ClearedAlert[]): Promise<void> {
  if (alerts.length === 0) return;

  await sql`
    UPDATE alerts SET cleared_at = greatest(cleared."clearedAt", alerts.raised_at)
    FROM json_to_recordset(${JSON.stringify(alerts)})
      AS cleared ("deviceId" uuid, type text, "faultCode" text, "clearedAt" timestamptz)
    WHERE alerts.device_id = cleared."deviceId" AND alerts.type = cleared.type
      AND alerts.fault_code IS NOT DISTINCT FROM cleared."faultCode" AND alerts.cleared_at IS NULL
  `.execute(database);
}

/** Call it in the transaction that writes `updates`. */
export async function writeAlertChanges(
  transaction: Database,
  updates: DeviceUpdate[],
  today: string,
): Promise<void> {
  const changes = updates.map(collectAlertChanges);
  const clearedAlerts = changes.flatMap((change) => change.clearedAlerts);
  const newAlerts = changes.flatMap((change) => change.newAlerts);
  // Clearing comes first, because an active alert suppresses a new one of its type.
  await clearAlerts(transaction, clearedAlerts);
  await raiseAlerts(transaction, newAlerts);

  const deviceIds = updates.filter(crossesServiceThreshold).map(({ device }) => device.id);
  if (deviceIds.length > 0) await refreshScheduleAlerts(transaction, today, deviceIds);
}
