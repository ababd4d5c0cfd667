import type { Alert } from '../types/api';
import { ALERT_TYPES } from './alertTypes';
import { formatDate } from './dates';
import { formatNumber } from './numbers';
import { joinDetails } from './text';

function formatQuantity(value: number, unit: string | undefined): string {
  return `${formatNumber(value, 1).replace(/\.0$/, '')} ${unit}`;
}

/** "104 °C · limit 100 °C" or "Due 19 Jan 2027" */
export function describeAlertCause({ type, measuredValue, limitValue, dueDate }: Alert): string {
  const { unit } = ALERT_TYPES[type];
  const limitLabel = type === 'maintenance' ? 'service at' : 'limit';
  const cause = joinDetails(
    dueDate && `Due ${formatDate(dueDate)}`,
    measuredValue !== null && formatQuantity(measuredValue, unit),
    limitValue !== null && `${limitLabel} ${formatQuantity(limitValue, unit)}`,
  );
  return cause || 'Reported by the controller';
}
