import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import type { Content } from 'pdfmake';
import { DAY_MS } from '../../../utils/dates.ts';
import type { TelemetryHistory } from '../../telemetry/schemas.ts';
import { COLORS, CONTENT_WIDTH } from './style.ts';
import type { PdfInput } from './types.ts';

const LABELLED_DAY_OFFSETS = [30, 25, 20, 15, 10, 5, 0];
const HEIGHT = 130;
const PLOT = { left: 26, right: CONTENT_WIDTH - 14, top: 6, bottom: HEIGHT - 16 };

const METRICS = [
  { key: 'pressureBar', title: 'Pressure, bar', color: COLORS.primary },
  { key: 'tempC', title: 'Discharge temperature, °C', color: COLORS.temperature },
] as const;

type Metric = (typeof METRICS)[number];
type Point = { time: number; min: number; avg: number; max: number };
type Scale = ScaleLinear<number, number>;

/** Groups consecutive buckets, so that a period without data is drawn as a gap. */
function listSegments({ buckets, bucketSeconds }: TelemetryHistory, metric: Metric): Point[][] {
  const segments: Point[][] = [];
  let previousTime = -Infinity;
  for (const bucket of buckets) {
    const statistics = bucket[metric.key];
    if (!statistics) continue;

    const time = Date.parse(bucket.ts);
    if (time - previousTime > bucketSeconds * 1000) segments.push([]);
    segments.at(-1)?.push({ time, ...statistics });
    previousTime = time;
  }
  return segments;
}

function drawLabel(text: string, x: number, y: number, anchor: 'middle' | 'end'): string {
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" font-size="7" fill="${COLORS.secondaryText}">${text}</text>`;
}

function drawValueAxis(y: Scale): string[] {
  return y
    .ticks(4)
    .flatMap((tick) => [
      `<path d="M${PLOT.left},${y(tick)}H${PLOT.right}" fill="none" stroke="${COLORS.border}" stroke-width="0.5"/>`,
      drawLabel(y.tickFormat(4)(tick), PLOT.left - 5, y(tick) + 2.5, 'end'),
    ]);
}

function drawTimeAxis(x: Scale, { history, timeZone }: PdfInput): string[] {
  const dayFormat = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', timeZone });
  return LABELLED_DAY_OFFSETS.map((dayOffset) => {
    const time = Date.parse(history.to) - dayOffset * DAY_MS;
    return drawLabel(dayFormat.format(time), x(time), HEIGHT - 4, 'middle');
  });
}

function drawSegment(points: Point[], x: Scale, y: Scale, color: string): string[] {
  const getX = (point: Point): number => x(point.time);
  const band = area(
    getX,
    (point) => y(point.min),
    (point) => y(point.max),
  ).digits(1);
  const average = line(getX, (point) => y(point.avg)).digits(1);
  // The band's outline and the round caps keep a segment of one bucket visible.
  return [
    `<path d="${band(points)}" fill="${color}" fill-opacity="0.16" stroke="${color}" stroke-opacity="0.2" stroke-width="0.4"/>`,
    `<path d="${average(points)}" fill="none" stroke="${color}" stroke-width="0.9" stroke-linecap="round" stroke-linejoin="round"/>`,
  ];
}

function buildChart(input: PdfInput, metric: Metric): Content[] {
  const segments = listSegments(input.history, metric);
  if (segments.length === 0) return [];

  const values = segments.flat().flatMap((point) => [point.min, point.max]);
  const timeRange = [Date.parse(input.history.from), Date.parse(input.history.to)];
  const x = scaleLinear(timeRange, [PLOT.left, PLOT.right]).clamp(true);
  // The padding gives a constant value a range.
  const valueRange = [Math.min(...values) - 0.1, Math.max(...values) + 0.1];
  const y = scaleLinear(valueRange, [PLOT.bottom, PLOT.top]).nice(4);

  const elements = [
    ...drawValueAxis(y),
    ...drawTimeAxis(x, input),
    ...segments.flatMap((points) => drawSegment(points, x, y, metric.color)),
  ];
  return [
    { text: metric.title, bold: true, marginTop: 4 },
    { svg: `<svg width="${CONTENT_WIDTH}" height="${HEIGHT}">${elements.join('')}</svg>` },
  ];
}

/** Charts each metric that has data. Returns no content for a device without telemetry. */
export function buildHistoryCharts(input: PdfInput): Content {
  const charts = METRICS.flatMap((metric) => buildChart(input, metric));
  if (charts.length === 0) return [];
  return {
    unbreakable: true,
    stack: [
      { text: 'The 30 days before this service', style: 'heading' },
      {
        text: 'The line is the average, and the band runs from minimum to maximum. A gap is a period without data.',
        style: 'caption',
      },
      ...charts,
    ],
  };
}
