export const colors = {
  primary: '#0077B6',
  primaryDark: '#023E8A',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  inputBorder: '#CBD5E1',
  text: '#1F2937',
  textSecondary: '#6B7280',
  textInverse: '#FFFFFF',
  textInverseSecondary: '#CBD5E1',
  surfaceInverse: '#1F2937',
  cameraBackground: '#0F172A',
  scanFrame: '#34D399',
  badge: '#DC2626',
  skeleton: '#E5EAF0',
  backdrop: 'rgba(15, 23, 42, 0.55)',
  lightOverlay: 'rgba(255, 255, 255, 0.18)',
  darkOverlay: 'rgba(2, 32, 71, 0.3)',
  transparent: 'transparent',
} as const;

/** The last stop is too light for white text, so it only tints the far corner. */
export const brandGradient = {
  colors: [colors.primaryDark, colors.primary, '#0096C7'],
  locations: [0, 0.72, 1],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 1 },
} as const;

export const tones = {
  success: { tint: '#D1FAE5', solid: '#10B981', text: '#047857' },
  warning: { tint: '#FEF3C7', solid: '#F59E0B', text: '#92400E' },
  error: { tint: '#FEE2E2', solid: '#EF4444', text: '#B91C1C' },
  info: { tint: '#E0F2FE', solid: '#0077B6', text: '#075985' },
  neutral: { tint: '#EEF2F6', solid: '#94A3B8', text: '#475569' },
  violet: { tint: '#EDE9FE', solid: '#8B5CF6', text: '#6D28D9' },
  orange: { tint: '#FFEDD5', solid: '#FF7043', text: '#9A3412' },
  teal: { tint: '#CCFBF1', solid: '#0D9488', text: '#115E59' },
  inverse: { tint: colors.surfaceInverse, solid: colors.surfaceInverse, text: colors.textInverse },
} as const;

export type Tone = keyof typeof tones;
