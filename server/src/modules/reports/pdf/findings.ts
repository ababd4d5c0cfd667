import type { ReportAnswers } from '../answers.ts';
import { FINDING_OPTIONS } from '../options.ts';
import type { ReportItem } from '../template-schemas.ts';
import { OPERATION_ITEMS } from '../template.ts';
import { formatAnswer, formatQuantity } from './formats.ts';

/** True for an adverse option, and for an operating measurement outside its typical range. */
export function isFinding(item: ReportItem, answers: ReportAnswers): boolean {
  const answer = answers[item.key];
  if (item.kind === 'choice') return FINDING_OPTIONS.some((option) => option === answer);
  if (item.kind !== 'number' || !item.typical || typeof answer !== 'number') return false;

  const isMeasurement = OPERATION_ITEMS.some(({ key }) => key === item.key);
  return isMeasurement && (answer < item.typical.min || answer > item.typical.max);
}

/** "Discharge temperature: 104 °C (usual: 70–100 °C)" */
export function describeFinding(item: ReportItem, answers: ReportAnswers): string {
  const finding = `${item.label}: ${formatAnswer(item, answers[item.key])}`;
  if (item.kind !== 'number' || !item.typical) return finding;
  return `${finding} (usual: ${item.typical.min}–${formatQuantity(item.typical.max, item.unit)})`;
}
