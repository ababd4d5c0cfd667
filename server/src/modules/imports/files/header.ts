import { ImportFileError } from '../errors.ts';
import { formatCell, type TableRow } from './table.ts';

export const HEADER_SEARCH_ROW_COUNT = 30;

export type ExpectedColumn = {
  field: string;
  /** Accepted besides `field`. If a file has several of them, the earliest in this list is read. */
  aliases: string[];
  isRequired: boolean;
};

export type Header = {
  rowNumber: number;
  /** One per column; empty where the header cell is blank. */
  titles: string[];
  columnIndexes: Map<string, number>;
  missingColumns: ExpectedColumn[];
};

/** Keeps only letters and digits, so that "Rated power (kW)" equals "ratedPowerKw". */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll(/[^\p{L}\p{N}]/gu, '');
}

function matchHeader({ rowNumber, cells }: TableRow, columns: ExpectedColumn[]): Header {
  const titles = cells.map((cell) => formatCell(cell ?? ''));
  const keywords = titles.map(normalizeKeyword);

  const columnIndexes = new Map<string, number>();
  for (const { field, aliases } of columns) {
    const name = [field, ...aliases].map(normalizeKeyword).find((name) => keywords.includes(name));
    if (name) columnIndexes.set(field, keywords.indexOf(name));
  }
  const missingColumns = columns.filter(
    ({ field, isRequired }) => isRequired && !columnIndexes.has(field),
  );
  return { rowNumber, titles, columnIndexes, missingColumns };
}

/** Orders the likelier header first. Width separates a header from a title such as "Customer". */
export function compareHeaders(a: Header, b: Header): number {
  const countTitles = (header: Header): number => header.titles.filter(Boolean).length;
  return b.columnIndexes.size - a.columnIndexes.size || countTitles(b) - countTitles(a);
}

/** Returns the row near the top that names the most columns. */
export function findHeader(rows: TableRow[], columns: ExpectedColumn[]): Header {
  const [header] = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row) => matchHeader(row, columns))
    .sort(compareHeaders);
  return header ?? matchHeader({ rowNumber: 0, cells: [] }, columns);
}

export function validateHeader({ rowNumber, titles, columnIndexes, missingColumns }: Header): void {
  if (titles.length === 0) throw new ImportFileError('The file is empty');

  const [missingColumn] = missingColumns;
  if (missingColumn) {
    throw new ImportFileError(
      `The required column ${missingColumn.field} is missing from the header in row ${rowNumber}. ` +
        `It may also be named: ${missingColumn.aliases.join(', ')}`,
    );
  }

  const keywords = titles.map(normalizeKeyword);
  for (const index of columnIndexes.values()) {
    if (keywords.filter((keyword) => keyword === keywords[index]).length > 1) {
      throw new ImportFileError(`Row ${rowNumber} has more than one column "${titles[index]}"`);
    }
  }
}
