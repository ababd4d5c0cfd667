import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { hasPermission, ROLES } from '../auth/permissions.ts';
import { describeAlertCause, getAlertTitle } from './notification-text.ts';
import type { Alert } from './schemas.ts';

export type NewAlert = Pick<Alert, 'deviceId' | 'type' | 'raisedAt'> &
  Partial<Pick<Alert, 'faultCode' | 'measuredValue' | 'limitValue' | 'dueDate' | 'clearedAt'>>;

const ALERT_READER_ROLES = ROLES.filter((role) => hasPermission([role], 'alerts.read'));

/**
 * Inserts the alerts, skipping any whose device, type and fault code is already active, and
 * creates one notification per inserted alert and recipient. The recipients are the customer's
 * owner and the responsible engineer, or every engineer if the device has no active one.
 */
export async function raiseAlerts(database: Database, alerts: NewAlert[]): Promise<void> {
  if (alerts.length === 0) return;

  const candidates = alerts.map((alert) => ({
    ...alert,
    id: crypto.randomUUID(),
    title: getAlertTitle(alert),
    cause: describeAlertCause(alert),
  }));

  await sql`
    WITH candidates AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(candidates)}) AS candidate (
        id uuid, "deviceId" uuid, type text, "faultCode" text, "measuredValue" float8,
        "limitValue" float8, "dueDate" date, "raisedAt" timestamptz, "clearedAt" timestamptz,
        title text, cause text
      )
    ), inserted_alerts AS (
      INSERT INTO alerts (
        id, device_id, type, fault_code, measured_value, limit_value, due_date,
        raised_at, cleared_at
      )
      SELECT id, "deviceId", type, "faultCode", "measuredValue", "limitValue", "dueDate",
        "raisedAt", "clearedAt"
      FROM candidates
      ORDER BY "deviceId", type
      ON CONFLICT DO NOTHING
      RETURNING id
    ), readers AS (
      SELECT id, roles FROM users WHERE is_active AND roles && ${ALERT_READER_ROLES}
    )
    INSERT INTO notifications (user_id, category, title, body, target_route)
    SELECT recipients.id, 'alert', candidates.title || ' · ' || devices.serial_no,
      concat_ws(' · ', customers.company_name, candidates.cause), '/alerts/' || candidates.id
    FROM inserted_alerts
    JOIN candidates USING (id)
    JOIN devices ON devices.id = candidates."deviceId"
    LEFT JOIN customers ON customers.id = devices.customer_id
    LEFT JOIN readers AS owner ON owner.id = customers.owner_user_id
    LEFT JOIN readers AS engineer
      ON engineer.id = devices.responsible_engineer_id AND engineer.roles && '{engineer,admin}'
    JOIN LATERAL (
      SELECT owner.id
      UNION SELECT engineer.id
      UNION SELECT id FROM readers WHERE engineer.id IS NULL AND 'engineer' = ANY (readers.roles)
    ) AS recipients ON recipients.id IS NOT NULL
  `.execute(database);
}
