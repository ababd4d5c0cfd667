import { CellError } from '../errors.ts';

type ConventionSet<Convention, Value> = {
  conventions: Convention[];
  /** Returns undefined if `text` is not valid under `convention`. */
  read: (text: string, convention: Convention) => Value | undefined;
  invalidMessage: string;
  ambiguousMessage: string;
};

/**
 * Returns a reader for values whose meaning depends on a regional convention. A text with several
 * readings takes the convention under which the whole column is valid, if there is exactly one.
 */
export function createConventionReader<Convention, Value>(
  columnTexts: string[],
  { conventions, read, invalidMessage, ambiguousMessage }: ConventionSet<Convention, Value>,
): (text: string) => Value {
  function listReadings(text: string, candidates: Convention[]): Value[] {
    const readings = new Set(candidates.map((convention) => read(text, convention)));
    return [...readings].filter((reading) => reading !== undefined);
  }

  const readingsByText = new Map(
    [...new Set(columnTexts)].map((text) => [text, listReadings(text, conventions)]),
  );
  const columnConventions = conventions.filter((convention) =>
    [...readingsByText].every(
      ([text, readings]) => readings.length === 0 || read(text, convention) !== undefined,
    ),
  );

  return (text) => {
    const [reading, ...otherReadings] = readingsByText.get(text) ?? [];
    if (reading === undefined) throw new CellError(invalidMessage);
    if (otherReadings.length === 0) return reading;

    const [columnReading, ...otherColumnReadings] = listReadings(text, columnConventions);
    if (columnReading === undefined || otherColumnReadings.length > 0) {
      throw new CellError(ambiguousMessage);
    }
    return columnReading;
  };
}
