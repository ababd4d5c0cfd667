import { parse } from 'csv-parse/sync';
import moment from 'moment';
import type { Sample } from '../../src/types/api';

const NUMERIC_COLUMNS = [
  'pressureBar',
  'tempC',
  'currentA',
  'freqHz',
  'runHours',
  'inverterTempC',
] as const;
const METRIC_COLUMNS = [...NUMERIC_COLUMNS, 'isAirFilterBlocked', 'faultCode'];

type CsvRow = Partial<Record<string, string>>;
type Metrics = Omit<Sample, 'serialNo' | 'ts'>;

function parseRow(row: CsvRow, rowNumber: number): { time: number; metrics: Metrics } {
  function buildError(column: string, expected: string): Error {
    return new Error(`Row ${rowNumber}: ${column} is "${row[column]}", expected ${expected}`);
  }

  const timestamp = moment.utc(row.ts, moment.ISO_8601, true);
  if (!timestamp.isValid()) throw buildError('ts', 'an ISO 8601 timestamp');

  const metrics: Metrics = { faultCode: row.faultCode };
  for (const column of NUMERIC_COLUMNS) {
    if (!row[column]) continue;
    metrics[column] = Number(row[column]);
    if (!Number.isFinite(metrics[column])) throw buildError(column, 'a number');
  }
  if (row.isAirFilterBlocked) {
    if (!/^(true|false|0|1)$/i.test(row.isAirFilterBlocked)) {
      throw buildError('isAirFilterBlocked', 'true, false, 1 or 0');
    }
    metrics.isAirFilterBlocked = /^(true|1)$/i.test(row.isAirFilterBlocked);
  }
  return { time: timestamp.valueOf(), metrics };
}

/**
 * Converts a CSV whose headers are Sample field names to samples of `serialNo`, oldest first and
 * shifted so that the last one is at `endTime`. An empty metric cell is an absent metric.
 */
export function parseTelemetryCsv(csv: string, serialNo: string, endTime: number): Sample[] {
  const rows = parse<CsvRow>(csv, { columns: true, bom: true, trim: true, skip_empty_lines: true });
  const headers = Object.keys(rows[0] ?? {});
  if (!headers.includes('ts') || !METRIC_COLUMNS.some((column) => headers.includes(column))) {
    throw new Error(`Expected rows with the column ts and any of ${METRIC_COLUMNS.join(', ')}`);
  }

  // Row 1 is the header.
  const records = rows
    .map((row, index) => parseRow(row, index + 2))
    .sort((a, b) => a.time - b.time);
  const shiftMs = endTime - (records.at(-1)?.time ?? endTime);
  return records.map(({ time, metrics }) => ({
    serialNo,
    ts: new Date(time + shiftMs).toISOString(),
    ...metrics,
  }));
}
