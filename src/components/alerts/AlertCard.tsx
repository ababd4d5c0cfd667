import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../context/AccountContext';
import { useAlertTitle } from '../../hooks/alerts/useAlertTitle';
import { useNow } from '../../hooks/useNow';
import { colors, spacing } from '../../theme';
import { type AlertItem, needsAcknowledgement } from '../../utils/alertAcknowledgements';
import { ALERT_TYPES } from '../../utils/alertTypes';
import { formatAge } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Card } from '../display/Card';
import { IconBadge } from '../display/IconBadge';
import { Column, Row } from '../layout/Flex';
import { QueueStatusChip } from '../queue/QueueStatusChip';
import { RejectionActions } from '../queue/RejectionActions';
import { AcknowledgementNote } from './AcknowledgementNote';
import { AlertCause } from './AlertCause';

type Props = { alert: AlertItem; onPress: () => void; onAcknowledge: () => void };

export function AlertCard({ alert, onPress, onAcknowledge }: Props): ReactElement {
  const age = formatAge(alert.raisedAt, useNow());
  const title = useAlertTitle(alert);
  const canAcknowledge = usePermission('alerts.acknowledge') && needsAcknowledgement(alert);
  const { icon, tone } = ALERT_TYPES[alert.type];

  return (
    <Card>
      <Touchable onPress={onPress}>
        {/* Unlike a CardHeader's accessory, the age stays beside a title that wraps. */}
        <Row gap="md">
          <IconBadge icon={icon} tone={alert.status === 'cleared' ? 'neutral' : tone} />
          <Column gap="xxs" isFlexible>
            <Row isSpread align="flex-start">
              <AppText variant="row" numberOfLines={2}>
                {title}
              </AppText>
              <AppText
                variant="caption"
                color={colors.textSecondary}
                aria-label={age}
                style={styles.age}
              >
                {age.replace(/^just | ago$/, '')}
              </AppText>
            </Row>
            <AppText color={colors.textSecondary} numberOfLines={3}>
              {joinDetails(alert.serialNo, alert.companyName)}
            </AppText>
          </Column>
        </Row>
      </Touchable>
      <Row isSpread>
        <AlertCause alert={alert} />
        {alert.queueEntry && <QueueStatusChip entry={alert.queueEntry} />}
        {/* Keyed, so that focus does not follow a recycled row when the sheet closes. */}
        {canAcknowledge && (
          <Button
            key={alert.id}
            label="Acknowledge"
            variant="secondary"
            isCompact
            onPress={onAcknowledge}
          />
        )}
      </Row>
      <AcknowledgementNote alert={alert} />
      {alert.queueEntry && <RejectionActions entry={alert.queueEntry} />}
    </Card>
  );
}

const styles = StyleSheet.create({ age: { flexShrink: 0, marginTop: spacing.xxs } });
