import { CompiledQuery } from 'kysely';
import type pg from 'pg';
import type { Context } from '../../context.ts';
import { getToday } from '../../utils/dates.ts';
import { createPartitions, isMissingPartitionError } from '../telemetry/partitions.ts';
import { changesAlerts, writeAlertChanges } from './alert-writer.ts';
import { changesChartBuckets, writeChartBuckets } from './bucket-writer.ts';
import type { DeviceUpdate } from './device-update.ts';
import { type Measurement, MEASUREMENT_FIELDS } from './measurements.ts';
import { buildWriteStatement } from './write-statement.ts';

type DeviceKeyRow = { deviceKey: number };

// The BETWEEN lets the planner prune partitions, and LIMIT keeps the subquery an index lookup.
const FIND_MEASUREMENTS_SQL = `
  SELECT sample_key.device_key AS "deviceKey", sample_key.time, stored.*
  FROM unnest($1::integer[], $2::float8[]) AS sample_key (device_key, time), LATERAL (
    SELECT ${MEASUREMENT_FIELDS.map(({ key, column }) => `${column} AS "${key}"`).join()}
    FROM telemetry_samples
    WHERE device_key = sample_key.device_key AND ts = from_epoch_ms(sample_key.time)
      AND ts BETWEEN from_epoch_ms($3) AND from_epoch_ms($4)
    LIMIT 1
  ) AS stored`;

export async function findStoredMeasurements(
  pool: pg.Pool,
  sampleKeys: { deviceKey: number; time: number }[],
): Promise<(Measurement & DeviceKeyRow)[]> {
  if (sampleKeys.length === 0) return [];

  const times = sampleKeys.map(({ time }) => time);
  const { rows } = await pool.query<Measurement & DeviceKeyRow>(FIND_MEASUREMENTS_SQL, [
    sampleKeys.map(({ deviceKey }) => deviceKey),
    times,
    Math.min(...times),
    Math.max(...times),
  ]);
  return rows;
}

async function executeWrite(
  { config, database, pool }: Context,
  updates: DeviceUpdate[],
): Promise<Set<number>> {
  const statement = buildWriteStatement(updates);
  const multiStatementUpdates = updates.filter(
    (update) => changesAlerts(update) || changesChartBuckets(update),
  );

  // Most batches need one statement, which is atomic without a transaction block.
  if (multiStatementUpdates.length === 0) {
    const { rows } = await pool.query<DeviceKeyRow>(statement);
    return new Set(rows.map(({ deviceKey }) => deviceKey));
  }

  return database.transaction().execute(async (transaction) => {
    const { rows } = await transaction.executeQuery<DeviceKeyRow>(
      CompiledQuery.raw(statement.text, statement.values),
    );
    const conflictKeys = new Set(rows.map(({ deviceKey }) => deviceKey));
    const writtenUpdates = multiStatementUpdates.filter(
      ({ device }) => !conflictKeys.has(device.deviceKey),
    );
    await writeChartBuckets(transaction, writtenUpdates);
    await writeAlertChanges(transaction, writtenUpdates, getToday(config.timeZone));
    return conflictKeys;
  });
}

/**
 * Commits the samples, rollups, state and alerts of `updates` together.
 *
 * @returns The keys of the devices that were skipped because another write changed them first.
 */
export async function writeDeviceUpdates(
  context: Context,
  updates: DeviceUpdate[],
): Promise<Set<number>> {
  if (updates.length === 0) return new Set();

  try {
    return await executeWrite(context, updates);
  } catch (error) {
    if (!isMissingPartitionError(error)) throw error;
    const times = updates.flatMap(({ rowsByTime }) => [...rowsByTime.keys()]);
    await createPartitions(context.database, times);
    return executeWrite(context, updates);
  }
}
