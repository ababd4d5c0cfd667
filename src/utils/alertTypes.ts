import type { ActiveAlert, AlertStatus, AlertType } from '../types/api';
import type { Presentation } from '../types/presentation';
import type { Metric } from './metrics';

type AlertPresentation = Presentation & {
  /** The unit of `measuredValue` and `limitValue`. */
  unit?: string;
  /** The reading that the rule watches. */
  metric?: Metric;
};

export const ALERT_TYPES: Record<AlertType, AlertPresentation> = {
  high_temp: {
    label: 'High temperature',
    icon: 'thermometer',
    tone: 'error',
    unit: '°C',
    metric: 'tempC',
  },
  overcurrent: {
    label: 'Overcurrent',
    icon: 'flash',
    tone: 'error',
    unit: 'A',
    metric: 'currentA',
  },
  fault: { label: 'Fault', icon: 'warning', tone: 'error' },
  overload: {
    label: 'Compressor overload',
    icon: 'barbell',
    tone: 'error',
    unit: 'A',
    metric: 'currentA',
  },
  inverter_overheat: { label: 'Inverter overheating', icon: 'flame', tone: 'error', unit: '°C' },
  low_air: {
    label: 'Insufficient air volume',
    icon: 'trending-down',
    tone: 'warning',
    unit: 'bar',
    metric: 'pressureBar',
  },
  low_freq: {
    label: 'Low frequency',
    icon: 'pulse',
    tone: 'warning',
    unit: 'Hz',
    metric: 'freqHz',
  },
  filter_block: { label: 'Air-filter blockage', icon: 'funnel', tone: 'warning' },
  maintenance: { label: 'Maintenance reminder', icon: 'calendar', tone: 'info', unit: 'h' },
  inspection: { label: 'Inspection alert', icon: 'clipboard', tone: 'info' },
};

export const ALERT_STATUSES: Record<AlertStatus, Presentation> = {
  open: { label: 'Open', icon: 'alert-circle', tone: 'error' },
  acknowledged: { label: 'Acknowledged', icon: 'checkmark-circle', tone: 'info' },
  cleared: { label: 'Cleared', icon: 'checkmark-done', tone: 'success' },
};

export function getAlertTitle(alert: Pick<ActiveAlert, 'type' | 'faultCode'>): string {
  const { label } = ALERT_TYPES[alert.type];
  return alert.faultCode ? `${label} ${alert.faultCode}` : label;
}

/** True for an alert about the machine's readings, and false for a due-date reminder. */
export function isConditionAlert({ type }: ActiveAlert): boolean {
  return type !== 'maintenance' && type !== 'inspection';
}

export function hasMetricAlert(activeAlerts: ActiveAlert[], metric: Metric): boolean {
  return activeAlerts.some((alert) => ALERT_TYPES[alert.type].metric === metric);
}
