import { type ScaleLinear, scaleLinear, type ScaleTime, scaleTime } from 'd3-scale';
import moment from 'moment';
import { chartSizes } from '../../theme/monitoring';
import { CHART_METRICS, type ChartSeries, summarizePoints } from '../../utils/chartSeries';
import { formatNumber } from '../../utils/numbers';

const VALUE_TICK_COUNT = 4;
const VALUE_PADDING_FRACTION = 0.05;
const DAY_MS = 24 * 3_600_000;
const MAX_DAY_COUNT_WITH_CLOCK_LABELS = 2;

type Tick = { position: number; label: string };

export type ChartLayout = {
  plot: { left: number; right: number; top: number; bottom: number };
  timeScale: ScaleTime<number, number>;
  valueScale: ScaleLinear<number, number>;
  timeTicks: Tick[];
  valueTicks: Tick[];
};

function getValueDomain(series: ChartSeries, limit: number | null): [number, number] {
  const summary = summarizePoints(series.points);
  const min = Math.min(summary.min, limit ?? Infinity);
  const max = Math.max(summary.max, limit ?? -Infinity);
  // Ticks are at least one displayed digit apart, so that a flat curve gets distinct labels.
  const minSpan = VALUE_TICK_COUNT * 10 ** -CHART_METRICS[series.metric].decimalCount;
  const padding = Math.max((max - min) * VALUE_PADDING_FRACTION, (minSpan - (max - min)) / 2);
  const lowerBound = min >= 0 ? Math.max(0, min - padding) : min - padding;
  return [lowerBound, Math.max(max + padding, lowerBound + minSpan)];
}

function listValueTicks(series: ChartSeries, valueScale: ChartLayout['valueScale']): Tick[] {
  const values = valueScale.ticks(VALUE_TICK_COUNT);
  const decimalCount = values.every(Number.isInteger)
    ? 0
    : CHART_METRICS[series.metric].decimalCount;
  return values.map((value) => ({
    position: valueScale(value),
    label: formatNumber(value, decimalCount),
  }));
}

function listTimeTicks(
  series: ChartSeries,
  timeScale: ChartLayout['timeScale'],
  plotWidth: number,
): Tick[] {
  const maxTickCount = Math.max(1, Math.floor(plotWidth / chartSizes.timeTickSpacing));
  const dayCount = (series.endTime - series.startTime) / DAY_MS;
  const hasDateLabels = dayCount > MAX_DAY_COUNT_WITH_CLOCK_LABELS;
  const format = hasDateLabels ? 'D MMM' : 'HH:mm';
  // d3 treats the count as a hint, so it is asked for more and the surplus is skipped.
  const times = timeScale.ticks(hasDateLabels ? dayCount : maxTickCount * 2);
  const stride = Math.ceil(times.length / maxTickCount);
  return times
    .filter((_time, index) => index % stride === 0)
    .map((time) => ({ position: timeScale(time), label: moment(time).format(format) }));
}

/** `series.points` must not be empty. */
export function buildChartLayout(
  series: ChartSeries,
  limit: number | null,
  width: number,
): ChartLayout {
  const top = chartSizes.topMargin;
  const bottom = chartSizes.height - chartSizes.bottomMargin;
  const valueScale = scaleLinear(getValueDomain(series, limit), [bottom, top]).nice(
    VALUE_TICK_COUNT,
  );
  const valueTicks = listValueTicks(series, valueScale);

  const maxLabelLength = Math.max(...valueTicks.map(({ label }) => label.length));
  const left = maxLabelLength * chartSizes.characterWidth + chartSizes.labelGap;
  const right = width - chartSizes.rightMargin;
  const timeScale = scaleTime([series.startTime, series.endTime], [left, right]).clamp(true);
  const timeTicks = listTimeTicks(series, timeScale, right - left);
  return { plot: { left, right, top, bottom }, timeScale, valueScale, timeTicks, valueTicks };
}
