import { sql } from 'kysely';
import PgBoss from 'pg-boss';
import type { Context } from '../context.ts';

export type ScheduledJob = {
  name: string;
  /** Evaluated in TIME_ZONE. */
  cron: string;
  run: (context: Context) => Promise<void>;
};

/** Runs each job on its schedule in exactly one of the processes that share the database. */
export async function startScheduler(context: Context, jobs: ScheduledJob[]): Promise<PgBoss> {
  const { config, database, logger } = context;
  const scheduler = new PgBoss({ connectionString: config.databaseUrl, max: 2 });
  scheduler.on('error', (error) => logger.warn({ reason: error.message }, 'scheduler error'));

  // Creating a queue runs DDL, which deadlocks if several processes start at once.
  await database.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('scheduler'))`.execute(transaction);
    await scheduler.start();
    for (const { name } of jobs) await scheduler.createQueue(name, { name, policy: 'stately' });
  });

  for (const job of jobs) {
    await scheduler.schedule(job.name, job.cron, {}, { tz: config.timeZone });
    await scheduler.work(job.name, { pollingIntervalSeconds: 10 }, async () => {
      try {
        await job.run(context);
      } catch (error) {
        logger.error({ err: error, job: job.name }, 'scheduled job failed');
        throw error;
      }
    });
  }
  return scheduler;
}
