import { formatDate } from '../../utils/dates.ts';
import type { NewAlert } from './lifecycle.ts';
import type { AlertType } from './schemas.ts';

const ALERT_TEXTS: Record<AlertType, { title: string; unit?: string }> = {
  maintenance: { title: 'Maintenance reminder', unit: 'h' },
  low_air: { title: 'Insufficient air volume', unit: 'bar' },
  high_temp: { title: 'High temperature', unit: '°C' },
  overcurrent: { title: 'Overcurrent', unit: 'A' },
  low_freq: { title: 'Low frequency', unit: 'Hz' },
  inverter_overheat: { title: 'Inverter overheating', unit: '°C' },
  filter_block: { title: 'Air-filter blockage' },
  overload: { title: 'Compressor overload', unit: 'A' },
  inspection: { title: 'Inspection alert' },
  fault: { title: 'Fault' },
};

const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });

export function getAlertTitle({ type, faultCode }: NewAlert): string {
  const { title } = ALERT_TEXTS[type];
  return faultCode ? `${title} ${faultCode}` : title;
}

export function describeAlertCause({ type, measuredValue, limitValue, dueDate }: NewAlert): string {
  const causes: string[] = [];
  if (dueDate) causes.push(`Due ${formatDate(dueDate)}`);
  if (typeof measuredValue === 'number' && typeof limitValue === 'number') {
    const { unit } = ALERT_TEXTS[type];
    const limitLabel = type === 'maintenance' ? 'service at' : 'limit';
    const limit = `${limitLabel} ${numberFormat.format(limitValue)} ${unit}`;
    causes.push(`${numberFormat.format(measuredValue)} ${unit}, ${limit}`);
  }
  return causes.join(' · ') || 'Reported by the controller';
}
