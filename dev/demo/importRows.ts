import type { ApiSession } from '../environment/apiSession';

type Cell = string | number;

function formatCsvLine(cells: Cell[]): string {
  return cells.map((cell) => `"${String(cell).replaceAll('"', '""')}"`).join(',');
}

/** Uploads `rows`, which all have the same keys in the same order, as a CSV import of `kind`. */
export async function importRows(
  admin: ApiSession,
  kind: string,
  rows: Record<string, Cell>[],
): Promise<void> {
  const lines = [Object.keys(rows[0] ?? {}), ...rows.map((row) => Object.values(row))];
  const formData = new FormData();
  formData.append('file', new Blob([lines.map(formatCsvLine).join('\n')]), `${kind}.csv`);
  await admin.call('POST', `/admin/imports/${kind}`, formData);
}
