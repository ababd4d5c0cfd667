export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { small: 8, control: 12, card: 16, tile: 20, sheet: 28, round: 999 } as const;

export const borderWidths = { regular: 1, thick: 2 } as const;

export const iconSizes = { chip: 14, small: 18, regular: 22, large: 26, illustration: 52 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  button: 52,
  headerBar: 56,
  floatingButton: 60,
  countBadge: 20,
  progressBar: 6,
  skeletonLine: 14,
  avatar: 64,
  logo: 84,
  illustration: 112,
  textArea: 112,
  scanFrame: 220,
  /** Clears the bottom bar and the floating button. */
  bottomClearance: 96,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.45 } as const;

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.06), 0 2px 10px rgba(15, 23, 42, 0.04)',
  control: '0 1px 3px rgba(15, 23, 42, 0.16)',
  floating: '0 6px 16px rgba(2, 62, 138, 0.3)',
} as const;
