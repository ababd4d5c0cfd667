import type { StyleDictionary } from 'pdfmake/interfaces.js';

/** A4, in points. */
export const PAGE_WIDTH = 595.28;
export const PAGE_MARGIN = 40;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const COLUMN_GAP = 16;

/** Columns get fixed widths, because pdfmake widens a flexible column to fit its longest word. */
export function getColumnWidth(columnCount: number): number {
  return (CONTENT_WIDTH - COLUMN_GAP * (columnCount - 1)) / columnCount;
}

export const COLORS = {
  brand: '#023E8A',
  primary: '#0077B6',
  temperature: '#C2410C',
  text: '#1F2937',
  secondaryText: '#6B7280',
  border: '#E5E7EB',
};

export type Tone = { tint: string; text: string };

export const TONES = {
  success: { tint: '#D1FAE5', text: '#047857' },
  warning: { tint: '#FEF3C7', text: '#92400E' },
  error: { tint: '#FEE2E2', text: '#B91C1C' },
  info: { tint: '#E0F2FE', text: '#075985' },
  neutral: { tint: '#EEF2F6', text: '#334155' },
} satisfies Record<string, Tone>;

export const STYLES: StyleDictionary = {
  title: { fontSize: 22, bold: true, color: COLORS.brand },
  heading: { fontSize: 11.5, bold: true, color: COLORS.brand, margin: [0, 13, 0, 4] },
  caption: { fontSize: 8, color: COLORS.secondaryText },
  value: { fontSize: 10.5, bold: true },
};
