// Unlike the Node entry, the universal one unzips with fflate, as inspectWorkbookArchive does.
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';
import { ImportFileError } from '../errors.ts';
import { type ExpectedColumn, findHeader } from './header.ts';
import type { TableRow } from './table.ts';
import { inspectWorkbookArchive } from './workbook-archive.ts';

type Workbook = { sheets: Sheet[]; zeroPaddedWidth: number };

export async function readWorkbook(bytes: Uint8Array): Promise<Workbook> {
  try {
    const archive = inspectWorkbookArchive(bytes);
    return { sheets: await readXlsxFile(archive.bytes), zeroPaddedWidth: archive.zeroPaddedWidth };
  } catch (error) {
    if (error instanceof ImportFileError || !(error instanceof Error)) throw error;
    throw new ImportFileError(`The file is not a readable xlsx workbook: ${error.message}`);
  }
}

function getRows({ data }: Sheet): TableRow[] {
  return data.flatMap((cells, index) =>
    cells.some((cell) => cell !== null) ? { rowNumber: index + 1, cells } : [],
  );
}

function formatSheetNames(sheets: Sheet[]): string {
  return sheets.map(({ sheet }) => `"${sheet}"`).join(', ');
}

/** Returns the rows of `sheetName`, or else of the only sheet that has the required `columns`. */
export function selectSheetRows(
  sheets: Sheet[],
  columns: ExpectedColumn[],
  sheetName: string | undefined,
): TableRow[] {
  if (sheetName !== undefined) {
    const namedSheet = sheets.find(({ sheet }) => sheet === sheetName);
    if (namedSheet) return getRows(namedSheet);
    throw new ImportFileError(
      `The workbook has no sheet "${sheetName}". Its sheets are ${formatSheetNames(sheets)}`,
    );
  }

  const matchingSheets = sheets.filter(
    (sheet) => findHeader(getRows(sheet), columns).missingColumns.length === 0,
  );
  if (matchingSheets.length > 1) {
    throw new ImportFileError(
      `The sheets ${formatSheetNames(matchingSheets)} all have the required columns. ` +
        'Set the sheet option to one of them',
    );
  }
  // Without a match, validating the first used sheet reports the column that it lacks.
  const sheet = matchingSheets[0] ?? sheets.find(({ data }) => data.length > 0);
  return sheet ? getRows(sheet) : [];
}
