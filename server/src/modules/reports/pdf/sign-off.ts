import { line } from 'd3-shape';
import type { Column, Content } from 'pdfmake/interfaces.js';
import { buildInlineText } from '../../../pdf/text.ts';
import { formatDate } from '../../../utils/dates.ts';
import { type Signature, SIGNATURE_CANVAS } from '../schemas.ts';
import { COLORS, getColumnWidth } from './style.ts';
import type { PdfInput } from './types.ts';

const SIGNATURE_WIDTH = 140;

function drawSignature({ strokes }: Signature): Content {
  const { width, height } = SIGNATURE_CANVAS;
  const pathData = strokes.map((stroke) => line()(stroke.map(({ x, y }) => [x, y]))).join('');
  const path = `<path d="${pathData}" fill="none" stroke="${COLORS.brand}" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>`;
  return { svg: `<svg viewBox="0 0 ${width} ${height}">${path}</svg>`, width: SIGNATURE_WIDTH };
}

function buildParty(role: string, name: string, date: string): Column {
  return {
    width: getColumnWidth(3),
    stack: [
      { text: role, style: 'caption' },
      { text: buildInlineText(name), style: 'value' },
      formatDate(date),
    ],
  };
}

export function buildSignOff({ authorName, signature, submitDate }: PdfInput): Content {
  const columns = [buildParty('Serviced by', authorName, submitDate)];
  if (signature) {
    columns.push(
      buildParty('Signed for the customer by', signature.signerName, submitDate),
      drawSignature(signature),
    );
  }
  return { unbreakable: true, stack: [{ text: 'Sign-off', style: 'heading' }, { columns }] };
}
