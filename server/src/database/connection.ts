import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables.ts';

/** The connection pool or a transaction on it. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5000;

/** Reads columns in their API representation: dates and timestamps as ISO 8601, counts as numbers. */
function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(pg.types.builtins.DATE, (value) => value);
  parsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (value) => new Date(value).toISOString());
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  return parsers;
}

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation takes longer than any query of this server. The default random_page_cost
    // assumes a rotating disk, and makes a sales user's queries scan the whole fleet.
    options: '-c timezone=UTC -c jit=off -c random_page_cost=1.1',
    types: createTypeParsers(),
  });

  // An 'error' event without a listener terminates the process. The pool emits it for idle
  // clients, and a checked-out client emits it itself.
  const logConnectionError = (error: Error): void => {
    logger.warn({ reason: error.message }, 'database connection lost');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
