import { CsvError, type Options, parse } from 'csv-parse/sync';
import { ImportFileError } from '../errors.ts';
import { MAX_ROW_COUNT } from '../schemas.ts';
import {
  compareHeaders,
  type ExpectedColumn,
  findHeader,
  HEADER_SEARCH_ROW_COUNT,
} from './header.ts';
import type { TableRow } from './table.ts';

const DELIMITERS = [',', ';', '\t', '|'];

function decodeText(bytes: Uint8Array, encoding: string): string {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    // Without `stream`, Node 20 decodes windows-1252 as Latin-1, which garbles "€" and "Š".
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw new ImportFileError(
      `The file is not ${decoder.encoding.toUpperCase()} text. Save it as CSV UTF-8 or xlsx, ` +
        'or set the encoding option, for example to windows-1252, gb18030 or utf-16le',
    );
  }
}

function parseRows(text: string, options: Options): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;

  function collectRow(record: string[]): null {
    rowNumber += 1;
    const cells = record.map((value) => value.trim() || null);
    if (cells.some(Boolean)) rows.push({ rowNumber, cells });
    if (rows.length > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) {
      throw new ImportFileError(`The file exceeds the limit of ${MAX_ROW_COUNT} rows`);
    }
    return null;
  }

  try {
    parse(text, {
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      // Admits inch marks in unquoted values, such as: Drain 1/2"
      relax_quotes: true,
      ltrim: true,
      on_record: collectRow,
      ...options,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ImportFileError(`Row ${rowNumber + 1} is not valid CSV. ${error.message}`);
  }
  return rows;
}

/** Reads the file with the delimiter under which its header names the most `columns`. */
export function readCsvRows(
  bytes: Uint8Array,
  columns: ExpectedColumn[],
  encoding: string,
): TableRow[] {
  const text = decodeText(bytes, encoding);
  const { delimiter } = DELIMITERS.map((delimiter) => {
    // Quoting is disabled because quotes need not balance under a wrong delimiter.
    const rows = parseRows(text, { delimiter, quote: false, to_line: HEADER_SEARCH_ROW_COUNT });
    return { delimiter, header: findHeader(rows, columns) };
  }).reduce((best, other) => (compareHeaders(best.header, other.header) <= 0 ? best : other));

  return parseRows(text, { delimiter });
}
