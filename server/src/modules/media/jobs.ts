import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Context } from '../../context.ts';
import type { ScheduledJob } from '../../jobs/scheduler.ts';
import { getTemporaryDirectory } from '../../storage/files.ts';
import { DAY_MS } from '../../utils/dates.ts';

/** Deletes the files that a process left behind when it was terminated during a request. */
async function deleteStaleTemporaryFiles({ config }: Context): Promise<void> {
  const directory = getTemporaryDirectory(config);
  await mkdir(directory, { recursive: true });

  for (const fileName of await readdir(directory)) {
    const filePath = path.join(directory, fileName);
    // A running request may have moved the file since it was listed.
    const stats = await stat(filePath).catch(() => null);
    if (stats?.isFile() && stats.mtimeMs < Date.now() - DAY_MS) await rm(filePath, { force: true });
  }
}

// No job deletes unattached uploads: a phone can be offline for weeks before it sends their record.
export const mediaJobs: ScheduledJob[] = [
  { name: 'delete-stale-temporary-files', cron: '40 3 * * *', run: deleteStaleTemporaryFiles },
];
