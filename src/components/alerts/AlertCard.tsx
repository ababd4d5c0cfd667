import type { ReactElement } from 'react';
import { usePermission } from '../../context/AccountContext';
import type { AlertItem } from '../../hooks/alerts/useAlerts';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../theme';
import { describeAlertCause } from '../../utils/alertCause';
import { ALERT_TYPES, getAlertTitle } from '../../utils/alertTypes';
import { formatAge } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { Row } from '../layout/Flex';
import { QueueStatusChip } from '../queue/QueueStatusChip';
import { AcknowledgementNote } from './AcknowledgementNote';

type Props = { alert: AlertItem; onPress: () => void; onAcknowledge: () => void };

export function AlertCard({ alert, onPress, onAcknowledge }: Props): ReactElement {
  const now = useNow();
  const canAcknowledge = usePermission('alerts.acknowledge') && alert.status === 'open';
  const { icon, tone } = ALERT_TYPES[alert.type];

  return (
    <Card>
      <Touchable onPress={onPress}>
        <CardHeader
          icon={icon}
          tone={alert.status === 'cleared' ? 'neutral' : tone}
          title={getAlertTitle(alert)}
          subtitle={joinDetails(alert.serialNo, alert.companyName)}
          accessory={
            <AppText variant="caption" color={colors.textSecondary}>
              {formatAge(alert.raisedAt, now)}
            </AppText>
          }
        />
      </Touchable>
      <Row isSpread>
        <AppText>{describeAlertCause(alert)}</AppText>
        {alert.queueEntry && <QueueStatusChip entry={alert.queueEntry} />}
        {canAcknowledge && (
          <Button label="Acknowledge" variant="secondary" isCompact onPress={onAcknowledge} />
        )}
      </Row>
      <AcknowledgementNote alert={alert} />
    </Card>
  );
}
