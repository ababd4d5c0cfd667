import { sql } from 'kysely';
import pg from 'pg';
import type { Database } from '../../database/connection.ts';
import { getUtcDate } from '../../utils/dates.ts';

const CHECK_VIOLATION = '23514';

export function isMissingPartitionError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === CHECK_VIOLATION &&
    error.table === 'telemetry_samples'
  );
}

/** Creates the missing daily partitions for `times`, in epoch milliseconds. */
export async function createPartitions(database: Database, times: number[]): Promise<void> {
  for (const date of new Set(times.map(getUtcDate))) {
    await sql`SELECT create_telemetry_partition(${date})`.execute(database);
  }
}

/** Drops the partitions whose whole day precedes `cutoffTime`. */
export async function dropPartitionsBefore(database: Database, cutoffTime: number): Promise<void> {
  const { rows: partitions } = await sql<{ name: string }>`
    SELECT relid::text AS name FROM pg_partition_tree('telemetry_samples')
    WHERE isleaf AND right(relid::text, 8) < to_char(${getUtcDate(cutoffTime)}::date, 'YYYYMMDD')
  `.execute(database);

  for (const { name } of partitions) {
    await database.transaction().execute(async (transaction) => {
      // Ingest queues behind a waiting DROP, so it must not wait for a long reader such as a backup.
      await sql`SET LOCAL lock_timeout = '1s'`.execute(transaction);
      await transaction.schema.dropTable(name).ifExists().execute();
    });
  }
}
