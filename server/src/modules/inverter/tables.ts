export type InverterTables = Record<never, never>;
