import type { FieldError } from '../../http/problems.ts';
import { ImportError } from './errors.ts';
import type { Header } from './files/header.ts';
import { formatCell, type TableRow } from './files/table.ts';

const MAX_ERROR_COUNT = 100;
const MAX_QUOTED_VALUE_LENGTH = 80;

function quoteValue(text: string): string {
  const ellipsis = text.length > MAX_QUOTED_VALUE_LENGTH ? '…' : '';
  return JSON.stringify(text.slice(0, MAX_QUOTED_VALUE_LENGTH) + ellipsis);
}

/** Collects the errors of a file's rows, so that one run reports many. */
export class RowErrorCollector {
  private readonly errors: (FieldError & { rowNumber: number })[] = [];

  constructor(private readonly header: Header) {}

  /** @throws ImportError when the error count reaches its limit. */
  add({ rowNumber, cells }: TableRow, field: string, reason: string): void {
    const columnIndex = this.header.columnIndexes.get(field);
    const location =
      columnIndex === undefined
        ? `missing column "${field}"`
        : `column "${this.header.titles[columnIndex]}", ` +
          `value ${quoteValue(formatCell(cells[columnIndex] ?? ''))}`;

    const message = `Row ${rowNumber}, ${location}: ${reason}`;
    this.errors.push({ rowNumber, path: `rows.${rowNumber}.${field}`, message });
    if (this.errors.length >= MAX_ERROR_COUNT) this.throwIfAny();
  }

  throwIfAny(): void {
    if (this.errors.length === 0) return;
    const sortedErrors = this.errors.toSorted((a, b) => a.rowNumber - b.rowNumber);
    throw new ImportError(sortedErrors.map(({ path, message }) => ({ path, message })));
  }
}
