import type pg from 'pg';
import type { GatewayPrincipal } from '../gateways/schemas.ts';
import type { AlertState } from './alert-evaluator.ts';
import type { ModelLimits } from './alert-rules.ts';
import type { LiveReadings } from './live-readings.ts';

export type DeviceAddress = { gateway: GatewayPrincipal; serialNo: string };

/** A device with its model's limits and its `device_state` row. Times are epoch milliseconds. */
export type DeviceSnapshot = ModelLimits &
  LiveReadings & {
    id: string;
    deviceKey: number;
    isNewSeries: boolean;
    nextServiceRunHours: number | null;
    version: number;
    maxSampleTime: number;
    lastKnownRunHours: number | null;
    alertState: AlertState;
  };

export const LOOKUP_FAILURE_REASONS = {
  out_of_scope: "serialNo: Outside the gateway's scope",
  not_registered: 'serialNo: No device is registered with this serial number',
};
export type LookupFailure = keyof typeof LOOKUP_FAILURE_REASONS;

type LookupResult = { status: LookupFailure } | ({ status: 'found' } & DeviceSnapshot);

// LIMIT keeps each lateral join a per-row lookup. As a plain join, it may scan the whole fleet.
// The arrays are subqueries, because PostgreSQL plans each execution anew if it sees a short one.
const LOOK_UP_DEVICES_SQL = `
  SELECT device.*,
    rated_current_a AS "ratedCurrentA", min_pressure_bar AS "minPressureBar",
    min_freq_hz AS "minFreqHz", high_temp_c AS "highTempC",
    CASE
      WHEN address.gateway_id IS NOT NULL AND (
        SELECT true FROM gateway_serial_nos
        WHERE gateway_id = address.gateway_id AND folded_serial_no = fold_text(address.serial_no)
      ) IS NULL THEN 'out_of_scope'
      WHEN device.id IS NULL THEN 'not_registered'
      ELSE 'found'
    END AS status
  FROM unnest((SELECT $1::text[]), (SELECT $2::uuid[]))
    WITH ORDINALITY AS address (serial_no, gateway_id, position)
  LEFT JOIN LATERAL (
    SELECT id, model, device_key AS "deviceKey", is_new_series AS "isNewSeries",
      next_service_run_hours AS "nextServiceRunHours",
      pressure_bar AS "pressureBar", temp_c AS "tempC", current_a AS "currentA",
      freq_hz AS "freqHz", run_hours AS "runHours", last_known_run_hours AS "lastKnownRunHours",
      coalesce(version, 0) AS version,
      coalesce(to_epoch_ms(last_seen_at), 0) AS "lastSeenTime",
      coalesce(to_epoch_ms(max_sample_ts), 0) AS "maxSampleTime",
      coalesce(reading_times, '{}') AS "readingTimes",
      coalesce(alert_state, '{}') AS "alertState"
    FROM devices
    LEFT JOIN device_state USING (device_key)
    WHERE folded_serial_no = fold_text(address.serial_no)
    LIMIT 1
  ) AS device ON true
  LEFT JOIN LATERAL (
    SELECT * FROM device_models WHERE model = device.model LIMIT 1
  ) AS device_model ON true
  ORDER BY address.position`;

/** Returns one result per address, in the same order. Serial numbers match in any letter case. */
export async function lookUpDevices(
  pool: pg.Pool,
  addresses: DeviceAddress[],
): Promise<LookupResult[]> {
  const { rows } = await pool.query<LookupResult>({
    name: 'look-up-ingest-devices',
    text: LOOK_UP_DEVICES_SQL,
    values: [
      addresses.map(({ serialNo }) => serialNo),
      addresses.map(({ gateway }) => (gateway.isFleetWide ? null : gateway.id)),
    ],
  });
  return rows;
}
