import type { ReactElement } from 'react';
import { Circle, Line, Rect, Text } from 'react-native-svg';
import { colors, tones } from '../../theme';
import { chartFont, chartOpacities, chartSizes } from '../../theme/monitoring';
import { formatAlertNumber } from '../../utils/alertCause';
import type { ChartPoint } from '../../utils/chartSeries';
import type { ChartLayout } from './chartLayout';

export type ChartEvent = { time: number; label: string };

type MarkProps = { layout: ChartLayout };
type PointProps = MarkProps & { point: ChartPoint };

export function LimitLine({ layout, limit }: MarkProps & { limit: number }): ReactElement {
  const { plot } = layout;
  const y = layout.valueScale(limit);
  const label = `Limit ${formatAlertNumber(limit)}`;
  const labelWidth = label.length * chartSizes.characterWidth + chartSizes.labelGap;
  return (
    <>
      <Line
        x1={plot.left}
        x2={plot.right}
        y1={y}
        y2={y}
        stroke={tones.error.solid}
        strokeDasharray={chartSizes.dashPattern}
      />
      <Rect
        x={plot.left}
        y={y - chartSizes.labelHeight / 2}
        width={labelWidth}
        height={chartSizes.labelHeight}
        rx={chartSizes.labelHeight / 2}
        fill={tones.error.tint}
      />
      <Text
        {...chartFont}
        x={plot.left + labelWidth / 2}
        y={y + chartSizes.baselineOffset}
        textAnchor="middle"
        fill={tones.error.text}
      >
        {label}
      </Text>
    </>
  );
}

export function EventLine({ layout, event }: MarkProps & { event: ChartEvent }): ReactElement {
  const { plot } = layout;
  const x = layout.timeScale(event.time);
  const isNearRightEdge = plot.right - x < (event.label.length * chartSizes.characterWidth) / 2;
  return (
    <>
      <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={tones.error.text} />
      <Text
        {...chartFont}
        x={x}
        y={plot.top - chartSizes.labelGap}
        textAnchor={isNearRightEdge ? 'end' : 'middle'}
        fill={tones.error.text}
      >
        {event.label}
      </Text>
    </>
  );
}

export function NewestPointMarker({
  layout,
  point,
  color,
}: PointProps & { color: string }): ReactElement {
  const center = { cx: layout.timeScale(point.time), cy: layout.valueScale(point.value) };
  return (
    <>
      <Circle {...center} r={chartSizes.haloRadius} fill={color} opacity={chartOpacities.halo} />
      <Circle {...center} r={chartSizes.markerRadius} fill={color} />
    </>
  );
}

export function SelectionCursor({ layout, point }: PointProps): ReactElement {
  const x = layout.timeScale(point.time);
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={layout.plot.top - chartSizes.labelGap}
        y2={layout.plot.bottom}
        stroke={colors.primaryDark}
      />
      <Circle
        cx={x}
        cy={layout.valueScale(point.value)}
        r={chartSizes.markerRadius}
        fill={colors.surface}
        stroke={colors.primaryDark}
        strokeWidth={chartSizes.lineWidth}
      />
    </>
  );
}
