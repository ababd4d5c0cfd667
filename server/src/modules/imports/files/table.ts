/** A CSV file holds only strings. */
export type Cell = string | number | boolean | Date;

/** A row with at least one value. Blank cells are null. */
export type TableRow = {
  /** As a spreadsheet shows it: from 1, counting blank rows. */
  rowNumber: number;
  cells: (Cell | null)[];
};

export function formatCell(cell: Cell): string {
  return cell instanceof Date ? String(cell.toJSON()).replace('T00:00:00.000Z', '') : String(cell);
}
