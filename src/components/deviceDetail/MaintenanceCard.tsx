import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useNow';
import type { Device, DeviceSummary } from '../../types/api';
import { formatMetricValue } from '../../utils/chartSeries';
import { formatDate } from '../../utils/dates';
import { DUE_STATUSES, getDueStatus } from '../../utils/deviceStatus';
import { MaintenanceCountdown } from '../devices/MaintenanceCountdown';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { StatusChip } from '../display/StatusChip';
import { FactRow } from './FactRow';

type Props = { summary: DeviceSummary; device: Device | undefined };

export function MaintenanceCard({ summary, device }: Props): ReactElement {
  const today = useToday();
  const dueStatus = getDueStatus(summary.nextMaintenanceAt, today);
  return (
    <Card>
      <CardHeader title="Maintenance" accessory={<StatusChip {...DUE_STATUSES[dueStatus]} />} />
      <MaintenanceCountdown device={summary} today={today} />
      {device && device.nextServiceRunHours !== null && (
        <FactRow
          label="Next service at"
          value={formatMetricValue('runHours', device.nextServiceRunHours)}
        />
      )}
      <FactRow
        label="Inspection due"
        value={device?.inspectionDueAt && formatDate(device.inspectionDueAt)}
      />
    </Card>
  );
}
