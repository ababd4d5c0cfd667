import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import { buildAnyFilter, findModelNames } from '../lookups.ts';

/** Creates the unknown models with default limits, and maps each name to its stored spelling. */
export async function ensureModels(
  database: Database,
  names: (string | undefined)[],
): Promise<Map<string, string>> {
  await sql`
    INSERT INTO device_models (model)
    SELECT DISTINCT ON (fold_text(name)) name
    FROM unnest(${[...new Set(names)]}::text[]) WITH ORDINALITY AS names (name, position)
    WHERE name IS NOT NULL AND fold_text(name) NOT IN (SELECT fold_text(model) FROM device_models)
    ORDER BY fold_text(name), position
    ON CONFLICT DO NOTHING
  `.execute(database);
  return findModelNames(database, names);
}

export async function findSerialNosByQrCode(
  database: Database,
  qrCodes: string[],
): Promise<Map<string, string>> {
  const devices = await database
    .selectFrom('devices')
    .select(['qrCode', 'serialNo'])
    .where(buildAnyFilter('qrCode', qrCodes))
    .execute();
  return new Map(devices.map(({ qrCode, serialNo }) => [qrCode, serialNo]));
}

/** Maps "123" to a stored "00123", whose zeros a spreadsheet drops when it saves the file again. */
export async function findZeroPaddedSerialNos(
  database: Database,
  serialNos: string[],
): Promise<Map<string, string>> {
  const { rows } = await sql<{ digits: string; serialNo: string }>`
    SELECT ltrim(serial_no, '0') AS digits, serial_no FROM devices
    WHERE folded_serial_no LIKE '0%'
      AND ltrim(serial_no, '0') = ANY (${serialNos.filter((serialNo) => /^\d+$/.test(serialNo))})
  `.execute(database);
  return new Map(rows.map(({ digits, serialNo }) => [digits, serialNo]));
}
