import type { Column, Content } from 'pdfmake/interfaces.js';
import { buildInlineText } from '../../../pdf/text.ts';
import { addDays, formatDate } from '../../../utils/dates.ts';
import { getNumberAnswer, type ReportAnswers } from '../answers.ts';
import {
  estimateValue,
  LEAK_SAVING_FACTOR,
  MAX_PRESSURE_SAVING_FRACTION,
  MAX_SAVING_FRACTION,
  POWER_FRACTION_PER_BAR,
} from '../estimate.ts';
import { REPORT_ITEMS } from '../template.ts';
import { describeFinding, isFinding } from './findings.ts';
import { COLORS, getColumnWidth, type Tone, TONES } from './style.ts';
import { formatAnswer, formatMoney, formatQuantity } from './formats.ts';
import type { PdfInput } from './types.ts';

const CONDITION_TONES: Record<string, Tone> = {
  normal: TONES.success,
  attention_required: TONES.warning,
  out_of_service: TONES.error,
};

function formatAnswerByKey(answers: ReportAnswers, key: string): string {
  const item = REPORT_ITEMS.find((candidate) => candidate.key === key);
  if (!item) throw new Error(`The report template has no item with key ${key}`);
  return formatAnswer(item, answers[key]);
}

function buildDetail(label: string, value: string, note: string): Column {
  return {
    width: getColumnWidth(3),
    stack: [
      { text: label, style: 'caption' },
      { text: buildInlineText(value), style: 'value' },
      { text: buildInlineText(note) },
    ],
  };
}

export function buildVisitDetails({ device, answers, authorName }: PdfInput): Content {
  return {
    marginTop: 14,
    columns: [
      buildDetail(
        'Customer',
        device.companyName ?? 'Not assigned',
        formatAnswerByKey(answers, 'stationLocation'),
      ),
      buildDetail('Compressor', device.serialNo, `Model ${device.model}`),
      buildDetail(
        'Service engineer',
        authorName,
        `${formatAnswerByKey(answers, 'serviceType')} service at ${formatAnswerByKey(answers, 'runHours')}`,
      ),
    ],
  };
}

function buildTile(tone: Tone, label: string, value: string, note: string): Column {
  const cell: Content = {
    stack: [{ text: label, fontSize: 8 }, { text: value, fontSize: 14, bold: true }, note],
    color: tone.text,
    fillColor: tone.tint,
    margin: [10, 7, 6, 7],
  };
  return {
    width: getColumnWidth(3),
    layout: 'noBorders',
    table: { widths: [getColumnWidth(3)], body: [[cell]] },
  };
}

function buildConditionTile(answers: ReportAnswers, findingCount: number): Column {
  return buildTile(
    CONDITION_TONES[String(answers.overallCondition)] ?? TONES.neutral,
    'Overall condition',
    formatAnswerByKey(answers, 'overallCondition'),
    findingCount === 1 ? '1 finding' : `${findingCount || 'No'} findings`,
  );
}

function buildSavingTile({ answers, currency }: PdfInput): Column {
  const { annualSaving, paybackMonths } = estimateValue(answers);
  return buildTile(
    TONES.info,
    annualSaving < 0 ? 'Estimated extra cost per year' : 'Estimated saving per year',
    formatMoney(Math.abs(annualSaving), currency),
    paybackMonths === undefined
      ? 'In electricity'
      : `Payback in ${formatQuantity(paybackMonths, 'months')}`,
  );
}

function buildNextServiceTile({ answers, device, submitDate }: PdfInput): Column {
  return buildTile(
    TONES.neutral,
    'Next service',
    formatDate(addDays(submitDate, device.maintenanceIntervalDays)),
    `or at ${formatAnswerByKey(answers, 'nextServiceRunHours')}, if sooner`,
  );
}

function buildList(title: string, lines: string[]): Column {
  return {
    width: getColumnWidth(2),
    stack: [
      { text: title, style: 'heading' },
      lines.length > 0
        ? { ul: lines, markerColor: COLORS.primary }
        : { text: 'None', color: COLORS.secondaryText },
    ],
  };
}

export function buildSummary(input: PdfInput): Content {
  const { answers } = input;
  const findings = REPORT_ITEMS.filter((item) => isFinding(item, answers)).map((item) =>
    describeFinding(item, answers),
  );
  const replacedParts = REPORT_ITEMS.filter((item) => answers[item.key] === 'replaced').map(
    (item) => item.label,
  );
  return [
    {
      marginTop: 16,
      columns: [
        buildConditionTile(answers, findings.length),
        buildSavingTile(input),
        buildNextServiceTile(input),
      ],
    },
    { columns: [buildList('Findings', findings), buildList('Parts replaced', replacedParts)] },
  ];
}

function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function buildEstimateNotes({ answers, currency }: PdfInput): Content {
  const { annualEnergyKwh, annualSavingKwh } = estimateValue(answers);
  const energyUse = formatQuantity(Math.round(annualEnergyKwh), 'kWh');
  const energyChange = formatQuantity(Math.round(Math.abs(annualSavingKwh)), 'kWh');
  const tariff = formatQuantity(getNumberAnswer(answers, 'tariffPerKwh'), currency);
  const calculation = [
    `At ${formatAnswerByKey(answers, 'ratedPowerKw')}, ${getNumberAnswer(answers, 'averagePowerPercent')}% load`,
    `and ${formatAnswerByKey(answers, 'annualRunHours')} a year, the compressor uses about ${energyUse}.`,
    `The changes in pressure and leakage ${annualSavingKwh < 0 ? 'add' : 'save'} about`,
    `${energyChange} a year, priced at ${tariff} per kWh.`,
  ];
  const assumptions = [
    'This is an estimate, not a measurement. Assumptions: each bar of pressure costs about',
    `${formatPercent(POWER_FRACTION_PER_BAR)} of power (US Department of Energy rule of thumb),`,
    `up to ${formatPercent(MAX_PRESSURE_SAVING_FRACTION)}. A change in leakage counts at`,
    `${formatPercent(LEAK_SAVING_FACTOR)}, because an unloaded compressor still draws power.`,
    `The saving is limited to ${formatPercent(MAX_SAVING_FRACTION)} of the annual energy.`,
    'A value that was not measured both before and after the service contributes nothing.',
  ];
  return {
    unbreakable: true,
    stack: [
      { text: 'How the value is estimated', style: 'heading' },
      calculation.join(' '),
      { text: assumptions.join(' '), style: 'caption', marginTop: 4 },
    ],
  };
}
