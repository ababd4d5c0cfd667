import { area, line } from 'd3-shape';
import { Fragment, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme';
import { chartOpacities, chartSizes } from '../../theme/monitoring';
import { type ChartPoint, type ChartSeries, splitIntoSegments } from '../../utils/chartSeries';
import type { ChartLayout } from './chartLayout';

type Props = { series: ChartSeries; layout: ChartLayout };

/** The line, with the minimum–maximum band of buckets or the area below samples. */
export function ChartCurve({ series, layout }: Props): ReactElement[] {
  const { plot, timeScale, valueScale } = layout;
  const getX = (point: ChartPoint): number => timeScale(point.time);
  const getY = (point: ChartPoint): number => valueScale(point.value);
  const buildLinePath = line(getX, getY);
  const buildAreaPath = area(
    getX,
    (point) => (series.isAggregated ? valueScale(point.min) : plot.bottom),
    (point) => valueScale(point.max),
  );
  const lineWidth = series.isAggregated ? chartSizes.denseLineWidth : chartSizes.lineWidth;

  return splitIntoSegments(series).map((points, index) => {
    const isolatedPoint = points.length === 1 && points[0];
    return (
      <Fragment key={index}>
        <Path
          d={buildAreaPath(points) ?? ''}
          fill={colors.primary}
          // The outline keeps a spike visible when its bucket is narrower than a pixel.
          stroke={series.isAggregated ? colors.primary : 'none'}
          strokeLinejoin="round"
          opacity={series.isAggregated ? chartOpacities.band : chartOpacities.area}
        />
        <Path
          d={buildLinePath(points) ?? ''}
          fill="none"
          stroke={colors.primary}
          strokeWidth={lineWidth}
          strokeLinejoin="round"
        />
        {isolatedPoint && (
          <Circle
            cx={getX(isolatedPoint)}
            cy={getY(isolatedPoint)}
            r={lineWidth}
            fill={colors.primary}
          />
        )}
      </Fragment>
    );
  });
}
