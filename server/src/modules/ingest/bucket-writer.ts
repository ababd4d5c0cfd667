import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { getBucketStart, STORED_BUCKET_SECONDS } from '../telemetry/buckets.ts';
import type { DeviceUpdate } from './device-update.ts';

type BucketKey = { deviceKey: number; bucketSeconds: number; startTime: number };

/** Lists the chart buckets that `update` closes, and the closed ones that receive a late sample. */
function listOutdatedBuckets({ device, rowsByTime, maxSampleTime }: DeviceUpdate): BucketKey[] {
  const { deviceKey } = device;
  const times = [...rowsByTime.keys()];
  const hasStoredSamples = device.maxSampleTime > 0;
  if (hasStoredSamples) times.push(device.maxSampleTime);

  const buckets: BucketKey[] = [];
  for (const bucketSeconds of STORED_BUCKET_SECONDS) {
    const startTimes = new Set(times.map((time) => getBucketStart(time, bucketSeconds)));
    startTimes.delete(getBucketStart(maxSampleTime, bucketSeconds));
    for (const startTime of startTimes) buckets.push({ deviceKey, bucketSeconds, startTime });
  }
  return buckets;
}

export function changesChartBuckets(update: DeviceUpdate): boolean {
  return listOutdatedBuckets(update).length > 0;
}

/** Call it in the transaction that writes `updates`, after their rollups are written. */
export async function writeChartBuckets(
  transaction: Database,
  updates: DeviceUpdate[],
): Promise<void> {
  const buckets = updates.flatMap(listOutdatedBuckets);
  if (buckets.length === 0) return;

  await sql`
    WITH outdated AS MATERIALIZED (
      SELECT "deviceKey" AS device_key, make_interval(secs => "bucketSeconds") AS bucket_width,
        from_epoch_ms("startTime") AS start_ts
      FROM json_to_recordset(${JSON.stringify(buckets)})
        AS bucket ("deviceKey" integer, "bucketSeconds" integer, "startTime" float8)
    )
    INSERT INTO telemetry_chart_buckets (device_key, bucket_width, ts, bucket_json)
    SELECT device_key, bucket_width, ts, bucket_json
    FROM outdated, build_chart_buckets(device_key, bucket_width, start_ts, start_ts + bucket_width)
    ON CONFLICT (device_key, bucket_width, ts) DO UPDATE SET bucket_json = excluded.bucket_json
  `.execute(transaction);
}
