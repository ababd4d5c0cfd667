import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePermission } from '../../context/AccountContext';
import { useAlertTitle } from '../../hooks/alerts/useAlertTitle';
import { useReportActionLabel } from '../../hooks/reports/useReports';
import type { Alert } from '../../types/api';
import { getAlertCauseParts } from '../../utils/alertCause';
import { joinDetails } from '../../utils/text';
import { LinkRow } from '../display/LinkRow';
import { RowGroup } from '../display/RowGroup';

type Props = { alert: Alert };

export function AlertLinks({ alert }: Props): ReactElement {
  const { deviceId } = alert;
  const navigation = useNavigation();
  const title = useAlertTitle(alert);
  const reportActionLabel = useReportActionLabel(deviceId);
  const canWriteReports = usePermission('reports.write');
  const canOpenOrder = usePermission('orders.write');

  function handleOpenOrder(): void {
    const { finding, limit } = getAlertCauseParts(alert);
    navigation.navigate('OrderForm', { deviceId, fault: joinDetails(title, finding, limit) });
  }

  return (
    <RowGroup>
      {alert.type === 'maintenance' && alert.status !== 'cleared' && canWriteReports && (
        <LinkRow
          label={reportActionLabel}
          icon="document-text"
          tone="orange"
          onPress={() => navigation.navigate('ReportForm', { deviceId })}
        />
      )}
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
  );
}
