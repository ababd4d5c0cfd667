import type { DeviceModel, ReportItem, ReportPrefill } from '../types/api';
import { parseNumberInput } from './numbers';
import type { AnswerRecord, ReportFields } from './reportFields';

/** The prefill that needs no server: the ratings of the stored model. */
export function buildModelFields(
  items: ReportItem[],
  model: DeviceModel | undefined,
): ReportFields {
  const ratings: AnswerRecord = model ?? {};
  const fields: ReportFields = {};
  for (const item of items) {
    const rule = item.prefill?.find(({ source }) => source === 'model');
    const rating = rule && ratings[rule.key ?? item.key];
    if (typeof rating === 'number') fields[item.key] = { input: String(rating), source: 'model' };
  }
  return fields;
}

/** @param isCached Omits the telemetry values, which would no longer be live. */
export function buildServerFields(
  { values, telemetryAt }: ReportPrefill,
  isCached: boolean,
): ReportFields {
  const fields: ReportFields = {};
  for (const { key, value, source } of values) {
    const field = { input: String(value), source };
    if (source !== 'telemetry') fields[key] = field;
    else if (!isCached && telemetryAt) fields[key] = { ...field, measuredAt: telemetryAt };
  }
  return fields;
}

/** Recomputes each derived field from its base field, unless the user has edited it. */
export function updateDerivedFields(items: ReportItem[], fields: ReportFields): ReportFields {
  const updatedFields = { ...fields };
  for (const item of items) {
    const rule = item.prefill?.find(({ source }) => source === 'derived');
    const field = fields[item.key];
    if (!rule?.key || (field && field.source !== 'derived')) continue;

    const base = parseNumberInput(fields[rule.key]?.input ?? '');
    if (base.kind !== 'number') {
      delete updatedFields[item.key];
      continue;
    }
    const input = String(Math.round(base.value + (rule.offset ?? 0)));
    // An unchanged field keeps its identity, so that its component is not rendered again.
    if (input !== field?.input) updatedFields[item.key] = { input, source: 'derived' };
  }
  return updatedFields;
}
