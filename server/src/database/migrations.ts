import path from 'node:path';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies the pending migrations in one transaction and returns their names. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const appliedMigrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => undefined,
  });
  return appliedMigrations.map((migration) => migration.name);
}
