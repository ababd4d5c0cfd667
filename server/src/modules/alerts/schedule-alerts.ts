import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { addDays } from '../../utils/dates.ts';
import { getServiceDueThreshold } from '../devices/status.ts';
import { type NewAlert, raiseAlerts } from './lifecycle.ts';

export const SERVICE_NOTICE_RUN_HOURS = 200;
const INSPECTION_NOTICE_DAYS = 30;

/**
 * Raises, updates and clears the `maintenance` and `inspection` alerts. Call it in the transaction
 * that changes a device's due dates or service run hours.
 *
 * @param deviceIds The devices to evaluate; the whole fleet if omitted.
 */
export async function refreshScheduleAlerts(
  database: Database,
  today: string,
  deviceIds?: string[],
): Promise<void> {
  const now = new Date().toISOString();
  const isSelected = deviceIds ? sql`device_id = ANY (${deviceIds}::uuid[])` : sql`true`;

  const { rows: missingAlerts } = await sql<Omit<NewAlert, 'raisedAt'>>`
    WITH conditions AS (
      SELECT devices.id AS device_id, next_maintenance_at, next_service_run_hours,
        last_known_run_hours AS run_hours, inspection_due_at,
        next_maintenance_at <= ${getServiceDueThreshold(today)} AS is_due_by_date,
        last_known_run_hours >= next_service_run_hours - ${SERVICE_NOTICE_RUN_HOURS}
          AS is_due_by_hours,
        inspection_due_at <= ${addDays(today, INSPECTION_NOTICE_DAYS)} AS is_inspection_due
      FROM devices LEFT JOIN device_state USING (device_key)
    ), expected_alerts AS (
      SELECT device_id, cause.* FROM conditions, LATERAL (
        SELECT 'maintenance' AS type,
          CASE WHEN is_due_by_date THEN next_maintenance_at END AS due_date,
          CASE WHEN is_due_by_hours THEN run_hours END AS measured_value,
          CASE WHEN is_due_by_hours THEN next_service_run_hours END AS limit_value
        WHERE is_due_by_date OR is_due_by_hours
        UNION ALL
        SELECT 'inspection', inspection_due_at, NULL, NULL WHERE is_inspection_due
      ) AS cause
      WHERE ${isSelected}
    ), active_alerts AS (
      SELECT id, device_id, type, due_date, limit_value FROM alerts
      WHERE cleared_at IS NULL AND type IN ('maintenance', 'inspection') AND ${isSelected}
    ), differences AS (
      SELECT active.id AS alert_id, expected.*
      FROM active_alerts AS active
      FULL JOIN expected_alerts AS expected
        ON expected.device_id = active.device_id AND expected.type = active.type
      WHERE (active.type, active.due_date, active.limit_value)
        IS DISTINCT FROM (expected.type, expected.due_date, expected.limit_value)
    ), cleared_alerts AS (
      UPDATE alerts SET cleared_at = ${now}
      FROM differences WHERE alerts.id = alert_id AND differences.type IS NULL
    ), updated_alerts AS (
      UPDATE alerts
      SET due_date = differences.due_date, measured_value = differences.measured_value,
        limit_value = differences.limit_value
      FROM differences WHERE alerts.id = alert_id AND differences.type IS NOT NULL
    )
    SELECT device_id, type, due_date, measured_value, limit_value
    FROM differences WHERE alert_id IS NULL
  `.execute(database);

  await raiseAlerts(
    database,
    missingAlerts.map((alert) => ({ ...alert, raisedAt: now })),
  );
}
