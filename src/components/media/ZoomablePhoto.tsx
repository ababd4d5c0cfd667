import { Image } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { MediaSource } from '../../platform/mediaAdapter';
import { colors, spacing } from '../../theme';
import { createZoomController } from './zoomController';

type Props = {
  source: MediaSource;
  label: string;
  /** A photo returns to its full view when it stops being the current page. */
  isCurrent: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onError: () => void;
};

export function ZoomablePhoto({
  source,
  label,
  isCurrent,
  isZoomed,
  onZoomChange,
  onError,
}: Props): ReactElement {
  const [zoom] = useState(() => createZoomController(onZoomChange));
  const [isLoaded, setIsLoaded] = useState(false);
  const { scale, x, y } = zoom.values;

  useEffect(() => {
    if (!isCurrent) zoom.resetZoom();
  }, [isCurrent, zoom]);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => zoom.scaleBy(event.scaleChange, { x: event.focalX, y: event.focalY }));
  // At full view a drag belongs to the pager.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange((event) => zoom.panBy({ x: event.changeX, y: event.changeY }));
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(spacing.xxxl)
    .onStart(zoom.toggleZoom);

  return (
    <GestureDetector
      gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => zoom.setViewportSize(nativeEvent.layout)}
        style={styles.viewport}
      >
        {!isLoaded && <ActivityIndicator aria-label="Loading photo" color={colors.textInverse} />}
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { transform: [{ translateX: x }, { translateY: y }, { scale }] },
          ]}
        >
          <Image
            accessible
            accessibilityLabel={label}
            source={source}
            contentFit="contain"
            // A bitmap scaled down to the view would blur when zoomed.
            allowDownscaling={false}
            onLoad={(event) => {
              zoom.setPhotoSize(event.source);
              setIsLoaded(true);
            }}
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
