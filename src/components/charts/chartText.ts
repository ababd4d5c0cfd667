import moment from 'moment';
import { formatAlertNumber } from '../../utils/alertCause';
import {
  CHART_METRICS,
  type ChartPoint,
  type ChartSeries,
  formatMetricValue,
  listGaps,
  summarizePoints,
} from '../../utils/chartSeries';
import { formatShortDateTime } from '../../utils/dates';
import { formatCount, formatNumber } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';

/** "09:41:05 · 104 °C" for a sample, "7 Jan 14:00 · 88 °C (80 to 107)" for a bucket */
export function describePoint({ metric, isAggregated }: ChartSeries, point: ChartPoint): string {
  const value = formatMetricValue(metric, point.value);
  if (!isAggregated) return joinDetails(moment(point.time).format('HH:mm:ss'), value);

  const { decimalCount } = CHART_METRICS[metric];
  const [min, max] = [point.min, point.max].map((bound) => formatNumber(bound, decimalCount));
  const range = min === max ? '' : ` (${min} to ${max})`;
  return joinDetails(moment(point.time).format('D MMM HH:mm'), value + range);
}

/** The chart's text alternative. `series.points` must not be empty. */
export function describeSeries(series: ChartSeries, limit: number | null): string {
  const { label, unit } = CHART_METRICS[series.metric];
  const formatValue = (value: number): string => formatMetricValue(series.metric, value);
  const { min, average, max } = summarizePoints(series.points);
  const gapCount = listGaps(series).length;

  const sentences = [
    `${label} from ${formatShortDateTime(series.startTime)} to ${formatShortDateTime(series.endTime)}.`,
    `Minimum ${formatValue(min)}, average ${formatValue(average)}, maximum ${formatValue(max)}.`,
  ];
  if (limit !== null) sentences.push(`Limit ${formatAlertNumber(limit)} ${unit}.`);
  if (gapCount > 0) sentences.push(`${formatCount(gapCount, 'period')} without data.`);
  return sentences.join(' ');
}
