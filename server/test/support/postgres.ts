import pg from 'pg';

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
