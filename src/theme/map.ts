export const mapTheme = {
  background: '#E9EEF2',
  radiusFill: 'rgba(0, 119, 182, 0.08)',
  panelShadow: '0 -4px 16px rgba(15, 23, 42, 0.1)',
  pinSize: 36,
  selectedPinSize: 46,
  /** Leaves room for the shadow and the badge, because Android clips a marker to its view. */
  markerSize: 52,
  pinBorderWidth: 3,
  /** The shares of the window's height that the collapsed list and a cluster's list take. */
  listHeightFraction: 0.36,
  siteListHeightFraction: 0.46,
} as const;
