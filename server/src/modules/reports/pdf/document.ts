import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces.js';
import { renderDocument } from '../../../pdf/renderer.ts';
import { buildInlineText, DEFAULT_FONT } from '../../../pdf/text.ts';
import { formatDate } from '../../../utils/dates.ts';
import { buildTemplate } from '../template.ts';
import { buildAnswerSection } from './answer-sections.ts';
import { buildHistoryCharts } from './chart.ts';
import { buildSignOff } from './sign-off.ts';
import { COLORS, COLUMN_GAP, CONTENT_WIDTH, PAGE_MARGIN, PAGE_WIDTH, STYLES } from './style.ts';
import { buildEstimateNotes, buildSummary, buildVisitDetails } from './summary.ts';
import type { PdfInput } from './types.ts';

const SIDE_COLUMN_WIDTH = 90;
const MAIN_COLUMN_WIDTH = CONTENT_WIDTH - COLUMN_GAP - SIDE_COLUMN_WIDTH;

function buildTitle({ id, serviceCompanyName, submitDate }: PdfInput): Content {
  return {
    columns: [
      {
        width: MAIN_COLUMN_WIDTH,
        stack: [
          { text: buildInlineText(serviceCompanyName), style: 'value', color: COLORS.primary },
          { text: 'Maintenance report', style: 'title' },
        ],
      },
      {
        alignment: 'right',
        marginTop: 14,
        stack: [
          { text: formatDate(submitDate), style: 'value' },
          { text: `Reference ${id.slice(0, 8).toUpperCase()}`, style: 'caption' },
        ],
      },
    ],
  };
}

function buildFooter(input: PdfInput, pageNumber: number, pageCount: number): Content {
  const details = [input.device.serialNo, formatDate(input.submitDate)];
  return {
    style: 'caption',
    margin: [PAGE_MARGIN, 10, PAGE_MARGIN, 0],
    columns: [
      { width: MAIN_COLUMN_WIDTH, text: buildInlineText(details.join(' · ')) },
      { text: `Page ${pageNumber} of ${pageCount}`, alignment: 'right' },
    ],
  };
}

function buildDocument(input: PdfInput): TDocumentDefinitions {
  const { sections } = buildTemplate(input.currency);
  return {
    info: {
      title: `Maintenance report ${input.device.serialNo}`,
      author: input.serviceCompanyName,
    },
    language: 'en',
    pageSize: 'A4',
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, 48],
    defaultStyle: {
      font: DEFAULT_FONT,
      fontSize: 9,
      lineHeight: 0.96,
      color: COLORS.text,
      columnGap: COLUMN_GAP,
    },
    styles: STYLES,
    background: () => ({
      canvas: [
        {
          type: 'rect',
          x: 0,
          y: 0,
          w: PAGE_WIDTH,
          h: 12,
          linearGradient: [COLORS.brand, COLORS.primary],
        },
      ],
    }),
    footer: (pageNumber, pageCount) => buildFooter(input, pageNumber, pageCount),
    content: [
      buildTitle(input),
      buildVisitDetails(input),
      buildSummary(input),
      buildHistoryCharts(input),
      buildEstimateNotes(input),
      ...sections.map((section) => buildAnswerSection(section, input.answers)),
      buildSignOff(input),
    ],
  };
}

export function renderPdf(input: PdfInput): Promise<Buffer> {
  return renderDocument(buildDocument(input));
}
