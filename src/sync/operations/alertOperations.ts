import { acknowledgeAlert } from '../../services/alertService';
import type { Alert } from '../../types/api';
import { getAlertTitle } from '../../utils/alertTypes';
import { joinDetails } from '../../utils/text';
import type { OperationDefinitions } from '../queue/types';

export type AlertPayloads = {
  /** Holds the whole alert, so that it can be listed as acknowledged without a connection. */
  acknowledgeAlert: { alert: Alert; note: string };
};

export function getAlertQueryKey(alertId: string): string[] {
  return ['alerts', 'detail', alertId];
}

export const alertOperations: OperationDefinitions<AlertPayloads> = {
  acknowledgeAlert: {
    getOrderingKey: ({ alert }) => `alert:${alert.id}`,
    send: ({ alert, note }) => acknowledgeAlert(alert.id, { note }),
    getRecordQueryKey: ({ alert }) => getAlertQueryKey(alert.id),
    describe: ({ alert }) => ({
      label: 'Acknowledgement',
      details: joinDetails(alert.serialNo, getAlertTitle(alert)),
      icon: 'warning',
      tone: 'error',
    }),
    openEditor: (navigation, { alert }) =>
      navigation.navigate('AlertDetail', { alertId: alert.id, sheet: 'acknowledge' }),
  },
};
