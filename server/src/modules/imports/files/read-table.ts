import { readFile, stat } from 'node:fs/promises';
import { fileTypeFromBuffer } from 'file-type';
import { ImportFileError } from '../errors.ts';
import { type FormatOptions, MAX_FILE_BYTES, MAX_ROW_COUNT } from '../schemas.ts';
import { readCsvRows } from './csv.ts';
import { type ExpectedColumn, findHeader, type Header, validateHeader } from './header.ts';
import { formatCell, type TableRow } from './table.ts';
import { readWorkbook, selectSheetRows } from './workbook.ts';

const WORKBOOK_FILE_TYPES = ['xlsx', 'xlsm', 'zip'];
// cfb is the container of .xls files and of password-protected workbooks.
const UNSUPPORTED_FILE_TYPES = ['cfb', 'ods', 'pdf', 'docx'];
const TOTALS_LABEL_PATTERN = /^((grand |sub)?totals?|sum|合计|总计)\s*([:：].*)?$/i;

export type Table = {
  header: Header;
  /** The records below the header. */
  rows: TableRow[];
  ignoredColumns: string[];
  /** See WorkbookArchive. */
  zeroPaddedWidth: number;
};

function isRepeatedHeader({ cells }: TableRow, { titles }: Header): boolean {
  return titles.every((title, index) => title === (cells[index] ?? ''));
}

/** True for a row of punctuation only, such as a line of dashes. */
function isDivider({ cells }: TableRow): boolean {
  return cells.every((cell) => cell === null || !/[\p{L}\p{N}]/u.test(formatCell(cell)));
}

function validateRows(rows: TableRow[], header: Header): void {
  const lastRow = rows.at(-1);
  if (!lastRow) throw new ImportFileError('The file has no rows below its header');
  if (rows.length > MAX_ROW_COUNT) {
    throw new ImportFileError(`The file exceeds the limit of ${MAX_ROW_COUNT} rows`);
  }

  for (const { rowNumber, cells } of rows) {
    const surplusCell = cells.slice(header.titles.length).find((cell) => cell !== null);
    if (surplusCell !== undefined) {
      throw new ImportFileError(
        `Row ${rowNumber} has the value "${formatCell(surplusCell)}" after the last column. ` +
          'Enclose a value that contains the separator in double quotes',
      );
    }
  }

  const label = formatCell(lastRow.cells.find((cell) => cell !== null) ?? '');
  if (rows.length > 1 && TOTALS_LABEL_PATTERN.test(label)) {
    throw new ImportFileError(
      `Row ${lastRow.rowNumber} starts with "${label}" and appears to be a totals row. ` +
        'Delete it, or move it up if it is a record',
    );
  }
}

function listIgnoredColumns(rows: TableRow[], { titles, columnIndexes }: Header): string[] {
  const usedIndexes = new Set(columnIndexes.values());
  return titles.flatMap((title, index) => {
    if (usedIndexes.has(index)) return [];
    if (title) return title;
    const hasValues = rows.some(({ cells }) => (cells[index] ?? null) !== null);
    return hasValues ? `(column ${index + 1})` : [];
  });
}

function buildTable(fileRows: TableRow[], columns: ExpectedColumn[], zeroPaddedWidth = 0): Table {
  const header = findHeader(fileRows, columns);
  validateHeader(header);

  const rows = fileRows.filter(
    (row) => row.rowNumber > header.rowNumber && !isRepeatedHeader(row, header) && !isDivider(row),
  );
  validateRows(rows, header);
  return { header, rows, ignoredColumns: listIgnoredColumns(rows, header), zeroPaddedWidth };
}

/** Reads a CSV or xlsx file. The content decides the format, not the file name. */
export async function readTable(
  filePath: string,
  columns: ExpectedColumn[],
  options: FormatOptions,
): Promise<Table> {
  if ((await stat(filePath)).size > MAX_FILE_BYTES) {
    throw new ImportFileError(`The file exceeds the limit of ${MAX_FILE_BYTES / 1024 / 1024} MB`);
  }
  const bytes = await readFile(filePath);
  const fileType = (await fileTypeFromBuffer(bytes))?.ext ?? 'csv';

  if (UNSUPPORTED_FILE_TYPES.includes(fileType)) {
    throw new ImportFileError(
      'Unsupported file format. Save it as CSV, or xlsx without a password',
    );
  }
  if (WORKBOOK_FILE_TYPES.includes(fileType)) {
    const { sheets, zeroPaddedWidth } = await readWorkbook(bytes);
    return buildTable(selectSheetRows(sheets, columns, options.sheet), columns, zeroPaddedWidth);
  }
  return buildTable(readCsvRows(bytes, columns, options.encoding), columns);
}
