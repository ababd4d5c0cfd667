export type FaultTables = Record<never, never>;
