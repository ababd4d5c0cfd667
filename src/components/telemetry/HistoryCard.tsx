import { type ReactElement, useMemo, useState } from 'react';
import { useHistory } from '../../hooks/telemetry/useTelemetry';
import type { TelemetryRange } from '../../types/api';
import {
  buildHistorySeries,
  type ChartSeries,
  formatMetricValue,
  summarizePoints,
} from '../../utils/chartSeries';
import type { Metric } from '../../utils/metrics';
import type { Option } from '../../utils/options';
import { ChartCard } from '../charts/ChartCard';
import { ChartContent } from '../charts/ChartContent';
import { type Figure, FigureRow } from '../charts/FigureRow';
import { TimeChart } from '../charts/TimeChart';
import { SegmentedControl } from '../controls/SegmentedControl';
import { StaleChip } from '../states/StaleChip';

const RANGE_OPTIONS: Option<TelemetryRange>[] = [
  { value: '24h', label: '24 h' },
  { value: '7d', label: '7 d' },
  { value: '30d', label: '30 d' },
];

type Props = { deviceId: string; metric: Metric; limit: number | null };

function listSummaryFigures({ metric, points }: ChartSeries): Figure[] {
  const { min, average, max } = summarizePoints(points);
  return [
    { label: 'Minimum', value: formatMetricValue(metric, min) },
    { label: 'Average', value: formatMetricValue(metric, average) },
    { label: 'Maximum', value: formatMetricValue(metric, max) },
  ];
}

export function HistoryCard({ deviceId, metric, limit }: Props): ReactElement {
  const [range, setRange] = useState<TelemetryRange>('24h');
  const history = useHistory(deviceId, range);
  const historySeries = useMemo(
    () => history.data && buildHistorySeries(history.data, metric),
    [history.data, metric],
  );

  return (
    <ChartCard
      title="History"
      metric={metric}
      status={<StaleChip staleSince={history.staleSince} />}
    >
      <SegmentedControl
        accessibilityLabel="History range"
        options={RANGE_OPTIONS}
        value={range}
        onChange={setRange}
      />
      <ChartContent resource={{ ...history, data: historySeries }}>
        {(series) => (
          <>
            <TimeChart key={range} series={series} limit={limit} />
            <FigureRow figures={listSummaryFigures(series)} />
          </>
        )}
      </ChartContent>
    </ChartCard>
  );
}
