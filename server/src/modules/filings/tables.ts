export type FilingTables = Record<never, never>;
