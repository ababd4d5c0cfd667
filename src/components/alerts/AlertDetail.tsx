import type { ReactElement } from 'react';
import { usePermission } from '../../context/AccountContext';
import { useAlertTitle } from '../../hooks/alerts/useAlertTitle';
import { type AlertItem, needsAcknowledgement } from '../../utils/alertAcknowledgements';
import { ALERT_STATUSES, isConditionAlert } from '../../utils/alertTypes';
import { joinDetails } from '../../utils/text';
import { Button } from '../controls/Button';
import { StatusChip } from '../display/StatusChip';
import { BottomBar } from '../layout/BottomBar';
import { GradientHeader } from '../layout/GradientHeader';
import { ScrollBody } from '../layout/ScrollBody';
import { AlertCauseCard } from './AlertCauseCard';
import { AlertCurveCard } from './AlertCurveCard';
import { AlertLinks } from './AlertLinks';
import { AlertTimeline } from './AlertTimeline';
import { UnsentAcknowledgementCard } from './UnsentAcknowledgementCard';

type Props = {
  alert: AlertItem;
  staleSince: number | null;
  onRefresh: () => Promise<unknown>;
  onAcknowledge: () => void;
};

export function AlertDetail({ alert, staleSince, onRefresh, onAcknowledge }: Props): ReactElement {
  const title = useAlertTitle(alert);
  const canAcknowledge = usePermission('alerts.acknowledge') && needsAcknowledgement(alert);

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
        <AlertLinks alert={alert} />
      </ScrollBody>
      {canAcknowledge && (
        <BottomBar>
          <Button label="Acknowledge" icon="checkmark" onPress={onAcknowledge} />
        </BottomBar>
      )}
    </>
  );
}
