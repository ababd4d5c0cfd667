import type { Position } from '../utils/geography';

export type PositionFix = Position & { accuracyM: number | null };

export type LocationAdapter = {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Answers at once, with null if the phone has no recent fix. */
  getRecentFix: () => Promise<PositionFix | null>;
  /** Resolves to null if location services are off or no fix arrives before a timeout. */
  getCurrentFix: () => Promise<PositionFix | null>;
};
