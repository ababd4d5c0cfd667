import { type ReactElement, useState } from 'react';
import { useSamples } from '../../hooks/telemetry/useTelemetry';
import type { Alert, TelemetrySamples } from '../../types/api';
import { ALERT_TYPES } from '../../utils/alertTypes';
import {
  buildSampleSeries,
  type ChartMetric,
  type ChartSeries,
  type TimeSpan,
} from '../../utils/chartSeries';
import { formatTime } from '../../utils/dates';
import type { Option } from '../../utils/options';
import { ChartCard } from '../charts/ChartCard';
import { ChartContent } from '../charts/ChartContent';
import { TimeChart } from '../charts/TimeChart';
import { SegmentedControl } from '../controls/SegmentedControl';

// Twice the duration of the slowest rule, so that the curve starts before its condition did.
const MARGIN_MS = 10 * 60_000;
const CONTEXT_METRICS: ChartMetric[] = ['currentA', 'pressureBar', 'tempC'];

const SHORT_LABELS: Record<ChartMetric, string> = {
  pressureBar: 'Pressure',
  tempC: 'Temp.',
  currentA: 'Current',
  freqHz: 'Frequency',
  runHours: 'Hours',
  inverterTempC: 'Inverter',
};

type Props = { alert: Alert };

function getRuleMetric({ type }: Alert): ChartMetric | undefined {
  return type === 'inverter_overheat' ? 'inverterTempC' : ALERT_TYPES[type].metric;
}

function listMetricOptions(firstMetric: ChartMetric): Option<ChartMetric>[] {
  const metrics = [...new Set([firstMetric, ...CONTEXT_METRICS])].slice(0, CONTEXT_METRICS.length);
  return metrics.map((value) => ({ value, label: SHORT_LABELS[value] }));
}

/** Ends at the server's time, so that the future is not drawn as a gap. */
function buildElapsedSeries(
  telemetry: TelemetrySamples,
  metric: ChartMetric,
  span: TimeSpan,
): ChartSeries {
  const endTime = Math.min(span.endTime, Date.parse(telemetry.serverTime));
  return buildSampleSeries(telemetry.samples, metric, { ...span, endTime });
}

export function AlertCurveCard({ alert }: Props): ReactElement {
  const ruleMetric = getRuleMetric(alert);
  const initialMetric = ruleMetric ?? 'currentA';
  const [metric, setMetric] = useState(initialMetric);
  const raisedTime = Date.parse(alert.raisedAt);
  const span = { startTime: raisedTime - MARGIN_MS, endTime: raisedTime + MARGIN_MS };
  const samples = useSamples(alert.deviceId, span);
  const data = samples.data && buildElapsedSeries(samples.data, metric, span);

  return (
    <ChartCard title="Around the alert" metric={metric}>
      <SegmentedControl
        accessibilityLabel="Charted reading"
        options={listMetricOptions(initialMetric)}
        value={metric}
        onChange={setMetric}
      />
      <ChartContent resource={{ ...samples, data }}>
        {(series) => (
          <TimeChart
            series={series}
            limit={metric === ruleMetric ? alert.limitValue : null}
            event={{ time: raisedTime, label: `Raised ${formatTime(raisedTime)}` }}
          />
        )}
      </ChartContent>
    </ChartCard>
  );
}
