import { type ReactElement, useMemo } from 'react';
import { useLiveTelemetry } from '../../hooks/telemetry/useLiveTelemetry';
import { useConnectivityStore } from '../../stores/connectivityStore';
import { colors, tones } from '../../theme';
import type { Device } from '../../types/api';
import { hasMetricAlert } from '../../utils/alertTypes';
import { buildSampleSeries } from '../../utils/chartSeries';
import { findNewestValue, getLiveSpan } from '../../utils/liveTelemetry';
import type { Metric } from '../../utils/metrics';
import { ChartCard } from '../charts/ChartCard';
import { ChartContent } from '../charts/ChartContent';
import { TimeChart } from '../charts/TimeChart';
import { ConnectionBanner } from './ConnectionBanner';
import { CurveStatus } from './CurveStatus';
import { ReadingCards } from './ReadingCards';

type Props = {
  deviceId: string;
  /** Supplies the readings until a poll succeeds. */
  device: Device | undefined;
  /** False leaves only the banner that gives the reason. Polling continues. */
  hasReadings: boolean;
  metric: Metric;
  limit: number | null;
  onSelectMetric: (metric: Metric) => void;
};

/** The cards and the curve. It owns the live query, so that a poll re-renders nothing else. */
export function LivePanel({
  deviceId,
  device,
  hasReadings,
  metric,
  limit,
  onSelectMetric,
}: Props): ReactElement {
  const liveTelemetry = useLiveTelemetry(deviceId);
  const isPhoneOffline = useConnectivityStore((state) => state.isOffline);
  const telemetry = liveTelemetry.data;
  const liveSeries = useMemo(
    () => telemetry && buildSampleSeries(telemetry.samples, metric, getLiveSpan(telemetry)),
    [telemetry, metric],
  );

  const connection = telemetry ?? device;
  const isLive = telemetry?.online === true && !isPhoneOffline && liveTelemetry.error === null;
  const activeAlerts = device?.activeAlerts ?? [];
  const markerColor = hasMetricAlert(activeAlerts, metric) ? tones.error.solid : colors.primary;

  function getValue(cardMetric: Metric): number | null {
    return (
      findNewestValue(telemetry?.samples ?? [], cardMetric) ?? device?.readings[cardMetric] ?? null
    );
  }

  const banner = <ConnectionBanner connection={connection} isPhoneOffline={isPhoneOffline} />;
  if (!hasReadings) return banner;

  return (
    <>
      {banner}
      <ReadingCards
        getValue={getValue}
        activeAlerts={activeAlerts}
        isLive={isLive}
        selectedMetric={metric}
        onSelect={onSelectMetric}
      />
      <ChartCard
        title={connection?.online === false ? 'Last 10 min online' : 'Live · last 10 min'}
        metric={metric}
        status={telemetry && <CurveStatus telemetry={telemetry} isLive={isLive} />}
      >
        <ChartContent resource={{ ...liveTelemetry, data: liveSeries }}>
          {(series) => (
            <TimeChart
              series={series}
              limit={limit}
              markerColor={isLive ? markerColor : undefined}
            />
          )}
        </ChartContent>
      </ChartCard>
    </>
  );
}
