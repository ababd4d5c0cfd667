import type { Alert, AlertType } from '../types/api';
import { ALERT_TYPES } from './alertTypes';
import { formatDate, getToday } from './dates';
import { formatNumber } from './numbers';
import { joinDetails } from './text';

export const CONTROLLER_CAUSE = 'Reported by the controller';

/** "104" or "6.98": two decimals below 10, so that a pressure does not round to its own limit. */
export function formatAlertNumber(value: number): string {
  return formatNumber(value, Math.abs(value) < 10 ? 2 : 1).replace(/\.?0+$/, '');
}

/** "104 °C" */
export function formatAlertValue(type: AlertType, value: number): string {
  return `${formatAlertNumber(value)} ${ALERT_TYPES[type].unit}`;
}

export function getLimitLabel(type: AlertType): string {
  return type === 'maintenance' ? 'Service at' : 'Limit';
}

export function isAlertOverdue({ status, dueDate }: Pick<Alert, 'status' | 'dueDate'>): boolean {
  return status !== 'cleared' && dueDate !== null && dueDate < getToday();
}

/** Returns "104 °C" and "limit 100 °C". A part that the alert lacks is empty. */
export function getAlertCauseParts({ type, status, measuredValue, limitValue, dueDate }: Alert): {
  finding: string;
  limit: string;
} {
  const limitLabel = getLimitLabel(type).toLowerCase();
  return {
    finding: joinDetails(
      dueDate &&
        `${isAlertOverdue({ status, dueDate }) ? 'Overdue since' : 'Due'} ${formatDate(dueDate)}`,
      measuredValue !== null && formatAlertValue(type, measuredValue),
    ),
    limit: limitValue === null ? '' : `${limitLabel} ${formatAlertValue(type, limitValue)}`,
  };
}

/** "104 °C · limit 100 °C" or "Due 19 Jan 2027" */
export function describeAlertCause(alert: Alert): string {
  const { finding, limit } = getAlertCauseParts(alert);
  return joinDetails(finding, limit) || CONTROLLER_CAUSE;
}
