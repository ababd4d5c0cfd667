import { execFileSync } from 'node:child_process';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { getLabelOrigin, SHEET_LAYOUTS } from '../../src/modules/labels/layouts.ts';

const PRINTER_DPI = 300;

/** Rasterizes the area of the label at `index`, and returns the payload of its QR code. */
export async function decodeLabel(pdf, index, paper = 'a4') {
  const layout = SHEET_LAYOUTS[paper];
  const { x, y } = getLabelOrigin(layout, index);
  const pageNumber = Math.floor(index / (layout.columnCount * layout.rowCount)) + 1;
  const area = { '-x': x, '-y': y, '-W': layout.label.width, '-H': layout.label.height };
  const areaArguments = Object.entries(area).flatMap(([flag, points]) => [
    flag,
    Math.round((points * PRINTER_DPI) / 72),
  ]);

  const renderArguments = ['-png', '-singlefile', '-r', PRINTER_DPI, '-f', pageNumber];
  const png = execFileSync('pdftoppm', [...renderArguments, ...areaArguments, '-'].map(String), {
    input: pdf,
  });
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
