import type { ScheduledJob } from '../../jobs/scheduler.ts';
import { getToday } from '../../utils/dates.ts';
import { refreshScheduleAlerts } from './schedule-alerts.ts';

export const alertJobs: ScheduledJob[] = [
  {
    name: 'refresh-schedule-alerts',
    // Hourly, so that a server that was down at midnight still raises that day's alerts.
    cron: '1 * * * *',
    run: ({ config, database }) => refreshScheduleAlerts(database, getToday(config.timeZone)),
  },
];
