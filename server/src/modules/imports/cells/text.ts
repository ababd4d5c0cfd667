import { CellError } from '../errors.ts';
import { normalizeKeyword } from '../files/header.ts';
import { type Cell, formatCell } from '../files/table.ts';
import type { CellParser, ColumnContext } from './types.ts';

const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|[A-Z/0]+!|#{2,})$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\+?\d([.,]\d+E\+?|E\+)\d+$/i;
const GARBLED_CHARACTER_PATTERN = /(?![\t\n\r])[\p{Cc}\uFFFD]/u;
/** ="007" and '007 are the two ways in which an export keeps a spreadsheet from reading a number. */
const TEXT_MARKER_PATTERN = /^="(.*)"$|^'([\d+][^']*)$/;
/** Spreadsheets keep 15 significant digits. */
const MIN_ROUNDED_NUMBER = 1e15;

const TEXT_FORMAT_ADVICE = 'Format the column as text and enter the value again';

function parseText(cell: Cell): string {
  if (cell instanceof Date) {
    throw new CellError(`The spreadsheet converted this value to a date. ${TEXT_FORMAT_ADVICE}`);
  }
  const text = String(cell);
  if (FORMULA_ERROR_PATTERN.test(text)) throw new CellError('The cell holds a spreadsheet error');
  if (GARBLED_CHARACTER_PATTERN.test(text)) {
    throw new CellError(
      'The text contains a control or replacement character. Remove it, or set the encoding option',
    );
  }
  return text;
}

function normalizeLine(text: string): string {
  return text.normalize('NFC').replaceAll(/\s+/g, ' ');
}

function parseCode(cell: Cell, zeroPaddedWidth: number): string {
  const text = parseText(cell);
  const isNumber = typeof cell === 'number';
  if (SCIENTIFIC_NOTATION_PATTERN.test(text) || (isNumber && cell >= MIN_ROUNDED_NUMBER)) {
    throw new CellError(`The spreadsheet rounded this value as a number. ${TEXT_FORMAT_ADVICE}`);
  }
  if (isNumber && text.length < zeroPaddedWidth) {
    throw new CellError(
      'The workbook has a number format that may show this value with leading zeros. ' +
        'Save the sheet as CSV, which keeps the digits as shown',
    );
  }
  return text.replace(TEXT_MARKER_PATTERN, '$1$2');
}

/** Text that keeps its line breaks. */
export function createParagraphParser(): CellParser {
  return (cell) => parseText(cell).normalize('NFC').replaceAll(/\r\n?/g, '\n');
}

/** Text on one line, with whitespace collapsed. */
export function createLineParser(): CellParser {
  return (cell) => normalizeLine(parseText(cell));
}

/** A line that a spreadsheet may have mistaken for a number, such as a serial or phone number. */
export function createCodeParser({ zeroPaddedWidth }: ColumnContext): CellParser {
  return (cell) => normalizeLine(parseCode(cell, zeroPaddedWidth));
}

/** A code that is not normalized, because a scanned payload must match it exactly. */
export function createPayloadParser({ zeroPaddedWidth }: ColumnContext): CellParser {
  return (cell) => parseCode(cell, zeroPaddedWidth);
}

/** One of the keys of `aliasesByValue`, in any letter case and punctuation. */
export function createKeywordParser(aliasesByValue: Record<string, string[]>): CellParser {
  const valuesByKeyword = new Map(
    Object.entries(aliasesByValue).flatMap(([value, aliases]) =>
      [value, ...aliases].map((name) => [normalizeKeyword(name), value] as const),
    ),
  );
  return (cell) => {
    const value = valuesByKeyword.get(normalizeKeyword(formatCell(cell)));
    if (value) return value;
    throw new CellError(`Expected one of: ${Object.keys(aliasesByValue).join(', ')}`);
  };
}

export function createBooleanParser(): CellParser {
  const parseKeyword = createKeywordParser({
    yes: ['true', 'y', '1', '是'],
    no: ['false', 'n', '0', '否'],
  });
  return (cell) => parseKeyword(cell) === 'yes';
}
