import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePermission } from '../../context/AccountContext';
import { useAlertTitle } from '../../hooks/alerts/useAlertTitle';
import { type AlertItem, needsAcknowledgement } from '../../utils/alertAcknowledgements';
import { getAlertCauseParts } from '../../utils/alertCause';
import { ALERT_STATUSES, isConditionAlert } from '../../utils/alertTypes';
import { joinDetails } from '../../utils/text';
import { Button } from '../controls/Button';
import { LinkRow } from '../display/LinkRow';
import { RowGroup } from '../display/RowGroup';
import { StatusChip } from '../display/StatusChip';
import { BottomBar } from '../layout/BottomBar';
import { GradientHeader } from '../layout/GradientHeader';
import { ScrollBody } from '../layout/ScrollBody';
import { AlertCauseCard } from './AlertCauseCard';
import { AlertCurveCard } from './AlertCurveCard';
import { AlertTimeline } from './AlertTimeline';
import { UnsentAcknowledgementCard } from './UnsentAcknowledgementCard';

type Props = {
  alert: AlertItem;
  staleSince: number | null;
  onRefresh: () => Promise<unknown>;
  onAcknowledge: () => void;
};

export function AlertDetail({ alert, staleSince, onRefresh, onAcknowledge }: Props): ReactElement {
  const navigation = useNavigation();
  const title = useAlertTitle(alert);
  const canOpenOrder = usePermission('orders.write');
  const canAcknowledge = usePermission('alerts.acknowledge') && needsAcknowledgement(alert);
  const { deviceId } = alert;

  function handleOpenOrder(): void {
    const { finding, limit } = getAlertCauseParts(alert);
    navigation.navigate('OrderForm', { deviceId, fault: joinDetails(title, finding, limit) });
  }

  return (
    <>
      <GradientHeader
        title={title}
        subtitle={joinDetails(alert.serialNo, alert.companyName)}
        staleSince={staleSince}
        actions={<StatusChip {...ALERT_STATUSES[alert.status]} />}
      />
      <ScrollBody onRefresh={onRefresh}>
        {alert.queueEntry && <UnsentAcknowledgementCard entry={alert.queueEntry} />}
        <AlertCauseCard alert={alert} />
        {isConditionAlert(alert) && <AlertCurveCard key={alert.id} alert={alert} />}
        <AlertTimeline alert={alert} />
        <RowGroup>
          <LinkRow
            label="Monitor device"
            icon="speedometer"
            tone="info"
            value={alert.model}
            onPress={() => navigation.navigate('DeviceDetail', { deviceId })}
          />
          {canOpenOrder && (
            <LinkRow
              label="Open a service order"
              icon="construct"
              tone="violet"
              onPress={handleOpenOrder}
            />
          )}
        </RowGroup>
      </ScrollBody>
      {canAcknowledge && (
        <BottomBar>
          <Button label="Acknowledge" icon="checkmark" onPress={onAcknowledge} />
        </BottomBar>
      )}
    </>
  );
}
