import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { borderWidths, colors, radii } from '../../theme';
import type { Signature } from '../../types/api';

/** The coordinate space of the API's signature points. */
export const SIGNATURE_CANVAS = { width: 600, height: 300, strokeWidth: 5 };

type Props = { strokes: Signature['strokes'] };

export function SignatureDrawing({ strokes }: Props): ReactElement {
  const { width, height, strokeWidth } = SIGNATURE_CANVAS;
  const pathData = strokes.map((stroke) => line()(stroke.map(({ x, y }) => [x, y]))).join('');
  return (
    <View accessible role="img" aria-label="Signature" style={styles.canvas}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={pathData}
          fill="none"
          stroke={colors.primaryDark}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    aspectRatio: SIGNATURE_CANVAS.width / SIGNATURE_CANVAS.height,
    borderRadius: radii.control,
    borderWidth: borderWidths.regular,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    // Touch locations are relative to the touched view, which must be the enclosing pad.
    pointerEvents: 'none',
  },
});
