export type QualityTables = Record<never, never>;
