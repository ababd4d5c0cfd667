import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { NewUser } from '../../src/types/api';
import { REPOSITORY_ROOT } from './settings';

export type Environment = Record<string, string>;

const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
const READINESS_POLL_INTERVAL_MS = 250;

// Expo then starts without an internet connection, an account or a desktop.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_WEB_SETUP: '0',
  BROWSER: 'none',
};

type Service = {
  name: string;
  nodeArguments: string[];
  cwd: string;
  environment: Environment;
  readinessUrl: string;
};

async function assertPortIsFree(url: URL): Promise<void> {
  const probe = createServer().listen(Number(url.port), url.hostname);
  try {
    await once(probe, 'listening');
  } catch {
    throw new Error(`Port ${url.port} is in use. Set PORT, PREVIEW_PORT or PHONE_BUNDLER_PORT.`);
  }
  await once(probe.close(), 'close');
}

/** Starts a Node process that ends with this one, and waits until `readinessUrl` answers. */
async function startService({
  name,
  nodeArguments,
  cwd,
  environment,
  readinessUrl,
}: Service): Promise<ChildProcess> {
  await assertPortIsFree(new URL(readinessUrl));
  const child = spawn(process.execPath, nodeArguments, {
    cwd,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => child.kill());

  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(readinessUrl).catch(() => null);
    if (response?.ok) return child;
    await sleep(READINESS_POLL_INTERVAL_MS);
  }
  throw new Error(`${name} exited before ${readinessUrl} answered`);
}

function runServerScript(
  scriptArguments: string[],
  environment: Environment,
  input?: string,
): void {
  execFileSync(process.execPath, ['--import', 'tsx', ...scriptArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    input,
  });
}

export function migrateDatabase(environment: Environment): void {
  runServerScript(['src/migrate.ts'], environment);
}

/** Creates an account with the admin command, as a deployment creates its first one. */
export function createUserWithCli(user: NewUser, environment: Environment): void {
  const options = [
    '--name',
    user.name,
    '--email',
    user.email,
    '--phone',
    user.phone,
    '--roles',
    user.roles.join(','),
  ];
  runServerScript(
    ['src/cli/main.ts', 'create-user', ...options, '--password-stdin'],
    environment,
    user.password,
  );
}

export function startServer(port: number, environment: Environment): Promise<ChildProcess> {
  return startService({
    name: 'The server',
    nodeArguments: ['--import', 'tsx', 'src/main.ts'],
    cwd: SERVER_DIRECTORY,
    environment: { LOG_LEVEL: 'warn', ...environment, PORT: String(port) },
    readinessUrl: `http://127.0.0.1:${port}/health`,
  });
}

function startExpo(
  port: number,
  expoArguments: string[],
  environment: Environment,
): Promise<ChildProcess> {
  return startService({
    name: 'Expo',
    nodeArguments: [
      require.resolve('expo/bin/cli'),
      'start',
      ...expoArguments,
      '--port',
      String(port),
    ],
    cwd: REPOSITORY_ROOT,
    environment: { ...EXPO_ENVIRONMENT, ...environment },
    readinessUrl: `http://localhost:${port}/status`,
  });
}

/** Serves the dev entry, which hands the browser stand-ins to the app. */
export function startPreview(
  port: number,
  serverUrl: string,
  environment: Environment = {},
): Promise<ChildProcess> {
  return startExpo(port, ['dev', '--web', '--localhost'], {
    ...environment,
    EXPO_PUBLIC_SERVER_URL: serverUrl,
  });
}

/** Serves the production entry to a phone that reaches this machine at `lanAddress`. */
export function startPhoneBundler(
  port: number,
  lanAddress: string,
  serverPort: number,
): Promise<ChildProcess> {
  return startExpo(port, ['--go'], {
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    PLENUM_SERVER_URL: `http://${lanAddress}:${serverPort}`,
  });
}
