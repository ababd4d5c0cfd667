import { OPTION_LABELS, type OptionValue } from './options.ts';
import type {
  ChoiceItem,
  NumberItem,
  ReportItem,
  ReportSection,
  ReportTemplate,
} from './template-schemas.ts';

/** Stored with each report. Increment it when an item's key, range or options change. */
export const TEMPLATE_VERSION = 1;

const CURRENCY_PLACEHOLDER = '{currency}';
const PRESSURE = { unit: 'bar', max: 45, typical: { min: 5, max: 16 } };

const PREVIOUS = { source: 'previous' } as const;
const MODEL = { source: 'model' } as const;
const CUSTOMER_PHONE = { source: 'customer', key: 'contactPhone' } as const;
const TELEMETRY = { source: 'telemetry' } as const;

function defineNumber(
  key: string,
  label: string,
  rules: Partial<NumberItem> & { max: number },
): NumberItem {
  return { kind: 'number', key, label, min: 0, ...rules };
}

function defineChoice(
  key: string,
  label: string,
  values: OptionValue[],
  rules: Partial<ChoiceItem> = {},
): ChoiceItem {
  const options = values.map((value) => ({ value, label: OPTION_LABELS[value] }));
  return { kind: 'choice', key, label, options, ...rules };
}

const STATION_ITEMS: ReportItem[] = [
  {
    kind: 'text',
    key: 'siteContactName',
    label: 'Site contact',
    minLength: 1,
    maxLength: 80,
    prefill: [PREVIOUS],
  },
  {
    kind: 'phone',
    key: 'siteContactPhone',
    label: 'Contact phone',
    minLength: 1,
    maxLength: 40,
    prefill: [PREVIOUS, CUSTOMER_PHONE],
  },
  {
    kind: 'text',
    key: 'stationLocation',
    label: 'Compressor room location',
    minLength: 1,
    maxLength: 200,
    prefill: [PREVIOUS],
  },
  defineChoice('serviceType', 'Type of service', ['initial', 'minor', 'major', 'overhaul']),
  defineNumber('compressorCount', 'Compressors in the station', {
    min: 1,
    max: 50,
    isInteger: true,
    prefill: [PREVIOUS],
  }),
  defineNumber('ratedPowerKw', 'Rated power', {
    unit: 'kW',
    max: 2000,
    typical: { min: 4, max: 355 },
    prefill: [PREVIOUS, MODEL],
  }),
  defineNumber('ratedPressureBar', 'Rated pressure', { ...PRESSURE, prefill: [PREVIOUS, MODEL] }),
  defineNumber('ratedFlowM3PerMin', 'Rated air delivery', {
    unit: 'm³/min',
    max: 400,
    typical: { min: 0.5, max: 70 },
    prefill: [PREVIOUS, MODEL],
  }),
  defineNumber('receiverVolumeL', 'Air tank volume', {
    unit: 'L',
    max: 100_000,
    prefill: [PREVIOUS],
  }),
  defineChoice('dryerType', 'Dryer', ['none', 'refrigerated', 'desiccant', 'membrane'], {
    prefill: [PREVIOUS],
  }),
  defineChoice(
    'ambientTemperatureRange',
    'Room temperature',
    ['below_5', 'from_5_to_30', 'from_30_to_40', 'above_40'],
    { unit: '°C' },
  ),
  defineChoice('ventilationCondition', 'Ventilation and dust', ['good', 'fair', 'poor']),
];

const VALUE_ITEMS: ReportItem[] = [
  defineNumber('annualRunHours', 'Running hours per year', {
    unit: 'h',
    max: 8784,
    prefill: [PREVIOUS],
  }),
  defineNumber('tariffPerKwh', 'Electricity price', {
    unit: `${CURRENCY_PLACEHOLDER} per kWh`,
    max: 10_000,
    prefill: [PREVIOUS],
  }),
  defineNumber('averagePowerPercent', 'Average load', {
    unit: '%',
    max: 130,
    typical: { min: 40, max: 110 },
    prefill: [PREVIOUS],
  }),
  defineNumber('separatorPressureDropBeforeBar', 'Separator pressure drop before', {
    unit: 'bar',
    max: 3,
    typical: { min: 0.1, max: 1.2 },
    isNullable: true,
  }),
  defineNumber('separatorPressureDropAfterBar', 'Separator pressure drop after', {
    unit: 'bar',
    max: 3,
    typical: { min: 0.1, max: 0.7 },
    isNullable: true,
  }),
  defineNumber('pressureSetpointBeforeBar', 'Pressure setting before', {
    ...PRESSURE,
    prefill: [{ source: 'previous', key: 'pressureSetpointAfterBar' }],
  }),
  defineNumber('pressureSetpointAfterBar', 'Pressure setting after', {
    ...PRESSURE,
    prefill: [PREVIOUS],
  }),
  defineNumber('leakRateBeforePercent', 'Air leakage before', {
    unit: '%',
    max: 100,
    typical: { min: 0, max: 35 },
    isNullable: true,
  }),
  defineNumber('leakRateAfterPercent', 'Air leakage after', {
    unit: '%',
    max: 100,
    typical: { min: 0, max: 30 },
    isNullable: true,
  }),
  defineNumber('serviceCost', 'Cost of this service', {
    unit: CURRENCY_PLACEHOLDER,
    max: 1_000_000_000,
  }),
];

