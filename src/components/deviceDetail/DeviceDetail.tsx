import { type ReactElement, useState } from 'react';
import { useLiveConnectionStatus } from '../../hooks/telemetry/useLiveTelemetry';
import { useDeviceModel } from '../../hooks/telemetry/useTelemetry';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useConnectivityStore } from '../../stores/connectivityStore';
import { colors } from '../../theme';
import type { Device, DeviceSummary } from '../../types/api';
import { getMetricLimit } from '../../utils/alertLimits';
import { ALERT_TYPES } from '../../utils/alertTypes';
import { CONNECTION_STATUSES, getConnectionStatus } from '../../utils/deviceStatus';
import type { Metric } from '../../utils/metrics';
import { joinDetails } from '../../utils/text';
import { IconButton } from '../controls/IconButton';
import { CommissioningBanner } from '../devices/CommissioningBanner';
import { StatusChip } from '../display/StatusChip';
import { UnsentReportBanner } from '../reports/UnsentReportBanner';
import { HistoryCard } from '../telemetry/HistoryCard';
import { LivePanel } from '../telemetry/LivePanel';
import { ActiveAlertBanners } from './ActiveAlertBanners';
import { CollapsingHeaderLayout } from './CollapsingHeaderLayout';
import { DeviceActionBar } from './DeviceActionBar';
import { DeviceLinks } from './DeviceLinks';
import { InformationCard } from './InformationCard';
import { LimitsCard } from './LimitsCard';
import { MaintenanceCard } from './MaintenanceCard';

type Props = {
  summary: DeviceSummary;
  /** Undefined while only the offline index knows the device. */
  device: Device | undefined;
  staleSince: number | null;
};

/** The reading behind the newest active alert, or else pressure. */
function getDefaultMetric(device: Device | undefined): Metric {
  return (
    device?.activeAlerts.flatMap(({ type }) => ALERT_TYPES[type].metric ?? [])[0] ?? 'pressureBar'
  );
}

function NavigateButton({
  device: { lat, lng, companyName, serialNo },
}: {
  device: Device;
}): ReactElement | null {
  const { openDirections } = useOpenLink();
  if (lat === null || lng === null) return null;
  return (
    <IconButton
      icon="navigate"
      accessibilityLabel="Navigate"
      color={colors.textInverse}
      backgroundColor={colors.darkOverlay}
      onPress={() => openDirections({ lat, lng, label: companyName ?? serialNo })}
    />
  );
}

export function DeviceDetail({ summary, device, staleSince }: Props): ReactElement {
  const [selectedMetric, setSelectedMetric] = useState<Metric>();
  const model = useDeviceModel(summary.model);
  const isPhoneOffline = useConnectivityStore((state) => state.isOffline);
  const status = useLiveConnectionStatus(summary.id) ?? (device && getConnectionStatus(device));

  const metric = selectedMetric ?? getDefaultMetric(device);
  const chartProps = { deviceId: summary.id, metric, limit: getMetricLimit(model, metric) };
  const hasReadings = status === undefined ? !isPhoneOffline : status !== 'never_connected';

  return (
    <>
      <CollapsingHeaderLayout
        title={summary.serialNo}
        subtitle={joinDetails(summary.companyName, summary.model)}
        // An offline phone cannot know whether the compressor is online.
        accessory={status && !isPhoneOffline && <StatusChip {...CONNECTION_STATUSES[status]} />}
        actions={device && <NavigateButton device={device} />}
        staleSince={staleSince}
      >
        {device && <CommissioningBanner device={device} />}
        {device && <ActiveAlertBanners alerts={device.activeAlerts} />}
        <UnsentReportBanner deviceId={summary.id} />
        <LivePanel
          {...chartProps}
          device={device}
          hasReadings={hasReadings}
          onSelectMetric={setSelectedMetric}
        />
        {hasReadings && <HistoryCard {...chartProps} />}
        <MaintenanceCard summary={summary} device={device} />
        <DeviceLinks summary={summary} device={device} />
        <InformationCard summary={summary} device={device} model={model} />
        {model && <LimitsCard model={model} />}
      </CollapsingHeaderLayout>
      <DeviceActionBar deviceId={summary.id} />
    </>
  );
}
