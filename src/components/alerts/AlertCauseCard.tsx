import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAlertFault } from '../../hooks/alerts/useAlertTitle';
import { tones } from '../../theme';
import type { Alert } from '../../types/api';
import {
  CONTROLLER_CAUSE,
  formatAlertValue,
  getLimitLabel,
  isAlertOverdue,
} from '../../utils/alertCause';
import { ALERT_TYPES } from '../../utils/alertTypes';
import { formatDate } from '../../utils/dates';
import { type Figure, FigureRow } from '../charts/FigureRow';
import { Button } from '../controls/Button';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';

type Props = { alert: Alert };

function listFigures({ type, status, dueDate, measuredValue, limitValue }: Alert): Figure[] {
  const color = tones[ALERT_TYPES[type].tone].text;
  const figures: Figure[] = [];
  if (dueDate !== null) {
    const value = formatDate(dueDate);
    figures.push(
      isAlertOverdue({ status, dueDate })
        ? { label: 'Overdue since', value, color: tones.error.text }
        : { label: 'Due date', value, color },
    );
  }
  if (measuredValue !== null) {
    const label = type === 'maintenance' ? 'Run hours' : 'Measured';
    figures.push({ label, value: formatAlertValue(type, measuredValue), color });
  }
  if (limitValue !== null) {
    figures.push({ label: getLimitLabel(type), value: formatAlertValue(type, limitValue) });
  }
  return figures;
}

export function AlertCauseCard({ alert }: Props): ReactElement {
  const navigation = useNavigation();
  const fault = useAlertFault(alert);
  const figures = listFigures(alert);
  const { icon, tone } = ALERT_TYPES[alert.type];
  const code = alert.faultCode;

  return (
    <Card>
      {figures.length > 0 ? (
        <FigureRow figures={figures} valueVariant={figures.length > 2 ? 'row' : 'reading'} />
      ) : (
        <CardHeader icon={icon} tone={tone} title={CONTROLLER_CAUSE} subtitle={fault?.cause} />
      )}
      {code !== null && (
        <Button
          label="Cause and remedy"
          trailingIcon="chevron-forward"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('FaultCodeDetail', { code })}
        />
      )}
    </Card>
  );
}
