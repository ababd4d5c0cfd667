import { writeFile } from 'node:fs/promises';
import { Argument, type Command } from 'commander';
import type { Context } from '../../context.ts';
import { parseInput } from '../../http/schemas.ts';
import { ImportError } from '../../modules/imports/errors.ts';
import {
  formatOptionsSchema,
  type ImportKind,
  importKindSchema,
  type ImportResult,
} from '../../modules/imports/schemas.ts';
import {
  buildImportTemplate,
  importFile,
  listImportColumns,
} from '../../modules/imports/service.ts';
import { createAction } from '../action.ts';
import { assertFileExists, resolveUserPath } from '../input.ts';
import { printErrorLine, printLine, printTable } from '../output.ts';

const PROGRESS_INTERVAL_ROW_COUNT = 10_000;

type ImportFlags = { dryRun?: boolean; createCustomers?: boolean };

function printProgress(processedRowCount: number, totalRowCount: number): void {
  if (
    processedRowCount % PROGRESS_INTERVAL_ROW_COUNT === 0 ||
    processedRowCount === totalRowCount
  ) {
    printErrorLine(`Processed ${processedRowCount} of ${totalRowCount} rows`);
  }
}

/** The importer names an option as the API does, such as "the dateOrder option". */
function replaceOptionNames(message: string, command: Command): string {
  return command.options.reduce(
    (text, option) => text.replace(`the ${option.attributeName()} option`, `--${option.name()}`),
    message,
  );
}

function printResult(
  { createdCount, updatedCount, ignoredColumns }: ImportResult,
  dryRun: boolean,
): void {
  printLine(
    dryRun
      ? `Dry run: would create ${createdCount} and update ${updatedCount}. Nothing was stored.`
      : `Created ${createdCount}, updated ${updatedCount}.`,
  );
  if (ignoredColumns.length > 0) printLine(`Ignored columns: ${ignoredColumns.join(', ')}`);
}

async function runImport(
  context: Context,
  kind: ImportKind,
  filePath: string,
  { dryRun = false, createCustomers = false, ...formatOptions }: ImportFlags,
  command: Command,
): Promise<void> {
  const options = { ...parseInput(formatOptionsSchema, formatOptions), dryRun, createCustomers };
  await assertFileExists(filePath);
  try {
    const request = { kind, filePath, options, onProgress: printProgress };
    printResult(await importFile(context, request), dryRun);
  } catch (error) {
    if (error instanceof ImportError) {
      for (const { message } of error.errors ?? [])
        printErrorLine(replaceOptionNames(message, command));
    }
    throw error;
  }
}

async function runPrintTemplate(kind: ImportKind, { output }: { output?: string }): Promise<void> {
  const template = buildImportTemplate(kind);
  // The flag refuses an existing file, which may be a template that has been filled in.
  if (output) await writeFile(output, template, { flag: 'wx' });
  else process.stdout.write(template);
}

function runListColumns(kind: ImportKind): void {
  printTable({ items: listImportColumns(kind), nextCursor: null }, (column) => ({
    Column: column.field,
    Required: column.isRequired ? 'yes' : '',
    'Other accepted headers': column.aliases.join(', '),
  }));
}

function createKindArgument(): Argument {
  return new Argument('<kind>', 'the kind of record').choices(importKindSchema.options);
}

export function addImportCommands(program: Command): void {
  program
    .command('import')
    .description('create or update records from a file')
    .addArgument(createKindArgument())
    .argument('<file>', 'a CSV or xlsx file', resolveUserPath)
    .option('--dry-run', 'validate and count, but store nothing')
    .option('--encoding <name>', 'of a CSV file that is not UTF-8, such as windows-1252 or gb18030')
    .option('--date-order <order>', 'dmy, mdy or ymd, for a date such as 03/04/23')
    .option('--decimal-separator <name>', 'point or comma, for a number such as 1,500')
    .option('--sheet <name>', 'the sheet to read from an xlsx file')
    .option('--create-customers', 'create the unknown customers that devices or orders name')
    .action(createAction(runImport));
  program
    .command('print-template')
    .description('print an empty CSV file to fill in')
    .addArgument(createKindArgument())
    .option('--output <file>', 'write it to a new file instead', resolveUserPath)
    .action(runPrintTemplate);
  program
    .command('list-columns')
    .description('list the headers that an import accepts')
    .addArgument(createKindArgument())
    .action(runListColumns);
}
