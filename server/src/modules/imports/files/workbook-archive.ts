import { strToU8, unzipSync, zipSync } from 'fflate';
import { ImportFileError } from '../errors.ts';

const MAX_EXPANDED_MEGABYTES = 150;
const MAX_CELL_COUNT = 10_000_000;

const STYLES_PATH = 'xl/styles.xml';
const ROW_PATTERN = /<(?:\w+:)?row\s[^<>]*?\br=["'](\d+)/g;
const VALUE_CELL_PATTERN = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)[^<>]*(?<!\/)>/g;
const ERROR_CELL_PATTERN = /(<(?:\w+:)?c\s[^<>]*?\bt=)["']e["']/g;
const NUMBER_FORMAT_PATTERN = /formatCode="([^"]*)"/g;

export type WorkbookArchive = {
  bytes: Uint8Array;
  /** Digit count of the widest number format such as 000000; 0 if the workbook has none. */
  zeroPaddedWidth: number;
};

function extractParts(bytes: Uint8Array): Record<string, Uint8Array> {
  let expandedBytes = 0;
  return unzipSync(bytes, {
    // fflate allocates originalSize for a part and never grows it, so a false size cannot exceed it.
    filter: ({ size, originalSize }) => {
      expandedBytes += Math.max(size, originalSize);
      if (expandedBytes > MAX_EXPANDED_MEGABYTES * 1024 * 1024) {
        throw new ImportFileError(
          `The workbook exceeds the limit of ${MAX_EXPANDED_MEGABYTES} MB uncompressed. ` +
            'Save the sheet as CSV, or split it',
        );
      }
      return true;
    },
  });
}

function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** read-excel-file allocates every row, and every cell from A1 to the outermost value. */
function countAllocatedCells(xml: string): number {
  let rowCount = 0;
  let usedRowCount = 0;
  const usedColumns = new Set<string>();
  for (const [, row] of xml.matchAll(ROW_PATTERN)) rowCount = Math.max(rowCount, Number(row));
  for (const [, letters = '', row] of xml.matchAll(VALUE_CELL_PATTERN)) {
    usedRowCount = Math.max(usedRowCount, Number(row));
    usedColumns.add(letters);
  }
  return rowCount + usedRowCount * Math.max(0, ...[...usedColumns].map(getColumnNumber));
}

function getZeroPaddedWidth(stylesXml: string): number {
  const widths = [...stylesXml.matchAll(NUMBER_FORMAT_PATTERN)]
    // Brackets hold colours and locale codes, such as [$-F800].
    .map(([, format = '']) => format.replaceAll(/\[[^[\]]*\]/g, ''))
    .filter((format) => !/[.#]/.test(format))
    .map((format) => format.replaceAll(/[^0]/g, '').length);
  return Math.max(0, ...widths);
}

/**
 * Covers what read-excel-file does not: it has no memory limit, drops number formats, and reads a
 * formula error such as #N/A as a blank cell. Error cells become text in the returned archive.
 */
export function inspectWorkbookArchive(bytes: Uint8Array): WorkbookArchive {
  const parts = extractParts(bytes);
  const decoder = new TextDecoder();
  let cellCount = 0;
  let hasErrorCells = false;

  for (const [path, content] of Object.entries(parts)) {
    if (!path.endsWith('.xml')) continue;
    const xml = decoder.decode(content);
    cellCount += countAllocatedCells(xml);
    if (xml.search(ERROR_CELL_PATTERN) >= 0) {
      parts[path] = strToU8(xml.replaceAll(ERROR_CELL_PATTERN, '$1"str"'));
      hasErrorCells = true;
    }
  }
  if (cellCount > MAX_CELL_COUNT) {
    throw new ImportFileError(
      `The workbook exceeds the limit of ${MAX_CELL_COUNT} cells. ` +
        'Delete stray values far below or to the right of the table',
    );
  }

  return {
    bytes: hasErrorCells ? zipSync(parts, { level: 1 }) : bytes,
    zeroPaddedWidth: getZeroPaddedWidth(decoder.decode(parts[STYLES_PATH])),
  };
}
