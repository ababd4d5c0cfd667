import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { onTestFinished } from 'vitest';

const serverUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

export function getDatabaseUrl(databaseName) {
  const url = new URL(serverUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function executeOnServer(statement, values = []) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database that is dropped when the test ends, and returns its environment variable. */
export async function createEmptyDatabase(encoding = 'UTF8') {
  const name = `plenum_test_empty_${randomUUID().slice(0, 8)}`;
  await executeOnServer(
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING '${encoding}' LOCALE 'C'`,
  );
  onTestFinished(() => executeOnServer(`DROP DATABASE ${name} WITH (FORCE)`));
  return { DATABASE_URL: getDatabaseUrl(name) };
}
