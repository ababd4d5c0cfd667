import type { Content, CustomTableLayout, TableCell } from 'pdfmake';
import { buildInlineText, splitIntoFontRuns } from '../../../pdf/text.ts';
import type { ReportAnswers } from '../answers.ts';
import type { ReportItem, ReportSection } from '../template-schemas.ts';
import { REPORT_ITEMS } from '../template.ts';
import { isFinding } from './findings.ts';
import { COLORS, getColumnWidth, TONES } from './style.ts';
import { formatAnswer } from './formats.ts';

const NUMBER_WIDTH = 17;
const LABEL_WIDTH = 140;
const VALUE_WIDTH = getColumnWidth(2) - NUMBER_WIDTH - LABEL_WIDTH;
/** A longer value is printed below its label. */
const MAX_INLINE_VALUE_LENGTH = 20;

const TABLE_LAYOUT: CustomTableLayout = {
  hLineWidth: () => 0.5,
  hLineColor: () => COLORS.border,
  vLineWidth: () => 0,
  paddingLeft: () => 0,
  paddingRight: () => 0,
  paddingTop: () => 2.5,
  paddingBottom: () => 2.5,
};

function buildItemNumber(item: ReportItem): Content {
  const itemNumber = REPORT_ITEMS.findIndex(({ key }) => key === item.key) + 1;
  return { text: String(itemNumber), color: COLORS.secondaryText };
}

function buildRow(item: ReportItem, answers: ReportAnswers): TableCell[] {
  const text = formatAnswer(item, answers[item.key]);
  const value = {
    text: buildInlineText(text),
    bold: answers[item.key] !== null,
    color: isFinding(item, answers) ? TONES.error.text : COLORS.text,
  };
  if (text.length > MAX_INLINE_VALUE_LENGTH) {
    return [buildItemNumber(item), { stack: [item.label, value], colSpan: 2 }, ''];
  }
  return [buildItemNumber(item), item.label, { ...value, alignment: 'right' }];
}

function buildTable(items: ReportItem[], answers: ReportAnswers): Content {
  return {
    layout: TABLE_LAYOUT,
    table: {
      widths: [NUMBER_WIDTH, LABEL_WIDTH, VALUE_WIDTH],
      body: items.map((item) => buildRow(item, answers)),
    },
  };
}

/** Takes the full width, and may continue on the next page. */
function buildParagraph(item: ReportItem, answers: ReportAnswers): Content {
  const text = formatAnswer(item, answers[item.key]).replaceAll(/(\r?\n\s*){2,}/g, '\n\n');
  return [
    {
      marginTop: 3,
      columnGap: 0,
      columns: [{ width: NUMBER_WIDTH, stack: [buildItemNumber(item)] }, item.label],
    },
    { text: splitIntoFontRuns(text || 'None'), bold: true, margin: [NUMBER_WIDTH, 2, 0, 0] },
  ];
}

export function buildAnswerSection(
  { title, items }: ReportSection,
  answers: ReportAnswers,
): Content {
  const rowItems = items.filter((item) => item.kind !== 'paragraph');
  const paragraphItems = items.filter((item) => item.kind === 'paragraph');
  const middleIndex = Math.ceil(rowItems.length / 2);
  const tables = [
    buildTable(rowItems.slice(0, middleIndex), answers),
    buildTable(rowItems.slice(middleIndex), answers),
  ];
  return [
    { unbreakable: true, stack: [{ text: title, style: 'heading' }, { columns: tables }] },
    ...paragraphItems.map((item) => buildParagraph(item, answers)),
  ];
}
