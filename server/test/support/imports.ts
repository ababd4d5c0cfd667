import { sql } from 'kysely';
import { expect } from 'vitest';
import { createAdminClient } from './factories.ts';
import { context } from './server.ts';

/** @param content The file's bytes, or its lines. */
export async function importFile(kind, content, options = {}) {
  const admin = await createAdminClient();
  const bytes = Buffer.from(Array.isArray(content) ? content.join('\n') : content);
  return admin.post(`/admin/imports/${kind}`).query(options).attach('file', bytes, 'upload');
}

/** Returns the messages of a refused import. */
export function getErrorMessages(response) {
  expect(response.status).toBe(422);
  return response.body.errors.map((error) => error.message);
}

export function listStoredRows(table, sortColumn) {
  return context.database.selectFrom(table).selectAll().orderBy(sortColumn).execute();
}

export async function deleteImportedRows() {
  const tables = [
    'serviceOrders',
    'alerts',
    'devices',
    'deviceModels',
    'customers',
    'stockItems',
    'faultCodes',
    'commonFaults',
  ];
  for (const table of tables) await sql`DELETE FROM ${sql.table(table)}`.execute(context.database);
}