export const OPERATION_ITEMS: ReportItem[] = [
  defineNumber('runHours', 'Total running hours', {
    unit: 'h',
    max: 300_000,
    prefill: [TELEMETRY],
  }),
  defineNumber('loadedHours', 'Loaded hours', {
    unit: 'h',
    max: 300_000,
    typicalRelation: { operator: 'at_most', key: 'runHours' },
    isNullable: true,
  }),
  defineNumber('dischargePressureBar', 'Discharge pressure', { ...PRESSURE, prefill: [TELEMETRY] }),
  defineNumber('dischargeTemperatureC', 'Discharge temperature', {
    unit: '°C',
    max: 150,
    typical: { min: 70, max: 100 },
    prefill: [TELEMETRY],
  }),
  defineNumber('motorCurrentA', 'Motor current', { unit: 'A', max: 3000, prefill: [TELEMETRY] }),
  defineNumber('supplyVoltageV', 'Supply voltage', { unit: 'V', max: 15_000 }),
  defineNumber('outputFrequencyHz', 'Inverter frequency', {
    unit: 'Hz',
    max: 600,
    isNullable: true,
    prefill: [TELEMETRY],
  }),
  defineNumber('vibrationMmPerS', 'Vibration', {
    unit: 'mm/s',
    max: 100,
    typical: { min: 0, max: 7 },
    isNullable: true,
  }),
  defineChoice('oilLevel', 'Oil level', ['low', 'normal', 'high']),
  defineChoice('coolerCondition', 'Cooler and fan', ['clean', 'cleaned', 'fouled', 'damaged']),
  defineChoice('safetyTestResult', 'Safety valve and emergency stop', [
    'pass',
    'fail',
    'not_tested',
  ]),
  defineChoice('condensateDrainStatus', 'Condensate drain', ['working', 'faulty', 'not_fitted']),
  defineChoice(
    'dewPointRange',
    'Dryer dew point',
    ['below_minus_20', 'from_minus_20_to_3', 'from_3_to_10', 'above_10'],
    { unit: '°C', isNullable: true },
  ),
  defineChoice('overallCondition', 'Overall condition', [
    'normal',
    'attention_required',
    'out_of_service',
  ]),
];

const CONSUMABLE_ITEMS: ReportItem[] = [
  defineChoice('airFilterAction', 'Air filter', [
    'inspected',
    'cleaned',
    'replaced',
    'replacement_due',
  ]),
  defineChoice('oilFilterAction', 'Oil filter', ['inspected', 'replaced', 'replacement_due']),
  defineChoice('oilSeparatorAction', 'Oil separator', ['inspected', 'replaced', 'replacement_due']),
  defineChoice('lubricantAction', 'Compressor oil', [
    'inspected',
    'replenished',
    'replaced',
    'replacement_due',
  ]),
  defineChoice(
    'lubricantType',
    'Oil type',
    ['mineral', 'semi_synthetic', 'synthetic', 'food_grade'],
    { prefill: [PREVIOUS] },
  ),
  defineNumber('lubricantAddedL', 'Oil added', { unit: 'L', max: 600 }),
  defineChoice('lineFilterAction', 'Line filter elements', [
    'inspected',
    'replaced',
    'replacement_due',
    'not_fitted',
  ]),
  defineChoice('transmissionAction', 'Belts or coupling', [
    'inspected',
    'adjusted',
    'replaced',
    'replacement_due',
    'not_fitted',
  ]),
  defineNumber('nextServiceRunHours', 'Next service at', {
    unit: 'h',
    max: 320_000,
    typicalRelation: { operator: 'above', key: 'runHours' },
    prefill: [{ source: 'derived', key: 'runHours', offset: 2000 }],
  }),
  {
    kind: 'paragraph',
    key: 'recommendations',
    label: 'Other parts used and advice',
    minLength: 0,
    maxLength: 2000,
  },
];

const SECTIONS: ReportSection[] = [
  { title: 'Station basics', shortTitle: 'Station', items: STATION_ITEMS },
  { title: 'Maintenance value', shortTitle: 'Value', items: VALUE_ITEMS },
  { title: 'Operating status', shortTitle: 'Operation', items: OPERATION_ITEMS },
  { title: 'Consumables', shortTitle: 'Consumables', items: CONSUMABLE_ITEMS },
];

export const REPORT_ITEMS = SECTIONS.flatMap((section) => section.items);

/** Returns the descriptors, with `currency` in the units of monetary items. */
export function buildTemplate(currency: string): ReportTemplate {
  const sections = SECTIONS.map((section) => ({
    ...section,
    items: section.items.map((item) => ({
      ...item,
      unit: item.unit?.replace(CURRENCY_PLACEHOLDER, currency),
    })),
  }));
  return { version: TEMPLATE_VERSION, sections };
}
