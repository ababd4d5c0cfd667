import type pg from 'pg';
import { type Logger, pino } from 'pino';
import type { Config } from './config.ts';
import { createDatabase, createPool, type Database } from './database/connection.ts';

/** The dependencies that routes, jobs and admin commands pass to services. */
export type Context = {
  config: Config;
  pool: pg.Pool;
  database: Database;
  logger: Logger;
};

export function createContext(config: Config): Context {
  const logger = pino({ level: config.logLevel });
  const pool = createPool(config.databaseUrl, logger);
  return { config, pool, database: createDatabase(pool), logger };
}
