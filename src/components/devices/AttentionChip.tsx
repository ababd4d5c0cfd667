import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useNow';
import type { Device, DeviceSummary } from '../../types/api';
import { ALERT_TYPES, getAlertTitle, isConditionAlert } from '../../utils/alertTypes';
import { describeDueDate, DUE_STATUSES, getDueStatus } from '../../utils/deviceStatus';
import { StatusChip } from '../display/StatusChip';

type Props = { device: Device | DeviceSummary };

/** The device's most urgent matter: its newest alert, or else maintenance that is due. */
export function AttentionChip({ device }: Props): ReactElement | null {
  const today = useToday();
  const alert = 'activeAlerts' in device && device.activeAlerts.find(isConditionAlert);
  if (alert) return <StatusChip {...ALERT_TYPES[alert.type]} label={getAlertTitle(alert)} />;

  const dueDate = device.nextMaintenanceAt;
  const dueStatus = getDueStatus(dueDate, today);
  if (dueDate === null || dueStatus === 'valid') return null;
  return <StatusChip {...DUE_STATUSES[dueStatus]} label={describeDueDate(dueDate, today)} />;
}
