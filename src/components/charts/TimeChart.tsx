import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { spacing } from '../../theme';
import { chartSizes } from '../../theme/monitoring';
import { type ChartSeries, findNearestPoint } from '../../utils/chartSeries';
import { ChartAxes } from './ChartAxes';
import { ChartCurve } from './ChartCurve';
import { ChartGaps } from './ChartGaps';
import { buildChartLayout } from './chartLayout';
import {
  type ChartEvent,
  EventLine,
  LimitLine,
  NewestPointMarker,
  SelectionCursor,
} from './ChartMarks';
import { describePoint, describeSeries } from './chartText';
import { ChartTooltip } from './ChartTooltip';

const DRAG_THRESHOLD = 8;
// The screen's and the card's padding on both sides. It sizes the first frame, before onLayout.
const ESTIMATED_INSET = 4 * spacing.lg;

type Props = {
  /** Must have at least one point. */
  series: ChartSeries;
  limit: number | null;
  event?: ChartEvent;
  /** Marks the newest point of a live curve. */
  markerColor?: string;
};

/** A tap or a horizontal drag reads a value. A vertical drag is left to the scroll view. */
export function TimeChart({ series, limit, event, markerColor }: Props): ReactElement {
  const [width, setWidth] = useState(useWindowDimensions().width - ESTIMATED_INSET);
  const [selectedTime, setSelectedTime] = useState<number>();
  const layout = useMemo(() => buildChartLayout(series, limit, width), [series, limit, width]);
  const selectedPoint = series.points.find(({ time }) => time === selectedTime);
  const newestPoint = series.points.at(-1);

  // Memoized, so that dragging the cursor does not rebuild the paths.
  const plot = useMemo(
    () => (
      <>
        <ChartAxes layout={layout} />
        <ChartGaps series={series} layout={layout} limit={limit} />
        <ChartCurve series={series} layout={layout} />
        {limit !== null && <LimitLine layout={layout} limit={limit} />}
      </>
    ),
    [series, layout, limit],
  );

  function selectPoint({ x }: { x: number }): void {
    setSelectedTime(findNearestPoint(series.points, layout.timeScale.invert(x).getTime())?.time);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectPoint),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectPoint),
  );

  return (
    // A screen that is hidden below another one can report a width of 0.
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View accessible role="img" aria-label={describeSeries(series, limit)}>
          <Svg width="100%" height={chartSizes.height}>
            {plot}
            {event && <EventLine layout={layout} event={event} />}
            {markerColor !== undefined && newestPoint && (
              <NewestPointMarker layout={layout} point={newestPoint} color={markerColor} />
            )}
            {selectedPoint && <SelectionCursor layout={layout} point={selectedPoint} />}
          </Svg>
        </View>
      </GestureDetector>
      {selectedPoint && (
        <ChartTooltip
          text={describePoint(series, selectedPoint)}
          positionFraction={layout.timeScale(selectedPoint.time) / width}
        />
      )}
    </View>
  );
}
