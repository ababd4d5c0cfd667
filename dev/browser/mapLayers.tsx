import type { ReactElement } from 'react';
import { colors, fontFamilies, tones } from '../../src/theme';
import { mapTheme } from '../../src/theme/map';

const WATER_COLOR = '#BFE2F3';
const PARK_COLOR = '#D5EBDC';
const USER_COLOR = '#3B82F6';
const TILE_SIZE = 400;

export type Point = { x: number; y: number };

type LayerProps = { center: Point; pixelsPerKm: number };

/** Invented streets, parks and a river, which show that the plot pans and zooms. */
export function Scenery({ center, pixelsPerKm }: LayerProps): ReactElement {
  const translation = `translate(${center.x} ${center.y})`;
  // The street tile restarts at each doubling of the scale, so its density suits any zoom.
  const tileScale = pixelsPerKm / 2 ** Math.floor(Math.log2(pixelsPerKm));

  return (
    <>
      <pattern
        id="streets"
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`${translation} scale(${tileScale}) rotate(-8)`}
      >
        <rect x={138} y={258} width={54} height={66} rx={8} fill={PARK_COLOR} />
        <rect x={263} y={28} width={42} height={30} rx={8} fill={PARK_COLOR} />
        <g fill="none" stroke={colors.surface}>
          <path
            d="M20 0V400M130 70V400M200 0V335M255 0V190M365 70V400M0 20H400M0 130H315M75 190H400M0 250H400"
            strokeWidth={2}
            opacity={0.7}
          />
          <path
            d="M75 0V400M315 0C315 120 285 160 295 240S315 340 315 400M0 70H400M0 335H400"
            strokeWidth={7}
          />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill="url(#streets)" />
      <path
        d="M-70 22C-50 8-32 22-18 8S-8 2.5-4 3.8S2 5 5 3.4S16 9 28 2S52 6 70-9"
        transform={`${translation} scale(${pixelsPerKm})`}
        fill="none"
        stroke={WATER_COLOR}
        strokeWidth={1.1}
      />
    </>
  );
}

export function DistanceRings({
  center,
  pixelsPerKm,
  radiusKm,
}: LayerProps & { radiusKm: number }): ReactElement {
  const radius = radiusKm * pixelsPerKm;
  return (
    <g transform={`translate(${center.x} ${center.y})`}>
      <g stroke={colors.primary} strokeDasharray="5 5">
        <circle r={radius} fill={mapTheme.radiusFill} strokeWidth={1.5} />
        <circle r={radius / 2} fill="none" opacity={0.3} />
      </g>
      <g
        fill={tones.info.text}
        fontFamily={fontFamilies.semiBold}
        fontSize={11}
        textAnchor="middle"
      >
        <text y={16 - radius}>{radiusKm} km</text>
      </g>
    </g>
  );
}

export function UserDot({ center }: { center: Point }): ReactElement {
  return (
    <g transform={`translate(${center.x} ${center.y})`} fill={USER_COLOR}>
      <circle r={18} opacity={0.2} />
      <circle r={8} stroke={colors.surface} strokeWidth={3} />
    </g>
  );
}
