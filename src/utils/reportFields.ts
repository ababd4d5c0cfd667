import type { PrefillSource, ReportItem, ReportTemplate } from '../types/api';
import { formatNumber } from './numbers';

/** Null means "Not measured". */
export type Answer = string | number | null;
export type AnswerRecord = Record<string, Answer>;

export type ReportField = {
  /** The text as typed, or the chosen option's value. Null means "Not measured". */
  input: string | null;
  /** Set while the input is a prefilled value that the user has not changed. */
  source?: PrefillSource;
  /** The time of a reading whose source is `telemetry`. */
  measuredAt?: string;
  /** Set while the input is one that the server refused. */
  isRejected?: boolean;
};

/** By item key. An item that was neither prefilled nor edited has no entry. */
export type ReportFields = Record<string, ReportField>;

export const NOT_MEASURED_LABEL = 'Not measured';

const MAX_DECIMAL_COUNT = 6;

export function listItems(template: ReportTemplate): ReportItem[] {
  return template.sections.flatMap((section) => section.items);
}

/** "8,412 h", "Replacement due" or "Not measured" */
export function formatAnswer(item: ReportItem, answer: Answer): string {
  if (answer === null) return NOT_MEASURED_LABEL;

  const unitSuffix = item.unit ? ` ${item.unit}` : '';
  if (typeof answer === 'number') {
    return formatNumber(answer, MAX_DECIMAL_COUNT).replace(/\.?0+$/, '') + unitSuffix;
  }
  if (item.kind !== 'choice') return answer || 'None';
  return (item.options.find(({ value }) => value === answer)?.label ?? answer) + unitSuffix;
}
