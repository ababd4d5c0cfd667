const POINTS_PER_INCH = 72;
const POINTS_PER_MM = POINTS_PER_INCH / 25.4;

export type Paper = 'a4' | 'letter';

type Size = { width: number; height: number };

/** A grid of adhesive labels, centred on the page. Lengths are in PDF points. */
export type SheetLayout = {
  page: Size;
  label: Size;
  columnCount: number;
  rowCount: number;
  columnGap: number;
};

export const SHEET_LAYOUTS: Record<Paper, SheetLayout> = {
  a4: {
    page: { width: 210 * POINTS_PER_MM, height: 297 * POINTS_PER_MM },
    label: { width: 63.5 * POINTS_PER_MM, height: 38.1 * POINTS_PER_MM },
    columnCount: 3,
    rowCount: 7,
    columnGap: 2.5 * POINTS_PER_MM,
  },
  letter: {
    page: { width: 8.5 * POINTS_PER_INCH, height: 11 * POINTS_PER_INCH },
    label: { width: 4 * POINTS_PER_INCH, height: 2 * POINTS_PER_INCH },
    columnCount: 2,
    rowCount: 5,
    columnGap: (3 / 16) * POINTS_PER_INCH,
  },
};

/** Returns the top left corner of the label at `index`, on that label's page. */
export function getLabelOrigin(
  { page, label, columnCount, rowCount, columnGap }: SheetLayout,
  index: number,
): { x: number; y: number } {
  const columnIndex = index % columnCount;
  const rowIndex = Math.floor(index / columnCount) % rowCount;
  const gridWidth = columnCount * label.width + (columnCount - 1) * columnGap;
  return {
    x: (page.width - gridWidth) / 2 + columnIndex * (label.width + columnGap),
    y: (page.height - rowCount * label.height) / 2 + rowIndex * label.height,
  };
}
