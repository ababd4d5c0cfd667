import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePermission } from '../../context/AccountContext';
import { useReportActionLabel } from '../../hooks/reports/useReports';
import { useToday } from '../../hooks/useNow';
import { DUE_STATUSES, getDueStatus } from '../../utils/deviceStatus';
import { joinDetails } from '../../utils/text';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { CardHeader } from '../display/CardHeader';
import { StatusChip } from '../display/StatusChip';
import { Row } from '../layout/Flex';
import { SheetPanel } from '../layout/SheetPanel';
import { UnsentReportBanner } from '../reports/UnsentReportBanner';
import type { FoundDevice } from '../scanner/LookupResult';
import { StaleChip } from '../states/StaleChip';
import { MaintenanceCountdown } from './MaintenanceCountdown';

type Props = { found: FoundDevice; onScanAgain: () => void };

export function CertificationPanel({
  found: { device, indexedAt },
  onScanAgain,
}: Props): ReactElement {
  const navigation = useNavigation();
  const canWriteReports = usePermission('reports.write');
  const reportActionLabel = useReportActionLabel(device.id);
  const today = useToday();
  const dueStatus = getDueStatus(device.nextMaintenanceAt, today);
  const params = { deviceId: device.id };

  return (
    <SheetPanel>
      <CardHeader
        icon={dueStatus === 'valid' ? 'shield-checkmark' : 'shield-half'}
        tone={DUE_STATUSES[dueStatus].tone}
        title={device.serialNo}
        titleVariant="section"
        subtitle={joinDetails(device.companyName, device.model)}
        accessory={<StatusChip {...DUE_STATUSES[dueStatus]} />}
      />
      <UnsentReportBanner deviceId={device.id} />
      <MaintenanceCountdown device={device} today={today} />
      {indexedAt !== null && (
        <Row>
          <StaleChip staleSince={indexedAt} />
        </Row>
      )}
      <ButtonRow>
        <Button label="Scan again" icon="scan" variant="secondary" onPress={onScanAgain} />
        {canWriteReports ? (
          <Button
            label={reportActionLabel}
            onPress={() => navigation.navigate('ReportForm', params)}
          />
        ) : (
          <Button label="Open device" onPress={() => navigation.navigate('DeviceDetail', params)} />
        )}
      </ButtonRow>
    </SheetPanel>
  );
}
