import { stat } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { type Command, InvalidArgumentError, Option } from 'commander';
import { NotFoundError } from '../http/problems.ts';
import { idSchema } from '../http/schemas.ts';

const DEFAULT_ROW_LIMIT = 200;

/** npm runs a script in the package's directory, and keeps the user's own in INIT_CWD. */
export function resolveUserPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

export async function assertFileExists(filePath: string): Promise<void> {
  if (!(await stat(filePath)).isFile()) throw new NotFoundError('File', filePath);
}

export function parseList(value: string): string[] {
  return value
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);
}

export function parseNumber(value: string): number {
  if (!/^-?\d+(\.\d+)?$/.test(value)) throw new InvalidArgumentError('Expected a number.');
  return Number(value);
}

export function parseId(value: string): string {
  const id = idSchema.safeParse(value).data;
  if (!id) throw new InvalidArgumentError('Expected the UUID from the ID column of the list.');
  return id;
}

function parseLimit(value: string): number {
  if (!/^[1-9]\d{0,3}$/.test(value)) throw new InvalidArgumentError('Expected 1 to 9999.');
  return Number(value);
}

export function createLimitOption(): Option {
  return new Option('--limit <count>', 'maximum number of rows')
    .argParser(parseLimit)
    .default(DEFAULT_ROW_LIMIT);
}

/** An argument would expose the password in the process list and the shell history. */
export function createPasswordOption(): Option {
  return new Option(
    '--password-stdin',
    'read the password from standard input',
  ).makeOptionMandatory();
}

export async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) console.error('Type the password, then Enter and Ctrl-D.');
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

export function requireAnyOption(command: Command): void {
  if (Object.keys(command.opts()).length === 0) {
    command.error(`error: ${command.name()} requires at least one option; see --help`);
  }
}

/** An empty option value, as in --region "", unsets its field. */
export function replaceEmptyWithNull(options: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(options).map(([name, value]) => [name, value === '' ? null : value]),
  );
}
