import { loadConfig } from './config.ts';
import { runMigrations } from './database/migrations.ts';
import { exitOnSetupError } from './process/setup-error.ts';

try {
  const appliedNames = await runMigrations(loadConfig(process.env).databaseUrl);
  for (const name of appliedNames) console.log(`Applied migration ${name}`);
  console.log('The database schema is up to date.');
} catch (error) {
  exitOnSetupError(error);
}
