import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { CellError } from '../errors.ts';
import type { Cell } from '../files/table.ts';
import { createConventionReader } from './conventions.ts';
import type { CellParser, ColumnContext } from './types.ts';

type DateOrder = NonNullable<ColumnContext['dateOrder']>;
type TimestampParts = { date: string; time: string; offset: string };

// The formats apply after each run of separators has become one space.
const UNAMBIGUOUS_DATE_FORMATS = ['y M d', 'yyyyMMdd', 'd MMMM y', 'd MMMM yy', 'MMMM d y'];
const DATE_FORMATS_BY_ORDER: Record<DateOrder, string[]> = {
  dmy: ['d M y', 'd M yy'],
  mdy: ['M d y', 'M d yy'],
  ymd: ['yy M d'],
};
const TIME_FORMATS = ['H:mm:ss', 'H:mm', 'h:mm:ssa', 'h:mma'];

/** Groups: time, AM or PM, UTC offset. */
const TIME_PATTERN = /[T ](\d{1,2}:\d\d(?::\d\d)?)(?:\.\d+)? ?([AP]M)? ?(Z|[+-]\d\d(?::?\d\d)?)?$/i;
const DATE_SEPARATOR_PATTERN = /[\s,./年月日-]+/g;
const DAY_COUNT_PATTERN = /^\d{1,7}( \d+)?$/;
/** The format "y" also accepts "03", as the year 3. */
const MIN_FOUR_DIGIT_YEAR = 1000;
/** Maps two-digit years to 1970-2069. No time zone changed its offset on this day. */
const REFERENCE_DATE = new Date(2020, 0, 1);

/** A workbook's date cell holds wall-clock time in its UTC fields, as a rounded fraction of a day. */
function getTimestampText(cell: Cell): string {
  if (!(cell instanceof Date)) return String(cell).normalize('NFKC');
  return String(new Date(Math.round(cell.getTime() / 1000) * 1000).toJSON()).replace('Z', '');
}

function splitTimestamp(cell: Cell): TimestampParts {
  const text = getTimestampText(cell);
  const [, time = '0:00', dayPeriod = '', offset = ''] = TIME_PATTERN.exec(text) ?? [];
  return {
    date: text.replace(TIME_PATTERN, '').replaceAll(DATE_SEPARATOR_PATTERN, ' ').trim(),
    time: time + dayPeriod,
    offset: offset.toUpperCase(),
  };
}

function parseWithFormats(text: string, formats: string[]): Date | undefined {
  for (const format of formats) {
    const date = parse(text, format, REFERENCE_DATE);
    if (isValid(date) && date.getFullYear() >= MIN_FOUR_DIGIT_YEAR) return date;
  }
  return undefined;
}

function readDate(text: string, order: DateOrder): string | undefined {
  const date = parseWithFormats(text, [
    ...UNAMBIGUOUS_DATE_FORMATS,
    ...DATE_FORMATS_BY_ORDER[order],
  ]);
  return date && lightFormat(date, 'yyyy-MM-dd');
}

/** Returns YYYY-MM-DD. A time of day after the date is dropped. */
export function createDateParser({ cells, dateOrder }: ColumnContext): (cell: Cell) => string {
  const texts = cells.map((cell) => splitTimestamp(cell).date);
  const readText = createConventionReader<DateOrder, string>(texts, {
    conventions: dateOrder ? [dateOrder] : ['dmy', 'mdy'],
    read: readDate,
    invalidMessage: 'Expected a date such as 2026-12-31',
    ambiguousMessage: 'Day and month are ambiguous. Set the dateOrder option to dmy or mdy',
  });

  return (cell) => {
    const { date } = splitTimestamp(cell);
    // Spreadsheets count days from 1900 or from 1904, and the number does not say which.
    if (DAY_COUNT_PATTERN.test(date)) {
      throw new CellError('Expected a full date, not a number. Format the column as a date');
    }
    return readText(date);
  };
}

function readTime(text: string): string {
  const time = parseWithFormats(text, TIME_FORMATS);
  if (!time) throw new CellError('Expected a time such as 14:30');
  return lightFormat(time, 'HH:mm:ss');
}

/** Expands "+08" and "+0800" to "+08:00". */
function normalizeOffset(offset: string): string {
  if (offset === '' || offset === 'Z') return offset;
  return `${offset.slice(0, 3)}:${offset.length > 3 ? offset.slice(-2) : '00'}`;
}

/** Returns a function that converts YYYY-MM-DDTHH:mm:ss in `timeZone` to epoch milliseconds. */
function createLocalTimeConverter(timeZone: string): (localTime: string) => number {
  // The Swedish locale's format is ISO 8601.
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const getOffsetMs = (epochMs: number): number =>
    Date.parse(`${format.format(epochMs)}Z`) - epochMs;

  return (localTime) => {
    const wallClockMs = Date.parse(`${localTime}Z`);
    // The second lookup corrects an estimate on the other side of a daylight saving change.
    return wallClockMs - getOffsetMs(wallClockMs - getOffsetMs(wallClockMs));
  };
}

/** Returns an ISO 8601 instant. A value without a UTC offset is in TIME_ZONE. */
export function createTimestampParser(column: ColumnContext): CellParser {
  const parseDate = createDateParser(column);
  const convertLocalTime = createLocalTimeConverter(column.timeZone);

  return (cell) => {
    const { time, offset } = splitTimestamp(cell);
    const localTime = `${parseDate(cell)}T${readTime(time)}`;
    const epochMs = offset
      ? Date.parse(localTime + normalizeOffset(offset))
      : convertLocalTime(localTime);
    if (Number.isNaN(epochMs)) throw new CellError('Expected a UTC offset such as +08:00');
    return new Date(epochMs).toISOString();
  };
}
