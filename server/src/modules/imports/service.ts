import { stringify } from 'csv-stringify/sync';
import pg from 'pg';
import type { Context } from '../../context.ts';
import { ConflictError } from '../../http/problems.ts';
import type { ExpectedColumn } from './files/header.ts';
import { readTable } from './files/read-table.ts';
import { createImporter, type Importer, type ProgressListener } from './importer.ts';
import { commonFaultImport } from './kinds/common-faults.ts';
import { customerImport } from './kinds/customers.ts';
import { deviceImport } from './kinds/devices.ts';
import { faultCodeImport } from './kinds/fault-codes.ts';
import { modelImport } from './kinds/models.ts';
import { serviceOrderImport } from './kinds/service-orders.ts';
import { stockImport } from './kinds/stock.ts';
import { runImportTransaction } from './repository.ts';
import type { ImportKind, ImportOptions, ImportResult } from './schemas.ts';

const UNIQUE_VIOLATION_CODE = '23505';

const IMPORTERS: Record<ImportKind, Importer> = {
  customers: createImporter(customerImport),
  devices: createImporter(deviceImport),
  models: createImporter(modelImport),
  stock: createImporter(stockImport),
  'service-orders': createImporter(serviceOrderImport),
  'fault-codes': createImporter(faultCodeImport),
  'common-faults': createImporter(commonFaultImport),
};

type ImportRequest = {
  kind: ImportKind;
  filePath: string;
  options: ImportOptions;
  onProgress?: ProgressListener;
};

/** Each batch is checked against the stored keys, so a violation comes from a concurrent write. */
function translateConcurrentWrite(error: unknown): never {
  if (!(error instanceof pg.DatabaseError) || error.code !== UNIQUE_VIOLATION_CODE) throw error;
  throw new ConflictError(
    'duplicate_value',
    `Nothing was imported, because a record changed during the import. Retry. ${error.detail}`,
  );
}

/** Stores every row of the file, or none. */
export async function importFile(
  { config, database }: Context,
  { kind, filePath, options, onProgress }: ImportRequest,
): Promise<ImportResult> {
  const { columns, importTable } = IMPORTERS[kind];
  const table = await readTable(filePath, columns, options);

  const createdCount = await runImportTransaction(database, options, (transaction) =>
    importTable({ transaction, timeZone: config.timeZone, options }, table, onProgress),
  ).catch(translateConcurrentWrite);

  const updatedCount = table.rows.length - createdCount;
  return { createdCount, updatedCount, ignoredColumns: table.ignoredColumns };
}

export function listImportColumns(kind: ImportKind): ExpectedColumn[] {
  return IMPORTERS[kind].columns;
}

/** Returns a CSV file with only a header. The byte-order mark makes Excel save it as UTF-8. */
export function buildImportTemplate(kind: ImportKind): string {
  return stringify([listImportColumns(kind).map(({ field }) => field)], { bom: true });
}
