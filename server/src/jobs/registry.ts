import { alertJobs } from '../modules/alerts/jobs.ts';
import { authJobs } from '../modules/auth/jobs.ts';
import { mediaJobs } from '../modules/media/jobs.ts';
import { telemetryJobs } from '../modules/telemetry/jobs.ts';
import type { ScheduledJob } from './scheduler.ts';

export const scheduledJobs: ScheduledJob[] = [
  ...alertJobs,
  ...authJobs,
  ...mediaJobs,
  ...telemetryJobs,
];
