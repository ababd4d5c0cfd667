import { type Expression, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { Tables } from '../../database/tables.ts';
import type { FoldFunction, Write, WriteTarget } from './definition.ts';
import type { ImportOptions } from './schemas.ts';

/** Runs `write` in a transaction, after any other import has ended. A dry run is rolled back. */
export function runImportTransaction<Result>(
  database: Database,
  { dryRun }: ImportOptions,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('imports'))`.execute(transaction);
    // The search index merges its new entries in runs of work_mem.
    await sql`SET LOCAL work_mem = '64MB'`.execute(transaction);
    await sql`SAVEPOINT before_import`.execute(transaction);
    const result = await write(transaction);
    if (dryRun) await sql`ROLLBACK TO SAVEPOINT before_import`.execute(transaction);
    return result;
  });
}

/** Maps each text to its folded form. */
export async function foldTexts(
  database: Database,
  texts: (string | undefined)[],
  foldFunction: FoldFunction,
): Promise<Map<string, string>> {
  const distinctTexts = [...new Set(texts)].filter((text) => text !== undefined);
  const { rows } = await sql<{ text: string; foldedText: string }>`
    SELECT text, ${sql.id(foldFunction)}(text) AS folded_text
    FROM unnest(${distinctTexts}::text[]) AS text
  `.execute(database);
  return new Map(rows.map(({ text, foldedText }) => [text, foldedText]));
}

function convertToSnakeCase(name: string): string {
  return name.replaceAll(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Passes `records` as one parameter, which is parsed much faster than a parameter per value. */
function buildRecordset(
  table: keyof Tables,
  columns: string[],
  records: Record<string, unknown>[],
): Expression<unknown> {
  const sqlNames = columns.map((column) => [column, convertToSnakeCase(column)] as const);
  const rows = records.map((record) => {
    const row: Record<string, unknown> = {};
    for (const [column, sqlName] of sqlNames) row[sqlName] = record[column];
    return row;
  });
  return sql`json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(rows)})`;
}

async function updateRecords<TableName extends keyof Tables>(
  database: Database,
  { table, keyColumn, monotonicColumns, writesUnchangedRows = false }: WriteTarget<TableName>,
  records: Record<string, unknown>[],
): Promise<void> {
  const columns = [...new Set(records.flatMap(Object.keys))];
  const storedValues = columns.map((column) => sql.ref(`stored.${column}`));
  const mergedValues = columns.map((column) => {
    const merge = monotonicColumns?.includes(column) ? sql`greatest` : sql`coalesce`;
    return sql`${merge}(${sql.ref(`changes.${column}`)}, ${sql.ref(`stored.${column}`)})`;
  });

  await sql`
    UPDATE ${sql.table(table)} AS stored
    SET (${sql.join(columns.map((column) => sql.ref(column)))}) = ROW(${sql.join(mergedValues)})
    FROM ${buildRecordset(table, columns, records)} AS changes
    WHERE ${sql.ref(`stored.${keyColumn}`)} = ${sql.ref(`changes.${keyColumn}`)}
      AND (
        ${writesUnchangedRows}
        OR ROW(${sql.join(storedValues)}) IS DISTINCT FROM ROW(${sql.join(mergedValues)})
      )
  `.execute(database);
}

/** Runs one statement per set of defined columns, so that the others take their defaults. */
async function insertRecords(
  database: Database,
  table: keyof Tables,
  records: Record<string, unknown>[],
): Promise<void> {
  const groups = new Map<string, { columns: string[]; members: Record<string, unknown>[] }>();
  for (const record of records) {
    const columns = Object.keys(record).filter((column) => record[column] !== undefined);
    const group = groups.get(columns.join()) ?? { columns, members: [] };
    group.members.push(record);
    groups.set(columns.join(), group);
  }

  for (const { columns, members } of groups.values()) {
    const columnList = sql.join(columns.map((column) => sql.ref(column)));
    await sql`
      INSERT INTO ${sql.table(table)} (${columnList})
      SELECT ${columnList} FROM ${buildRecordset(table, columns, members)}
    `.execute(database);
  }
}

/** Executes `writes`, and returns the number of inserts. */
export async function executeWrites<TableName extends keyof Tables>(
  database: Database,
  target: WriteTarget<TableName>,
  writes: Write<TableName>[],
): Promise<number> {
  const updates = writes.flatMap((write) => ('update' in write ? [write.update] : []));
  const inserts = writes.flatMap((write) => ('insert' in write ? [write.insert] : []));

  if (updates.length > 0) await updateRecords(database, target, updates);
  await insertRecords(database, target.table, inserts);
  return inserts.length;
}

/** Without it, queries are planned for the table's size before the import until autovacuum runs. */
export async function refreshStatistics(database: Database, table: keyof Tables): Promise<void> {
  await sql`ANALYZE (SKIP_LOCKED) ${sql.table(table)}`.execute(database);
}
