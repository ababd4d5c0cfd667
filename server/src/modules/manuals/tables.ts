export type ManualTables = Record<never, never>;
