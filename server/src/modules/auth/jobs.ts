import type { ScheduledJob } from '../../jobs/scheduler.ts';
import { deleteExpiredAuthRows } from './repository.ts';

export const authJobs: ScheduledJob[] = [
  {
    name: 'delete-expired-auth-rows',
    cron: '20 3 * * *',
    run: ({ database }) => deleteExpiredAuthRows(database),
  },
];
