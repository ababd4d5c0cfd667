import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { getErrorMessage, SetupError } from '../process/setup-error.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');
const MIGRATIONS_TABLE = 'migrations';
const CONNECTION_TIMEOUT_MS = 10_000;

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (error) {
    throw new SetupError(`Cannot connect to DATABASE_URL: ${getErrorMessage(error)}`);
  }
}

async function assertDatabaseIsSupported(client: pg.Client): Promise<void> {
  const { rowCount } = await client.query(`
    SELECT WHERE current_setting('server_version_num')::integer >= 150000
      AND current_setting('server_encoding') = 'UTF8'
  `);
  if (rowCount === 0) {
    throw new SetupError('DATABASE_URL must name a UTF8 database on PostgreSQL 15 or later');
  }
}

/** Applies the pending migrations in one transaction and returns their names. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const client = await connectClient(databaseUrl);
  try {
    await assertDatabaseIsSupported(client);
    const appliedMigrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: MIGRATIONS_TABLE,
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
    return appliedMigrations.map((migration) => migration.name);
  } catch (error) {
    const hint = error instanceof pg.DatabaseError && error.hint ? `. ${error.hint}` : '';
    throw new SetupError(`No migration was applied: ${getErrorMessage(error)}${hint}`);
  } finally {
    await client.end();
  }
}

async function listAppliedMigrations(client: pg.Client): Promise<string[]> {
  const table = await client.query('SELECT WHERE to_regclass($1) IS NOT NULL', [MIGRATIONS_TABLE]);
  if (table.rowCount === 0) return [];

  const { rows } = await client.query<{ name: string }>(`SELECT name FROM ${MIGRATIONS_TABLE}`);
  return rows.map((row) => row.name);
}

/** Accepts a database that is ahead of this build, as it is during a rolling upgrade. */
export async function assertDatabaseIsMigrated(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  const appliedNames = await listAppliedMigrations(client).finally(() => client.end());

  const pendingCount = (await readdir(MIGRATIONS_DIRECTORY))
    .map((fileName) => path.parse(fileName))
    .filter(({ name, ext }) => ext === '.sql' && !appliedNames.includes(name)).length;
  if (pendingCount > 0) {
    throw new SetupError(
      `The database has pending migrations (${pendingCount}). Run: npm run migrate`,
    );
  }
}
