import { fontFamilies } from './typography';

export const notificationSizes = { unreadDot: 8, bannerSlide: 24 } as const;

export const timelineSizes = { marker: 28 } as const;

export const parameterTableSizes = { codeColumn: 60 } as const;

export const chartSizes = {
  height: 184,
  /** Holds the tooltip above the plot. */
  topMargin: 28,
  bottomMargin: 22,
  /** Keeps the newest sample's marker inside the drawing. */
  rightMargin: 8,
  labelGap: 6,
  labelHeight: 16,
  tickLength: 4,
  /** From the vertical centre of a label to its baseline. */
  baselineOffset: 4,
  /** The approximate width of one digit in `chartFont`. */
  characterWidth: 7,
  lineWidth: 2,
  denseLineWidth: 1.5,
  markerRadius: 4,
  haloRadius: 8,
  minLabelledGapWidth: 14,
  timeTickSpacing: 54,
  dashPattern: '4 4',
} as const;

export const chartFont = { fontFamily: fontFamilies.regular, fontSize: 11 } as const;

export const chartOpacities = { area: 0.12, band: 0.26, halo: 0.25 } as const;
