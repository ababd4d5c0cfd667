import { loadConfig } from '../config.ts';
import { type Context, createContext } from '../context.ts';
import { assertDatabaseIsMigrated } from '../database/migrations.ts';

/** Wraps a command's action. Connecting only when it runs lets --help work without a database. */
export function createAction<Arguments extends unknown[]>(
  action: (context: Context, ...actionArguments: Arguments) => Promise<void>,
): (...actionArguments: Arguments) => Promise<void> {
  return async (...actionArguments) => {
    const config = loadConfig(process.env);
    await assertDatabaseIsMigrated(config.databaseUrl);

    const context = createContext(config);
    try {
      await action(context, ...actionArguments);
    } finally {
      await context.pool.end();
    }
  };
}
