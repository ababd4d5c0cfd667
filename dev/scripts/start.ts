import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { program } from 'commander';
import qrCode from 'qrcode-terminal';
import { loadDemoData } from '../demo/loadDemoData';
import {
  getDatabaseComment,
  getDatabaseUrl,
  recreateDatabase,
  setDatabaseComment,
} from '../environment/postgres';
import {
  createUserWithCli,
  migrateDatabase,
  startPhoneBundler,
  startPreview,
  startServer,
} from '../environment/processes';
import {
  LAN_ADDRESS,
  PHONE_BUNDLER_PORT,
  PREVIEW_PORT,
  PREVIEW_URL,
  REPOSITORY_ROOT,
  SERVER_PORT,
  SERVER_URL,
} from '../environment/settings';
import { startSimulator } from '../simulator/startSimulator';
import { TEST_LOGINS } from '../testLogins';

const DATABASE_NAME = 'plenum_dev';
// A database that still has this comment is from an interrupted first start.
const INCOMPLETE_COMMENT = 'Plenum demo data: loading';

const SERVER_ENVIRONMENT = {
  DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
  MEDIA_DIRECTORY: path.join(REPOSITORY_ROOT, 'dev/.data/media'),
  CORS_ORIGINS: `${PREVIEW_URL},http://127.0.0.1:${PREVIEW_PORT}`,
  TIME_ZONE: Intl.DateTimeFormat().resolvedOptions().timeZone,
  COMPANY_NAME: 'Plenum Compressors',
  CURRENCY: 'CNY',
};

type Options = { reset?: boolean; previewOnly?: boolean };

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return LAN_ADDRESS ?? lanAddress?.address ?? '127.0.0.1';
}

async function startDemoServer({ reset, previewOnly }: Options): Promise<ChildProcess> {
  const comment = await getDatabaseComment(DATABASE_NAME);
  const needsDemoData = reset || comment === undefined || comment === INCOMPLETE_COMMENT;
  if (needsDemoData) {
    await recreateDatabase(DATABASE_NAME);
    await setDatabaseComment(DATABASE_NAME, INCOMPLETE_COMMENT);
    await rm(SERVER_ENVIRONMENT.MEDIA_DIRECTORY, { recursive: true, force: true });
  }

  migrateDatabase(SERVER_ENVIRONMENT);
  const host = previewOnly ? '127.0.0.1' : '0.0.0.0';
  const server = await startServer(SERVER_PORT, { ...SERVER_ENVIRONMENT, HOST: host });

  if (needsDemoData) {
    console.log('Loading the demo fleet…');
    console.time('Demo fleet loaded');
    createUserWithCli(TEST_LOGINS.admin, SERVER_ENVIRONMENT);
    await loadDemoData(SERVER_URL);
    await setDatabaseComment(DATABASE_NAME, 'Plenum demo data');
    console.timeEnd('Demo fleet loaded');
  }
  return server;
}

async function startDevelopment(options: Options): Promise<void> {
  if (!existsSync(path.join(REPOSITORY_ROOT, 'server/node_modules'))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }

  const children = [await startDemoServer(options)];
  await startSimulator(SERVER_URL);
  children.push(await startPreview(PREVIEW_PORT, SERVER_URL));

  if (!options.previewOnly) {
    const lanAddress = getLanAddress();
    children.push(await startPhoneBundler(PHONE_BUNDLER_PORT, lanAddress, SERVER_PORT));
    const phoneUrl = `exp://${lanAddress}:${PHONE_BUNDLER_PORT}`;
    qrCode.generate(phoneUrl, { small: true });
    console.log(`Phone:           scan the code with Expo Go, or open ${phoneUrl}`);
  }
  console.log(`Browser preview: ${PREVIEW_URL}`);
  console.log(`Server:          ${SERVER_URL}`);
  console.log('Test logins:     dev/testLogins.ts');

  await Promise.race(children.map((child) => once(child, 'exit')));
  throw new Error('A child process exited, so the others are stopped.');
}

// The default signal handlers skip the 'exit' listeners that stop the child processes.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit());

program
  .name('npm run dev --')
  .description('Start the server, the fleet simulator and Expo on the database plenum_dev.')
  .option('--reset', 'drop plenum_dev and load the demo fleet again')
  .option('--preview-only', 'listen on loopback only, and start no bundler for phones')
  .action(startDevelopment)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
