import pg from 'pg';
import { POSTGRES_URL } from './settings';

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

async function executeOnServer<Row extends pg.QueryResultRow>(
  statement: string,
  values: string[] = [],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: POSTGRES_URL, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user}: ${String(cause)}\n` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/postgres ' +
        'with a user that may create databases.',
    );
  }
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Returns undefined if the database does not exist, and null if it has no comment. */
export async function getDatabaseComment(name: string): Promise<string | null | undefined> {
  const [row] = await executeOnServer<{ comment: string | null }>(
    "SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = $1",
    [name],
  );
  return row?.comment;
}

export async function setDatabaseComment(name: string, comment: string): Promise<void> {
  await executeOnServer(
    `COMMENT ON DATABASE ${pg.escapeIdentifier(name)} IS ${pg.escapeLiteral(comment)}`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await executeOnServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}

export async function recreateDatabase(name: string): Promise<void> {
  await dropDatabase(name);
  await executeOnServer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}
