import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, sizes, spacing } from '../../theme';

const CORNERS_PATH =
  'M2 20V10Q2 2 10 2H20 M80 2H90Q98 2 98 10V20 M98 80V90Q98 98 90 98H80 M20 98H10Q2 98 2 90V80';

/** Shrinks above a tall result panel, and is hidden below half of its size. */
export function ScanFrame(): ReactElement {
  const [isHidden, setIsHidden] = useState(false);
  return (
    <View
      onLayout={({ nativeEvent }) => setIsHidden(nativeEvent.layout.height < sizes.scanFrame / 2)}
      style={[styles.frame, isHidden && styles.hidden]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.scanFrame}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.scanFrame,
    height: sizes.scanFrame,
    flexShrink: 1,
    marginVertical: spacing.xl,
  },
  hidden: { opacity: 0 },
});
