import type { Answer } from '../answers.ts';
import type { ReportItem } from '../template-schemas.ts';

const quantityFormat = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 6,
  signDisplay: 'negative',
});
const moneyFormat = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** "8,412 h" */
export function formatQuantity(value: number, unit = ''): string {
  return `${quantityFormat.format(value)} ${unit}`.trim();
}

/** "33,805.80 CNY" */
export function formatMoney(amount: number, currency: string): string {
  return `${moneyFormat.format(amount)} ${currency}`;
}

export function formatAnswer(item: ReportItem, answer: Answer = null): string {
  if (answer === null) return 'Not measured';
  if (typeof answer === 'number') return formatQuantity(answer, item.unit);
  if (item.kind !== 'choice') return answer;

  const label = item.options.find((option) => option.value === answer)?.label ?? answer;
  return item.unit ? `${label} ${item.unit}` : label;
}
