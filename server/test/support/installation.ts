// Importing this module gives the test file a compiled server without development dependencies.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { afterAll, expect, onTestFinished } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };
import { environment } from './server.ts';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../..');

/** The directory in which commands are typed. The server is installed below it. */
export const workingDirectory = await mkdtemp(path.join(tmpdir(), 'plenum-installation-'));
const serverDirectory = path.join(workingDirectory, 'server');

async function installServer() {
  const compilerOptions = ['--noCheck', '--outDir', path.join(serverDirectory, 'dist')];
  await promisify(execFile)('npm', ['run', 'build', '--', ...compilerOptions], {
    cwd: SOURCE_DIRECTORY,
  });

  for (const name of ['package.json', 'migrations']) {
    await cp(path.join(SOURCE_DIRECTORY, name), path.join(serverDirectory, name), {
      recursive: true,
    });
  }
  for (const name of Object.keys(manifest.dependencies)) {
    const linkPath = path.join(serverDirectory, 'node_modules', name);
    await mkdir(path.dirname(linkPath), { recursive: true });
    await symlink(path.join(SOURCE_DIRECTORY, 'node_modules', name), linkPath);
  }
}

await installServer();
afterAll(() => rm(workingDirectory, { recursive: true, force: true }));

/** Starts a script of package.json against the test file's database. It ends with the test. */
export function spawnScript(script, scriptArguments = [], variables = {}) {
  const child = spawn(
    'npm',
    ['--prefix', 'server', '--silent', 'run', script, '--', ...scriptArguments],
    {
      cwd: workingDirectory,
      env: {
        ...process.env,
        ...environment,
        PORT: '0',
        npm_config_update_notifier: 'false',
        ...variables,
      },
    },
  );
  onTestFinished(() => void child.kill());
  return child;
}

export async function runScript(script, scriptArguments = [], { variables, input = '' } = {}) {
  const child = spawnScript(script, scriptArguments, variables);
  child.stdin.end(input);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

export function expectOneErrorLine({ exitCode, stderr }, expectedText, expectedExitCode = 1) {
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  expect(exitCode).toBe(expectedExitCode);
}
