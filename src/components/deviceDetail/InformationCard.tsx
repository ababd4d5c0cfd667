import type { ReactElement } from 'react';
import type { Device, DeviceModel, DeviceSummary } from '../../types/api';
import { Card } from '../display/Card';
import { CardHeader } from '../display/CardHeader';
import { FactRow } from './FactRow';

type Props = { summary: DeviceSummary; device: Device | undefined; model: DeviceModel | undefined };

function formatRating(rating: number | null | undefined, unit: string): string | null {
  return typeof rating === 'number' ? `${rating} ${unit}` : null;
}

export function InformationCard({ summary, device, model }: Props): ReactElement {
  return (
    <Card>
      <CardHeader title="Device information" />
      <FactRow label="Model" value={summary.model} />
      <FactRow label="Series" value={device?.series} />
      <FactRow label="Rated power" value={formatRating(model?.ratedPowerKw, 'kW')} />
      <FactRow label="Rated pressure" value={formatRating(model?.ratedPressureBar, 'bar')} />
      <FactRow
        label="Rated air delivery"
        value={formatRating(model?.ratedFlowM3PerMin, 'm³/min')}
      />
      <FactRow label="Rated current" value={formatRating(model?.ratedCurrentA, 'A')} />
      <FactRow label="Customer" value={summary.companyName ?? 'Not assigned'} />
      <FactRow
        label="Responsible engineer"
        value={device && (device.responsibleEngineerName ?? 'Not assigned')}
      />
    </Card>
  );
}
