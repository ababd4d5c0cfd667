import type { z } from 'zod';
import type { Column } from './definition.ts';
import { CellError } from './errors.ts';
import type { Table } from './files/read-table.ts';
import type { TableRow } from './files/table.ts';
import type { RowErrorCollector } from './row-errors.ts';
import type { FormatOptions } from './schemas.ts';

export type ParsedRow<Row> = { source: TableRow; values: Row };

type RowFormat<Row> = { rowSchema: z.ZodType<Row>; columns: Record<string, Column> };

/** Returns a function that parses a row of `table`, or adds to `errors` and returns undefined. */
export function createRowParser<Row>(
  { rowSchema, columns }: RowFormat<Row>,
  { header, rows, zeroPaddedWidth }: Table,
  options: FormatOptions & { timeZone: string },
  errors: RowErrorCollector,
): (source: TableRow) => ParsedRow<Row> | undefined {
  const cellParsers = Object.entries(columns).flatMap(([field, { createParser, blankValue }]) => {
    const columnIndex = header.columnIndexes.get(field);
    if (columnIndex === undefined) return [];

    const cells = rows.flatMap((row) => row.cells[columnIndex] ?? []);
    const parseCell = createParser({ ...options, cells, zeroPaddedWidth });
    return { field, columnIndex, parseCell, blankValue };
  });

  return (source) => {
    const input: Record<string, unknown> = {};
    const reasonsByField = new Map<string, string>();
    for (const { field, columnIndex, parseCell, blankValue } of cellParsers) {
      const cell = source.cells[columnIndex] ?? null;
      try {
        input[field] = cell === null ? blankValue : parseCell(cell);
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        reasonsByField.set(field, error.message);
      }
    }

    const result = rowSchema.safeParse(input);
    for (const { path, message } of result.error?.issues ?? []) {
      const field = String(path[0]);
      if (reasonsByField.has(field)) continue;
      reasonsByField.set(field, input[field] === undefined ? 'A value is required' : message);
    }

    for (const [field, reason] of reasonsByField) errors.add(source, field, reason);
    return result.success && reasonsByField.size === 0
      ? { source, values: result.data }
      : undefined;
  };
}
