import type { ReactElement } from 'react';
import type { Alert, AlertStatus } from '../../types/api';
import { ALERT_STATUSES, isConditionAlert } from '../../utils/alertTypes';
import { formatDateTime } from '../../utils/dates';
import { Timeline, type TimelineStep } from '../display/Timeline';

function buildStep(status: AlertStatus, label: string, time: string | null): TimelineStep {
  return {
    ...ALERT_STATUSES[status],
    label,
    isComplete: time !== null,
    details: time && formatDateTime(time),
  };
}

function listSteps(alert: Alert): TimelineStep[] {
  const { raisedAt, ackAt, clearedAt } = alert;
  const clearingRule = isConditionAlert(alert)
    ? 'It clears when the compressor is back to normal.'
    : 'It clears when the work is recorded.';

  const raised = buildStep('open', 'Raised', raisedAt);
  const acknowledged = ackAt
    ? {
        ...buildStep('acknowledged', `Acknowledged by ${alert.ackByName}`, ackAt),
        note: alert.ackNote,
      }
    : buildStep('acknowledged', 'Not acknowledged', null);
  const cleared = clearedAt
    ? buildStep('cleared', 'Cleared', clearedAt)
    : { ...buildStep('cleared', 'Not cleared yet', null), details: clearingRule };

  const wasClearedFirst = ackAt !== null && clearedAt !== null && clearedAt < ackAt;
  return wasClearedFirst ? [raised, cleared, acknowledged] : [raised, acknowledged, cleared];
}

export function AlertTimeline({ alert }: { alert: Alert }): ReactElement {
  return <Timeline steps={listSteps(alert)} />;
}
