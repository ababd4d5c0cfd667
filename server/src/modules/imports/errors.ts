import { type FieldError, ProblemError } from '../../http/problems.ts';

/** The file was refused, and nothing was stored. */
export class ImportError extends ProblemError {
  constructor(errors: FieldError[]) {
    super(422, 'invalid_import', 'Nothing was imported', errors);
  }
}

/** An error in the file as a whole, as opposed to one of its rows. */
export class ImportFileError extends ImportError {
  constructor(message: string) {
    super([{ path: 'file', message }]);
  }
}

/** Thrown by a cell parser. The importer adds the row, the column and the value. */
export class CellError extends Error {}

/** Thrown by a rule about one field of a parsed row. The importer adds the row and the value. */
export class RowError extends Error {
  constructor(
    readonly field: string,
    message: string,
  ) {
    super(message);
  }
}

/** Returns `value`, which a row may omit only if it updates a stored record. */
export function requireForInsert<Value>(field: string, value: Value | undefined): Value {
  if (value === undefined) throw new RowError(field, 'A new record requires a value');
  return value;
}
