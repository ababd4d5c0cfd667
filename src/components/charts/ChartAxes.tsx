import { Fragment, type ReactElement } from 'react';
import { Line, Text } from 'react-native-svg';
import { colors, tones } from '../../theme';
import { chartFont, chartSizes } from '../../theme/monitoring';
import type { ChartLayout } from './chartLayout';

type Props = { layout: ChartLayout };

export function ChartAxes({ layout: { plot, timeTicks, valueTicks } }: Props): ReactElement {
  return (
    <>
      {valueTicks.map(({ position, label }) => (
        <Fragment key={label}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={position}
            y2={position}
            stroke={tones.neutral.tint}
          />
          <Text
            {...chartFont}
            x={plot.left - chartSizes.labelGap}
            y={position + chartSizes.baselineOffset}
            textAnchor="end"
            fill={colors.textSecondary}
          >
            {label}
          </Text>
        </Fragment>
      ))}
      {timeTicks.map(({ position, label }, index) => (
        <Fragment key={index}>
          <Line
            x1={position}
            x2={position}
            y1={plot.bottom}
            y2={plot.bottom + chartSizes.tickLength}
            stroke={colors.inputBorder}
          />
          <Text
            {...chartFont}
            x={Math.min(
              position,
              plot.right + chartSizes.rightMargin - (label.length * chartSizes.characterWidth) / 2,
            )}
            y={plot.bottom + chartSizes.labelGap + chartFont.fontSize}
            textAnchor="middle"
            fill={colors.textSecondary}
          >
            {label}
          </Text>
        </Fragment>
      ))}
    </>
  );
}
