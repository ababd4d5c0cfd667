export type DefectTables = Record<never, never>;
