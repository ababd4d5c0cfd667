export type MapAdapter = Record<never, never>;
