import type { Database } from '../../database/connection.ts';
import type { UniqueKey } from './definition.ts';
import { foldTexts } from './repository.ts';
import type { RowErrorCollector } from './row-errors.ts';
import type { ParsedRow } from './row-parser.ts';

/**
 * Returns a function to call with each batch of a file. It reports and removes the rows whose
 * `key` occurred before, because the file does not say which of the rows is right.
 */
export function createDuplicateFilter<Row>(
  database: Database,
  key: UniqueKey<Row>,
  errors: RowErrorCollector,
): (rows: ParsedRow<Row>[]) => Promise<ParsedRow<Row>[]> {
  const firstRowNumbers = new Map<string, number>();

  return async (rows) => {
    const texts = rows.map(({ values }) => key.getValue(values));
    const foldedTexts = key.foldFunction && (await foldTexts(database, texts, key.foldFunction));

    return rows.filter(({ source }, index) => {
      const text = texts[index];
      if (text === undefined) return true;

      const value = foldedTexts?.get(text) ?? text;
      const firstRowNumber = firstRowNumbers.get(value);
      if (firstRowNumber === undefined) firstRowNumbers.set(value, source.rowNumber);
      else errors.add(source, key.field, `Duplicate of row ${firstRowNumber}`);
      return firstRowNumber === undefined;
    });
  };
}
