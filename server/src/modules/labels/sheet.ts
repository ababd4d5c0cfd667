import type { Content } from 'pdfmake';
import { ValidationError } from '../../http/problems.ts';
import { renderDocument } from '../../pdf/renderer.ts';
import { buildInlineText, DEFAULT_FONT } from '../../pdf/text.ts';
import type { Device } from '../devices/schemas.ts';
import { getLabelOrigin, type Paper, SHEET_LAYOUTS, type SheetLayout } from './layouts.ts';

/** pdfmake holds every module of every code in memory. */
export const MAX_LABEL_COUNT = 2000;

/** Also the quiet zone around the code, in points. */
const LABEL_PADDING = 10;
/** pdfmake draws modules in whole points. A longer payload needs more than an A4 label's 88. */
const MAX_PAYLOAD_BYTES = 500;
/** pdfmake encodes each half of a surrogate pair separately, which is not valid UTF-8. */
const SURROGATE_PAIR_PATTERN = /[\u{10000}-\u{10FFFF}]/u;
/** Up to this size a code has so few, large modules that its quiet zone needs one more. */
const SHORT_PAYLOAD_BYTES = 26;
const MAX_CAPTION_LENGTH = 27;
const SERIAL_FONT_SIZES = { min: 6, max: 14 };
/** Average width of a bold capital or digit, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

type LabelDevice = Pick<Device, 'serialNo' | 'qrCode' | 'model'>;

function validatePayload({ serialNo, qrCode }: LabelDevice): void {
  if (Buffer.byteLength(qrCode) <= MAX_PAYLOAD_BYTES && !SURROGATE_PAIR_PATTERN.test(qrCode))
    return;

  const message =
    `The code of device ${serialNo} cannot be printed: ` +
    `it exceeds ${MAX_PAYLOAD_BYTES} bytes or has a character above U+FFFF`;
  throw new ValidationError([{ path: 'qrCode', message }]);
}

function buildCode(qrCode: string, size: number): Content {
  const isShort = Buffer.byteLength(qrCode) <= SHORT_PAYLOAD_BYTES;
  const dimensions = isShort ? { fit: size - LABEL_PADDING, padding: 1 } : { fit: size };
  return { qr: qrCode, eccLevel: 'M', ...dimensions };
}

function buildCaption(text: string, fontSize: number): Content {
  const isTooLong = text.length > MAX_CAPTION_LENGTH;
  const caption = isTooLong ? `${text.slice(0, MAX_CAPTION_LENGTH - 1)}…` : text;
  return { text: buildInlineText(caption), fontSize };
}

/** Never truncated, because it is typed in when the code is damaged. */
function buildSerialNo(serialNo: string, width: number): Content {
  const fittingSize = width / (serialNo.length * CHARACTER_WIDTH_RATIO);
  const fontSize = Math.min(SERIAL_FONT_SIZES.max, Math.max(SERIAL_FONT_SIZES.min, fittingSize));
  return { text: buildInlineText(serialNo), fontSize, bold: true, margin: [0, 3] };
}

function buildLabel(
  device: LabelDevice,
  index: number,
  companyName: string,
  layout: SheetLayout,
): Content {
  const { x, y } = getLabelOrigin(layout, index);
  const codeSize = layout.label.height - 2 * LABEL_PADDING;
  const textWidth = layout.label.width - codeSize - 2.5 * LABEL_PADDING;
  const startsPage = index > 0 && index % (layout.columnCount * layout.rowCount) === 0;

  return {
    pageBreak: startsPage ? 'before' : undefined,
    absolutePosition: { x: x + LABEL_PADDING, y: y + LABEL_PADDING },
    columnGap: LABEL_PADDING,
    columns: [
      { width: codeSize, stack: [buildCode(device.qrCode, codeSize)] },
      {
        width: textWidth,
        stack: [
          buildCaption(companyName, 6),
          buildSerialNo(device.serialNo, textWidth),
          buildCaption(device.model, 7),
        ],
      },
    ],
  };
}

/** Returns a PDF with one QR label per device. */
export function renderLabelSheet(
  devices: LabelDevice[],
  companyName: string,
  paper: Paper,
): Promise<Buffer> {
  devices.forEach(validatePayload);
  const layout = SHEET_LAYOUTS[paper];
  return renderDocument({
    info: { title: 'QR labels', author: companyName },
    pageSize: layout.page,
    pageMargins: 0,
    defaultStyle: { font: DEFAULT_FONT, lineHeight: 0.9 },
    content: devices.map((device, index) => buildLabel(device, index, companyName, layout)),
  });
}
