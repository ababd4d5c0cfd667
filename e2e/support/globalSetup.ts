import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase, getDatabaseUrl, recreateDatabase } from '../../dev/environment/postgres';
import {
  createUserWithCli,
  migrateDatabase,
  startPreview,
  startServer,
} from '../../dev/environment/processes';
import {
  TEST_ADMIN,
  TEST_PREVIEW_PORT,
  TEST_PREVIEW_URL,
  TEST_SERVER_PORT,
  TEST_SERVER_URL,
} from './testEnvironment';

const DATABASE_NAME = `plenum_e2e_${TEST_SERVER_PORT}`;

/** Builds the preview's bundle, so that the first test's timeout does not include the build. */
async function buildPreviewBundle() {
  const html = await (await fetch(TEST_PREVIEW_URL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html);
  const response = await fetch(TEST_PREVIEW_URL + bundlePath);
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview bundle failed to build: ${body}`);
}

/** Starts the real server on an empty database, and the browser preview against it. */
export default async function startTestEnvironment() {
  const environment = {
    DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'plenum-e2e-')),
    CORS_ORIGINS: TEST_PREVIEW_URL,
    TIME_ZONE: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
  await recreateDatabase(DATABASE_NAME);
  migrateDatabase(environment);
  createUserWithCli(TEST_ADMIN, environment);
  const children = await Promise.all([
    startServer(TEST_SERVER_PORT, environment),
    // CI turns off Metro's file watcher.
    startPreview(TEST_PREVIEW_PORT, TEST_SERVER_URL, { CI: '1' }),
  ]);
  const exits = children.map((child) => once(child, 'exit'));
  await buildPreviewBundle();

  return async () => {
    children.forEach((child) => child.kill());
    await Promise.all(exits);
    await dropDatabase(DATABASE_NAME);
    await rm(environment.MEDIA_DIRECTORY, { recursive: true });
  };
}
