import { Fragment, type ReactElement } from 'react';
import { Rect, Text } from 'react-native-svg';
import { tones } from '../../theme';
import { chartFont, chartSizes } from '../../theme/monitoring';
import { type ChartSeries, listGaps } from '../../utils/chartSeries';
import type { ChartLayout } from './chartLayout';

const LABEL = 'No data';

type Props = { series: ChartSeries; layout: ChartLayout; limit: number | null };

/** The middle of the plot, or of its larger part on one side of the limit line. */
function getLabelY({ plot, valueScale }: ChartLayout, limit: number | null): number {
  const middleY = (plot.top + plot.bottom) / 2;
  if (limit === null) return middleY;

  const limitY = valueScale(limit);
  return (limitY + (limitY > middleY ? plot.top : plot.bottom)) / 2;
}

export function ChartGaps({ series, layout, limit }: Props): ReactElement[] {
  const { plot, timeScale } = layout;
  return listGaps(series).map(({ startTime, endTime }) => {
    const left = timeScale(startTime);
    const width = timeScale(endTime) - left;
    const angle = width > LABEL.length * chartSizes.characterWidth ? 0 : -90;
    return (
      <Fragment key={startTime}>
        <Rect
          x={left}
          y={plot.top}
          width={width}
          height={plot.bottom - plot.top}
          fill={tones.neutral.tint}
        />
        {width >= chartSizes.minLabelledGapWidth && (
          <Text
            {...chartFont}
            y={chartSizes.baselineOffset}
            transform={`translate(${left + width / 2} ${getLabelY(layout, limit)}) rotate(${angle})`}
            textAnchor="middle"
            fill={tones.neutral.text}
          >
            {LABEL}
          </Text>
        )}
      </Fragment>
    );
  });
}
