import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors, sizes } from '../../theme';

const CORNERS_PATH =
  'M2 20V10Q2 2 10 2H20 M80 2H90Q98 2 98 10V20 M98 80V90Q98 98 90 98H80 M20 98H10Q2 98 2 90V80';

export function ScanFrame(): ReactElement {
  return (
    <Svg width={sizes.scanFrame} height={sizes.scanFrame} viewBox="0 0 100 100">
      <Path
        d={CORNERS_PATH}
        fill="none"
        stroke={colors.scanFrame}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
