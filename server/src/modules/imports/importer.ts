import { setImmediate } from 'node:timers/promises';
import type { Tables } from '../../database/tables.ts';
import type { Column, ImportContext, ImportDefinition, Write } from './definition.ts';
import { createDuplicateFilter } from './duplicates.ts';
import { RowError } from './errors.ts';
import type { ExpectedColumn } from './files/header.ts';
import type { Table } from './files/read-table.ts';
import { executeWrites, refreshStatistics } from './repository.ts';
import { RowErrorCollector } from './row-errors.ts';
import { createRowParser, type ParsedRow } from './row-parser.ts';

const BATCH_ROW_COUNT = 2000;

export type ProgressListener = (processedRowCount: number, totalRowCount: number) => void;

export type Importer = {
  columns: ExpectedColumn[];
  /** Returns the number of created records. The caller rolls back if it throws. */
  importTable: (
    context: ImportContext,
    table: Table,
    onProgress?: ProgressListener,
  ) => Promise<number>;
};

function mapToWrites<Row, TableName extends keyof Tables>(
  rows: ParsedRow<Row>[],
  mapRow: (row: Row) => Write<TableName>,
  errors: RowErrorCollector,
): Write<TableName>[] {
  return rows.flatMap(({ source, values }) => {
    try {
      return [mapRow(values)];
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      errors.add(source, error.field, error.message);
      return [];
    }
  });
}

async function importTable<Row, TableName extends keyof Tables>(
  definition: ImportDefinition<Row, TableName>,
  context: ImportContext,
  table: Table,
  onProgress?: ProgressListener,
): Promise<number> {
  const { transaction, options, timeZone } = context;
  const errors = new RowErrorCollector(table.header);
  const parseRow = createRowParser<Row>(definition, table, { ...options, timeZone }, errors);
  const duplicateFilters = definition.uniqueKeys.map((key) =>
    createDuplicateFilter(transaction, key, errors),
  );

  async function parseBatch(startIndex: number): Promise<ParsedRow<Row>[]> {
    // Lets the previous batch's write start, so that the database works during the parsing.
    await setImmediate();
    const batch = table.rows.slice(startIndex, startIndex + BATCH_ROW_COUNT);
    return batch.flatMap((row) => parseRow(row) ?? []);
  }

  let createdCount = 0;
  let rows = await parseBatch(0);
  for (let startIndex = 0; startIndex < table.rows.length; startIndex += BATCH_ROW_COUNT) {
    const endIndex = Math.min(startIndex + BATCH_ROW_COUNT, table.rows.length);
    for (const removeDuplicates of duplicateFilters) rows = await removeDuplicates(rows);

    const mapRow = await definition.prepareBatch(
      context,
      rows.map(({ values }) => values),
    );
    const writes = mapToWrites(rows, mapRow, errors);
    const insertCount = executeWrites(transaction, definition.target, writes);
    const nextRows = parseBatch(endIndex);
    // Both must settle before either throws, or a write could follow the rollback.
    await Promise.allSettled([insertCount, nextRows]);
    createdCount += await insertCount;
    rows = await nextRows;
    onProgress?.(endIndex, table.rows.length);
  }
  errors.throwIfAny();

  if (!options.dryRun) {
    if (createdCount >= BATCH_ROW_COUNT)
      await refreshStatistics(transaction, definition.target.table);
    await definition.finish?.(context);
  }
  return createdCount;
}

export function createImporter<Row, TableName extends keyof Tables>(
  definition: ImportDefinition<Row, TableName>,
): Importer {
  return {
    columns: Object.entries<Column>(definition.columns).map(([field, { aliases }]) => ({
      field,
      aliases,
      isRequired: !definition.rowSchema.shape[field]?.safeParse(undefined).success,
    })),
    importTable: (context, table, onProgress) =>
      importTable(definition, context, table, onProgress),
  };
}
