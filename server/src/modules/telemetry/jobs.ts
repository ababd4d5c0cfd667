import type { Context } from '../../context.ts';
import type { ScheduledJob } from '../../jobs/scheduler.ts';
import { DAY_MS } from '../../utils/dates.ts';
import { createPartitions, dropPartitionsBefore } from './partitions.ts';

async function maintainPartitions({ config, database }: Context): Promise<void> {
  const now = Date.now();
  // Ingest creates a missing partition itself, but only after a failed write.
  await createPartitions(database, [now + DAY_MS]);
  if (config.telemetryRetentionDays !== undefined) {
    await dropPartitionsBefore(database, now - config.telemetryRetentionDays * DAY_MS);
  }
}

export const telemetryJobs: ScheduledJob[] = [
  { name: 'maintain-telemetry-partitions', cron: '17 * * * *', run: maintainPartitions },
];
