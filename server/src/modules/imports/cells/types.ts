import type { Cell } from '../files/table.ts';
import type { FormatOptions } from '../schemas.ts';

export type ColumnContext = FormatOptions & {
  /** All values of the column. One that has a single reading settles the ambiguous ones. */
  cells: Cell[];
  timeZone: string;
  /** See WorkbookArchive. */
  zeroPaddedWidth: number;
};

/** Converts a cell to the input of its field's schema, or throws a CellError. */
export type CellParser = (cell: Cell) => string | number | boolean;

export type CellParserFactory = (column: ColumnContext) => CellParser;
