import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCurrentUser } from '../../context/AccountContext';
import { useAlertCounts } from '../../hooks/alerts/useAlerts';
import { useDefectCounts } from '../../hooks/defects/useDefects';
import { useQualityFile } from '../../hooks/quality/useQualityFiles';
import { useInverterParams } from '../../hooks/telemetry/useTelemetry';
import type { Device, DeviceSummary } from '../../types/api';
import { formatNumber } from '../../utils/numbers';
import { QUALITY_FILE_STATUSES } from '../../utils/qualityStages';
import { LinkRow } from '../display/LinkRow';
import { RowGroup } from '../display/RowGroup';

type Props = { summary: DeviceSummary; device: Device | undefined };

function InverterLink({ deviceId }: { deviceId: string }): ReactElement {
  const navigation = useNavigation();
  const paramCount = useInverterParams(deviceId).data?.length;
  return (
    <LinkRow
      label="Inverter parameters"
      icon="pulse"
      tone="violet"
      value={paramCount ? formatNumber(paramCount) : undefined}
      onPress={() => navigation.navigate('InverterParams', { deviceId })}
    />
  );
}

function AlertsLink({ deviceId }: { deviceId: string }): ReactElement {
  const navigation = useNavigation();
  const counts = useAlertCounts({ deviceId }).data;
  const status = counts?.open === 0 && counts.acknowledged > 0 ? 'acknowledged' : 'open';
  return (
    <LinkRow
      label="Alerts"
      icon="warning"
      tone="error"
      value={counts?.[status] ? `${counts[status]} ${status}` : undefined}
      onPress={() => navigation.navigate('AlertList', { deviceId, status })}
    />
  );
}

function DefectsLink({ deviceId }: { deviceId: string }): ReactElement {
  const navigation = useNavigation();
  const defectCount = useDefectCounts(deviceId).data?.total;
  return (
    <LinkRow
      label="Defects"
      icon="camera"
      tone="warning"
      value={defectCount ? formatNumber(defectCount) : undefined}
      onPress={() => navigation.navigate('DefectList', { deviceId })}
    />
  );
}

function QualityFileLink({ qrCode }: { qrCode: string }): ReactElement {
  const navigation = useNavigation();
  const status = useQualityFile(qrCode).data?.status;
  return (
    <LinkRow
      label="Quality file"
      icon="ribbon"
      tone="success"
      value={status && QUALITY_FILE_STATUSES[status].label}
      onPress={() => navigation.navigate('QualityFile', { qrCode })}
    />
  );
}

export function DeviceLinks({ summary, device }: Props): ReactElement {
  const navigation = useNavigation();
  const { permissions } = useCurrentUser();
  const { id: deviceId, qrCode, model } = summary;
  const customerId = device?.customerId ?? null;

  return (
    <RowGroup>
      {summary.isNewSeries && <InverterLink deviceId={deviceId} />}
      {permissions.includes('alerts.read') && <AlertsLink deviceId={deviceId} />}
      {permissions.includes('reports.read') && (
        <LinkRow
          label="Reports"
          icon="document-text"
          tone="orange"
          onPress={() => navigation.navigate('ReportList', { deviceId })}
        />
      )}
      {permissions.includes('defects.read') && <DefectsLink deviceId={deviceId} />}
      {permissions.includes('orders.read') && (
        <LinkRow
          label="Service orders"
          icon="construct"
          tone="violet"
          onPress={() => navigation.navigate('OrderList', { deviceId })}
        />
      )}
      {permissions.includes('quality.read') && <QualityFileLink qrCode={qrCode} />}
      <LinkRow
        label="Manuals"
        icon="book"
        tone="info"
        value={model}
        onPress={() => navigation.navigate('ManualList', { model })}
      />
      {permissions.includes('customers.manage') && customerId !== null && (
        <LinkRow
          label="Customer"
          icon="people"
          tone="teal"
          onPress={() => navigation.navigate('CustomerDetail', { customerId })}
        />
      )}
      {permissions.includes('devices.commission') && (
        <LinkRow
          label="Commissioning"
          icon="flag"
          tone="teal"
          onPress={() => navigation.navigate('Commissioning', { deviceId })}
        />
      )}
    </RowGroup>
  );
}
